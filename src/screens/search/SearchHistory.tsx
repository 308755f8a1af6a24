import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkRow } from '@/components/LinkRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { TextButton } from '@/components/TextButton';
import { useClearSearchHistory } from '@/hooks/useClearSearchHistory';
import { useAppStore } from '@/store/StoresContext';

import { useStyles } from './SearchScreen.styles';

export function SearchHistory({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const entries = useAppStore('searchHistory', state => state.entries);
  const clearSearchHistory = useClearSearchHistory();
  if (entries.length === 0) return null;
  return (
    <>
      <View style={styles.sectionHeader}>
        <SectionLabel>{t('search.history.title')}</SectionLabel>
        <TextButton
          label={t('search.history.clear')}
          aria-label={t('search.history.clearLabel')}
          onPress={clearSearchHistory}
        />
      </View>
      <ListGroup>
        {entries.map(({ query, type }) => (
          <LinkRow
            key={query}
            icon={History}
            title={query}
            value={t(`search.matchTypes.${type}`)}
            hasChevron={false}
            onPress={() => onSelect(query)}
          />
        ))}
      </ListGroup>
    </>
  );
}
