import { useEffect, useState } from 'react';

import { isExistingVerse } from '@/content/quran';
import type { VerseReference } from '@/domain/quran/types';
import { useServices } from '@/services/ServicesContext';

const DEBOUNCE_DELAY_MS = 500;

interface MeaningSearch {
  isPending: boolean;
  /** Empty without a query, while pending and after an error. */
  verses: VerseReference[];
}

/** Asks the server once the user has stopped typing. A null query sends nothing. */
export function useMeaningSearch(query: string | null): MeaningSearch {
  const { api } = useServices();
  const [response, setResponse] = useState<{ query: string; verses: VerseReference[] }>();

  useEffect(() => {
    if (query === null) return;
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      // After a failure, the screen shows the local results alone.
      const references = await api.searchByMeaning(query, controller.signal).catch(() => []);
      if (controller.signal.aborted) return;
      setResponse({ query, verses: references.filter(isExistingVerse) });
    }, DEBOUNCE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [api, query]);

  if (query === null) return { isPending: false, verses: [] };
  if (response?.query !== query) return { isPending: true, verses: [] };
  return { isPending: false, verses: response.verses };
}
