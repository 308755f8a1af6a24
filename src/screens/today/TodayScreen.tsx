import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBarBackdrop } from '@/components/art/StatusBarBackdrop';
import { ExplanationCard } from '@/components/quran/ExplanationCard';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { getDailyHadith, getDailyVerse } from '@/content/calendar';
import { getVerse } from '@/content/quran';
import { formatWeekdayAndDate } from '@/domain/calendar/dates';
import { useCurrentDate } from '@/hooks/useCurrentDate';

import { DailyVerseCard } from './DailyVerseCard';
import { DayCompletion } from './DayCompletion';
import { HadithCard } from './HadithCard';
import { TodayHeader } from './TodayHeader';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useCurrentDate();
  const dailyVerse = getDailyVerse(today);
  const hadith = getDailyHadith(today);

  function formatLabel(section: 'verse' | 'hadith', recordDate: string): string {
    if (recordDate === today) return t(`today.${section}.label`);
    return t(`today.${section}.datedLabel`, { date: formatWeekdayAndDate(parseISO(recordDate)) });
  }

  return (
    <Screen hasNightHeader>
      {/* The key closes the previous day's sheets at midnight. */}
      <ScrollContent key={today} header={<TodayHeader date={today} />}>
        <DailyVerseCard
          label={formatLabel('verse', dailyVerse.date)}
          verse={getVerse(dailyVerse)}
        />
        <ExplanationCard
          title={t('today.explanationTitle')}
          text={dailyVerse.explanation}
          sourceName={dailyVerse.sourceName}
        />
        <DayCompletion date={today} duaId={dailyVerse.closingDuaId} />
        <HadithCard label={formatLabel('hadith', hadith.date)} hadith={hadith} />
      </ScrollContent>
      <StatusBarBackdrop />
    </Screen>
  );
}
