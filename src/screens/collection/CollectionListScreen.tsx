import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { listItems } from '@/domain/collection/lists';
import type { StackScreenProps } from '@/navigation/routes';
import { useAppStore } from '@/store/StoresContext';

import { BookmarkList } from './BookmarkList';
import { EditListSheet } from './EditListSheet';

export function CollectionListScreen({
  navigation,
  route,
}: StackScreenProps<'CollectionList'>): ReactElement | null {
  const { t } = useTranslation();
  const { bookmarks, lists } = useAppStore('collection', state => state);
  const [isEditing, setIsEditing] = useState(false);
  const list = lists.find(({ id }) => id === route.params.listId);
  // The list is missing only while the screen closes after its deletion.
  if (!list) return null;

  return (
    <Screen>
      <ScreenHeader
        title={list.name}
        subtitle={t('lists.itemCount', { count: list.itemIds.length })}
        action={
          <IconButton icon={Ellipsis} label={t('lists.edit')} onPress={() => setIsEditing(true)} />
        }
      />
      <BookmarkList
        bookmarks={listItems(list, bookmarks)}
        listId={list.id}
        emptyState={
          <EmptyState
            icon={ListPlus}
            title={t('lists.noItems')}
            message={t('lists.noItemsMessage')}
          >
            <Button
              label={t('collection.empty.verse.action')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Quran' })}
            />
          </EmptyState>
        }
      />
      {isEditing && <EditListSheet list={list} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
