import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { listDuasInCategory } from '@/content/duas';
import { type DuaCategory, SEQUENTIAL_CATEGORIES } from '@/domain/duas/types';
import { getElementAt } from '@/domain/getElementAt';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { spacing } from '@/theme';

import { DuaCard } from './DuaCard';

export function CategoryDuaList({ category }: { category: DuaCategory }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const duas = listDuasInCategory(category);
  const sequenceButton = (
    <Button
      icon={ListOrdered}
      label={t('duas.readInSequence')}
      onPress={() => navigation.navigate('DuaDetail', { duaId: getElementAt(duas, 0).id })}
    />
  );
  return (
    <CardList
      data={duas}
      keyExtractor={dua => dua.id}
      renderItem={({ item }) => <DuaCard dua={item} />}
      ListHeaderComponent={SEQUENTIAL_CATEGORIES.includes(category) ? sequenceButton : null}
      ListHeaderComponentStyle={styles.header}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
