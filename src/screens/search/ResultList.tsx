import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { CardList } from '@/components/CardList';
import { CrisisHelpLink } from '@/components/crisis/CrisisHelpLink';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import type { QueryAssessment } from '@/domain/care/types';
import { groupResults, isDirectMatch } from '@/domain/search/groupResults';
import { getResultKey } from '@/domain/search/runSearch';
import type { SearchResult } from '@/domain/search/types';
import { useAppStore } from '@/store/StoresContext';
import { useColors } from '@/theme';

import { ResultCard } from './ResultCard';
import { useStyles } from './SearchScreen.styles';
import { useMeaningSearch } from './useMeaningSearch';

interface ResultListProps {
  query: string;
  assessment: QueryAssessment;
  localResults: SearchResult[];
  onOpenResult: () => void;
}

export function ResultList({
  query,
  assessment,
  localResults,
  onOpenResult,
}: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { translation, isSemanticSearchEnabled } = useAppStore('settings', state => state);
  const { situation, asksForRuling, isPossibleCrisisPrefix, isUnfinishedCrisisPhrase } = assessment;
  const isLookup = localResults.length > 0 && localResults.every(isDirectMatch);
  const asksServer = isSemanticSearchEnabled && !isLookup && !isPossibleCrisisPrefix;
  const { isPending, verses: meaningVerses } = useMeaningSearch(asksServer ? query : null);
  const groups = groupResults({
    // The words of such a phrase match verses about killing and death.
    localResults: isUnfinishedCrisisPhrase ? localResults.filter(isDirectMatch) : localResults,
    situationVerses: situation?.verses ?? [],
    meaningVerses,
    isMeaningPending: isPending,
    translation,
  });

  return (
    <CardList
      data={groups.flatMap(group => [group.name, ...group.results])}
      scrollKey={query}
      getItemType={row => typeof row}
      keyExtractor={row => (typeof row === 'string' ? row : getResultKey(row))}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <SectionLabel>{t(`search.groups.${row}`)}</SectionLabel>
        ) : (
          <ResultCard result={row} onOpen={onOpenResult} />
        )
      }
      ListHeaderComponent={
        <View style={styles.notices}>
          {asksForRuling && <Notice message={t('search.noRulings')} />}
          {(situation?.linksToHelp || isUnfinishedCrisisPhrase) && <CrisisHelpLink />}
        </View>
      }
      ListEmptyComponent={
        isPending || isUnfinishedCrisisPhrase ? null : (
          <EmptyState
            icon={SearchX}
            title={t('search.noResults')}
            message={t('search.noResultsMessage')}
          />
        )
      }
      ListFooterComponent={
        isPending ? (
          <View style={styles.pending}>
            <ActivityIndicator aria-hidden color={colors.brandText} />
            <Text color="textTertiary">{t('search.pending')}</Text>
          </View>
        ) : null
      }
    />
  );
}
