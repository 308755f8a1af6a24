import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { parseISO } from 'date-fns/parseISO';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { Pager } from '@/components/Pager';
import { TimetableNotices } from '@/components/prayer/TimetableNotices';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { formatIsoDate } from '@/domain/calendar/dates';
import { calculatePrayerMonth } from '@/domain/prayer/prayerTimes';
import type { PrayerConfig } from '@/domain/prayer/types';
import { formatZonedIsoDate } from '@/domain/prayer/zonedTime';
import { useClockValue } from '@/hooks/useClockValue';
import { useLocationName } from '@/hooks/usePrayerConfig';

import { ColumnHeadings } from './ColumnHeadings';
import { DayRow } from './DayRow';
import { useStyles } from './PrayerMonthScreen.styles';

export function MonthTimetable({ config }: { config: PrayerConfig }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const locationName = useLocationName();
  const today = useClockValue(now => formatZonedIsoDate(now, config.timeZone));
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(parseISO(today), monthOffset);
  const days = calculatePrayerMonth(config, formatIsoDate(month));

  return (
    <Screen>
      <ScreenHeader title={t('prayer.month.title')} subtitle={locationName} />
      <View style={styles.header}>
        <Pager
          left={{
            label: t('prayer.month.previous'),
            onPress: () => setMonthOffset(monthOffset - 1),
          }}
          right={{ label: t('prayer.month.next'), onPress: () => setMonthOffset(monthOffset + 1) }}
        >
          <Text variant="title3" align="center" aria-live="polite">
            {format(month, 'MMMM yyyy', { locale: de })}
          </Text>
        </Pager>
        <ColumnHeadings />
      </View>
      <ScrollContent key={monthOffset}>
        <TimetableNotices config={config} isEstimated={days.some(day => day.isEstimated)} />
        <ListGroup>
          {days.map(day => (
            <DayRow
              key={day.isoDate}
              day={day}
              timeZone={config.timeZone}
              isToday={day.isoDate === today}
            />
          ))}
        </ListGroup>
        {days.some(day => day.isRamadan) && (
          <Notice icon={MoonStar} message={t('prayer.month.ramadan')} />
        )}
      </ScrollContent>
    </Screen>
  );
}
