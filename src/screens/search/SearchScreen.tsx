import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CrisisSupport } from '@/components/crisis/CrisisSupport';
import { Screen } from '@/components/Screen';
import { SearchHeader } from '@/components/SearchHeader';

import { RejectedQuery } from './RejectedQuery';
import { ResultList } from './ResultList';
import { SearchSuggestions } from './SearchSuggestions';
import { useLocalSearch } from './useLocalSearch';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const { query, assessment, outcome, showsCrisisSupport, recordQuery } = useLocalSearch(input);

  function selectSuggestion(suggestion: string): void {
    Keyboard.dismiss();
    setInput(suggestion);
  }

  function submitQuery(): void {
    Keyboard.dismiss();
    recordQuery();
  }

  function renderContent(): ReactElement {
    if (query === '') return <SearchSuggestions onSelect={selectSuggestion} />;
    if (showsCrisisSupport) return <CrisisSupport />;
    if (outcome.status !== 'complete') return <RejectedQuery outcome={outcome} />;
    return (
      <ResultList
        query={query}
        assessment={assessment}
        localResults={outcome.results}
        onOpenResult={submitQuery}
      />
    );
  }

  return (
    <Screen>
      <SearchHeader
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={submitQuery}
      />
      {renderContent()}
    </Screen>
  );
}
