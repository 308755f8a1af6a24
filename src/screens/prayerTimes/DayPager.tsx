import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pager } from '@/components/Pager';
import { Text } from '@/components/Text';
import { formatWeekdayAndDate } from '@/domain/calendar/dates';
import { useHijriDateLabel } from '@/hooks/useHijriDateLabel';

import { useStyles } from './PrayerTimesScreen.styles';

interface DayPagerProps {
  isoDate: string;
  onStep: (dayCount: 1 | -1) => void;
}

export function DayPager({ isoDate, onStep }: DayPagerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hijriDateLabel = useHijriDateLabel(isoDate);
  return (
    <View style={styles.dayPager}>
      <Pager
        left={{ label: t('prayer.previousDay'), onPress: () => onStep(-1) }}
        right={{ label: t('prayer.nextDay'), onPress: () => onStep(1) }}
      >
        <Text variant="rowTitle" align="center">
          {formatWeekdayAndDate(parseISO(isoDate))}
        </Text>
        <Text variant="caption" color="textTertiary" align="center">
          {hijriDateLabel}
        </Text>
      </Pager>
    </View>
  );
}
