import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBarBackdrop } from '@/components/art/StatusBarBackdrop';
import { LinkRow } from '@/components/LinkRow';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { MethodRow } from '@/components/prayer/MethodRow';
import { TimetableNotices } from '@/components/prayer/TimetableNotices';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { addDaysToIsoDate } from '@/domain/prayer/epochDay';
import { calculatePrayerDay } from '@/domain/prayer/prayerTimes';
import { type PrayerConfig, TIME_NAMES } from '@/domain/prayer/types';
import { useAdjacentPrayers } from '@/hooks/useAdjacentPrayers';
import { useZonedToday } from '@/hooks/useClockValue';
import { useReminderControls } from '@/hooks/useReminderControls';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppStore } from '@/store/StoresContext';

import { DayPager } from './DayPager';
import { PrayerTimesHeader } from './PrayerTimesHeader';
import { TimeRow } from './TimeRow';

export function DayTimetable({ config }: { config: PrayerConfig }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasChosenMethod = useAppStore('prayerSettings', state => state.hasChosenMethod);
  const { notice, setPrayerReminder } = useReminderControls();
  const { previous, next } = useAdjacentPrayers(config);
  const today = useZonedToday(config.timeZone);
  // Null follows the current date past midnight, whereas a selected date stays.
  const [selectedIsoDate, setSelectedIsoDate] = useState<string | null>(null);
  const day = calculatePrayerDay(config, selectedIsoDate ?? today);

  function moveByDays(dayCount: number): void {
    const isoDate = addDaysToIsoDate(day.isoDate, dayCount);
    setSelectedIsoDate(isoDate === today ? null : isoDate);
  }

  return (
    <Screen hasNightHeader>
      <ScrollContent
        header={<PrayerTimesHeader previous={previous} next={next} timeZone={config.timeZone} />}
      >
        {notice && <Notice {...notice} />}
        <TimetableNotices config={config} isEstimated={day.isEstimated} />
        <ListGroup>
          <DayPager isoDate={day.isoDate} onStep={moveByDays} />
          {TIME_NAMES.map(name => (
            <TimeRow
              key={name}
              name={name}
              day={day}
              timeZone={config.timeZone}
              isNext={name === next.prayer && day.isoDate === next.day.isoDate}
              onReminderChange={setPrayerReminder}
            />
          ))}
          {day.isoDate !== today && (
            <TextButton label={t('prayer.backToToday')} onPress={() => setSelectedIsoDate(null)} />
          )}
        </ListGroup>
        {!hasChosenMethod && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('prayer.compareWithMosque')}
          </Text>
        )}
        <ListGroup>
          <MethodRow config={config} />
          <LinkRow
            icon={SlidersHorizontal}
            title={t('prayer.adjust')}
            onPress={() => navigation.navigate('PrayerCalculation')}
          />
        </ListGroup>
      </ScrollContent>
      <StatusBarBackdrop />
    </Screen>
  );
}
