import { useTranslation } from 'react-i18next';

import { useStores } from '@/store/StoresContext';

import { useToast } from './useToast';

/** Returns a function that clears the search history and offers undo. */
export function useClearSearchHistory(): () => void {
  const { t } = useTranslation();
  const { searchHistory } = useStores();
  const showToast = useToast();
  return () => {
    const { entries, clearEntries } = searchHistory.getState();
    clearEntries();
    showToast(t('search.history.cleared'), () => searchHistory.setState({ entries }));
  };
}
