import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { formatWeekdayAndDate } from '@/domain/calendar/dates';
import { type PrayerDay, TIME_NAMES } from '@/domain/prayer/types';
import { formatZonedTime } from '@/domain/prayer/zonedTime';
import { formatTimeName } from '@/i18n/formatTimeName';

import { CellText } from './CellText';
import { useStyles } from './PrayerMonthScreen.styles';

interface DayRowProps extends Pick<ViewProps, 'onLayout'> {
  day: PrayerDay;
  timeZone: string;
  isToday: boolean;
}

export function DayRow({ day, timeZone, isToday, onLayout }: DayRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = parseISO(day.isoDate);
  const cells = TIME_NAMES.map(name => ({
    name,
    time: formatZonedTime(day.times[name], timeZone),
  }));
  const spokenTimes = cells.map(({ name, time }) => `${formatTimeName(t, name, day)} ${time}`);
  const dateLabel = formatWeekdayAndDate(date);
  const spokenDate = isToday ? t('prayer.month.spokenToday', { date: dateLabel }) : dateLabel;
  const color = isToday ? 'brandText' : 'textPrimary';
  return (
    <View
      accessible
      role="group"
      aria-label={`${spokenDate}: ${spokenTimes.join(', ')}`}
      onLayout={onLayout}
      style={[styles.row, day.isRamadan && styles.ramadanRow, isToday && styles.todayRow]}
    >
      <CellText variant="captionStrong" color={color} style={styles.dayCell}>
        {format(date, 'EEEEEE d.', { locale: de })}
      </CellText>
      {cells.map(({ name, time }) => (
        <CellText
          key={name}
          variant={isToday ? 'captionStrong' : 'caption'}
          color={color}
          align="center"
          style={styles.cell}
        >
          {time}
        </CellText>
      ))}
    </View>
  );
}
