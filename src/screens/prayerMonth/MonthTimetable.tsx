import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pager } from '@/components/Pager';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { formatIsoDate } from '@/domain/calendar/dates';
import { calculatePrayerMonth } from '@/domain/prayer/prayerTimes';
import type { PrayerConfig } from '@/domain/prayer/types';
import { useZonedToday } from '@/hooks/useClockValue';
import { useLocationName } from '@/hooks/usePrayerConfig';

import { ColumnHeadings } from './ColumnHeadings';
import { DayList } from './DayList';
import { useStyles } from './PrayerMonthScreen.styles';

export function MonthTimetable({ config }: { config: PrayerConfig }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const locationName = useLocationName();
  const today = useZonedToday(config.timeZone);
  const [month, setMonth] = useState(() => parseISO(today));
  const days = calculatePrayerMonth(config, formatIsoDate(month));

  return (
    <Screen>
      <ScreenHeader title={t('prayer.month.title')} subtitle={locationName} />
      <View style={styles.header}>
        <Pager
          left={{
            label: t('prayer.month.previous'),
            onPress: () => setMonth(addMonths(month, -1)),
          }}
          right={{ label: t('prayer.month.next'), onPress: () => setMonth(addMonths(month, 1)) }}
        >
          <Text variant="title3" align="center">
            {format(month, 'MMMM yyyy', { locale: de })}
          </Text>
        </Pager>
        <ColumnHeadings />
      </View>
      <DayList key={month.getTime()} config={config} days={days} today={today} />
    </Screen>
  );
}
