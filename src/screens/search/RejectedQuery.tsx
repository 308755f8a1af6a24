import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { getSurah } from '@/content/quran';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, type SearchOutcome } from '@/domain/search/types';

/** Says why a query has no results: its length, or a reference that is out of range. */
export function RejectedQuery({
  outcome,
}: {
  outcome: Exclude<SearchOutcome, { status: 'complete' }>;
}): ReactElement {
  const { t } = useTranslation();

  function renderReason(): ReactElement {
    switch (outcome.status) {
      case 'tooShort':
        return (
          <Text color="textTertiary" align="center">
            {t('search.tooShort', { limit: MIN_QUERY_LENGTH })}
          </Text>
        );
      case 'tooLong':
        return <Notice message={t('search.tooLong', { limit: MAX_QUERY_LENGTH })} />;
      case 'surahOutOfRange':
        return (
          <EmptyState
            icon={BookX}
            title={t('quran.verseNotFound')}
            message={t('quran.surahRange')}
          />
        );
      case 'verseOutOfRange': {
        const surahName = getSurah(outcome.surah).nameTransliterated;
        const [, verseCount] = outcome.validRange;
        return (
          <EmptyState
            icon={BookX}
            title={t('quran.verseNotFound')}
            message={t('quran.verseRange', { surahName, verseCount })}
          />
        );
      }
    }
  }

  return <ScrollContent>{renderReason()}</ScrollContent>;
}
