import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { listDuas } from '@/content/duas';
import { createDuaFilter } from '@/domain/duas/filterDuas';
import { contentColumn, spacing } from '@/theme';

import { DuaCard } from './DuaCard';

/** A text filter over the duas of all categories. */
export function DuaFilter(): ReactElement {
  const { t } = useTranslation();
  const [filterDuas] = useState(() =>
    createDuaFilter(listDuas(), t('duas.categories', { returnObjects: true })),
  );
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.field}>
        <SearchField
          label={t('duas.filter.open')}
          placeholder={t('duas.filter.placeholder')}
          value={query}
          autoFocus
          onChangeText={setQuery}
        />
      </View>
      <CardList
        scrollKey={query}
        data={filterDuas(query)}
        keyExtractor={dua => dua.id}
        renderItem={({ item }) => <DuaCard dua={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('duas.filter.emptyTitle')}
            message={t('duas.filter.emptyMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
