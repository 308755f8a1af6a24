import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { LinkRow } from '@/components/LinkRow';
import { ListGroup } from '@/components/ListGroup';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppStore } from '@/store/StoresContext';

export function ListsTab({ onCreateList }: { onCreateList: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lists = useAppStore('collection', state => state.lists);
  return (
    <CardList
      data={lists}
      keyExtractor={list => list.id}
      renderItem={({ item: list }) => (
        <ListGroup>
          <LinkRow
            icon={List}
            title={list.name}
            subtitle={t('lists.itemCount', { count: list.itemIds.length })}
            onPress={() => navigation.navigate('CollectionList', { listId: list.id })}
          />
        </ListGroup>
      )}
      ListEmptyComponent={
        <EmptyState icon={List} title={t('lists.noLists')} message={t('lists.noListsMessage')}>
          <Button label={t('lists.createFirst')} onPress={onCreateList} />
        </EmptyState>
      }
    />
  );
}
