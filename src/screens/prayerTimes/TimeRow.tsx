import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { TIME_ICONS } from '@/components/prayer/timeIcons';
import { Text } from '@/components/Text';
import type { Prayer, PrayerDay, TimeName } from '@/domain/prayer/types';
import { formatZonedTime } from '@/domain/prayer/zonedTime';
import { formatTimeName } from '@/i18n/formatTimeName';
import { useAppStore } from '@/store/StoresContext';

import { useStyles } from './PrayerTimesScreen.styles';

interface TimeRowProps {
  name: TimeName;
  day: PrayerDay;
  timeZone: string;
  isNext: boolean;
  onReminderChange: (prayer: Prayer, isEnabled: boolean) => void;
}

export function TimeRow({
  name,
  day,
  timeZone,
  isNext,
  onReminderChange,
}: TimeRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const notify = useAppStore('prayerSettings', state => state.notify);
  const textColor = isNext ? 'brandText' : 'textPrimary';
  const timeName = formatTimeName(t, name, day);
  const time = formatZonedTime(day.times[name], timeZone);
  return (
    <View style={[styles.row, isNext && styles.nextRow]}>
      <Icon icon={TIME_ICONS[name]} color={isNext ? 'brandText' : 'textTertiary'} />
      <View
        accessible
        role="group"
        aria-label={t(isNext ? 'prayer.spokenNextTime' : 'prayer.spokenTime', { timeName, time })}
        style={layout.texts}
      >
        <Text variant="rowTitle" color={textColor} style={styles.name}>
          {timeName}
        </Text>
        <Text variant="title4" color={textColor}>
          {time}
        </Text>
      </View>
      <View style={styles.bell}>
        {name !== 'sunrise' && (
          <IconButton
            icon={notify[name] ? Bell : BellOff}
            label={t(notify[name] ? 'reminders.disable' : 'reminders.enable', {
              prayerName: t(`prayer.names.${name}`),
            })}
            variant="plain"
            color={notify[name] ? 'brandText' : 'textTertiary'}
            onPress={() => onReminderChange(name, !notify[name])}
          />
        )}
      </View>
    </View>
  );
}

const layout = StyleSheet.create({
  texts: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
