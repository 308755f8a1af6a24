import { useMemo, useState } from 'react';

import { assessQuery } from '@/content/care';
import { searchQuran } from '@/content/search';
import type { QueryAssessment } from '@/domain/care/types';
import { cleanQuery } from '@/domain/search/query';
import type { SearchOutcome } from '@/domain/search/types';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useAppStore } from '@/store/StoresContext';

interface LocalSearch {
  query: string;
  assessment: QueryAssessment;
  outcome: SearchOutcome;
  showsCrisisSupport: boolean;
  /** Adds the query to the history, unless it may concern a crisis. */
  recordQuery(): void;
}

export function useLocalSearch(input: string): LocalSearch {
  const trackEvent = useAnalytics();
  const translation = useAppStore('settings', state => state.translation);
  const addEntry = useAppStore('searchHistory', state => state.addEntry);
  const query = cleanQuery(input);
  const assessment = useMemo(() => assessQuery(query), [query]);
  const outcome = useMemo(() => searchQuran(query, translation), [query, translation]);

  // Once the notice shows, it stays while the next word of a crisis phrase is half typed.
  const [wasCrisis, setWasCrisis] = useState(false);
  const showsCrisisSupport =
    assessment.isCrisis || (wasCrisis && assessment.isPossibleCrisisPrefix);
  if (showsCrisisSupport !== wasCrisis) setWasCrisis(showsCrisisSupport);

  function recordQuery(): void {
    if (showsCrisisSupport || outcome.status === 'tooShort' || outcome.status === 'tooLong') return;
    const matchType =
      outcome.status === 'complete' ? (outcome.results[0]?.matchType ?? 'keyword') : 'reference';
    // A root ends in a single letter, which can also be the beginning of a crisis word.
    if (assessment.isPossibleCrisisPrefix && matchType !== 'root') return;
    addEntry(query, matchType);
    trackEvent('search_submitted');
  }

  return { query, assessment, outcome, showsCrisisSupport, recordQuery };
}
