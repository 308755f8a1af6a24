import MoonStar from 'lucide-react-native/icons/moon-star';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { TimetableNotices } from '@/components/prayer/TimetableNotices';
import type { PrayerConfig, PrayerDay } from '@/domain/prayer/types';
import { useContentPadding } from '@/hooks/useContentPadding';
import { spacing } from '@/theme';

import { DayRow } from './DayRow';

interface DayListProps {
  config: PrayerConfig;
  days: PrayerDay[];
  today: string;
}

/** The rows of one month, scrolled so that today's row is in view. */
export function DayList({ config, days, today }: DayListProps): ReactElement {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const contentPadding = useContentPadding();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToRow({ nativeEvent }: LayoutChangeEvent): void {
    const y = Math.max(0, nativeEvent.layout.y - frame.height / 2);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      contentContainerStyle={[contentPadding, { gap: spacing.md }]}
    >
      <TimetableNotices config={config} isEstimated={days.some(day => day.isEstimated)} />
      <ListGroup>
        {days.map(day => (
          <DayRow
            key={day.isoDate}
            day={day}
            timeZone={config.timeZone}
            isToday={day.isoDate === today}
            onLayout={day.isoDate === today ? scrollToRow : undefined}
          />
        ))}
      </ListGroup>
      {days.some(day => day.isRamadan) && (
        <Notice icon={MoonStar} message={t('prayer.month.ramadan')} />
      )}
    </ScrollView>
  );
}
