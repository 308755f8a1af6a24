import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookmarkTarget, CollectionList } from '@/domain/collection/schemas';
import { useBookmark } from '@/hooks/useBookmark';
import { useToast } from '@/hooks/useToast';
import { useAppStore, useStores } from '@/store/StoresContext';

import { Button } from '../Button';
import { OptionCard } from '../OptionCard';
import { Sheet } from '../sheet/Sheet';
import { TextButton } from '../TextButton';
import { ListNameForm } from './ListNameForm';

interface AddToListSheetProps {
  target: BookmarkTarget;
  onClose: () => void;
}

export function AddToListSheet({ target, onClose }: AddToListSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { addToList, createList, removeFromList } = useStores().collection.getState();
  const lists = useAppStore('collection', state => state.lists);
  const { bookmark, ensureBookmark } = useBookmark(target);
  const [isCreatingList, setIsCreatingList] = useState(lists.length === 0);

  function toggleMembership(list: CollectionList): void {
    const item = ensureBookmark();
    if (!item) return;
    if (list.itemIds.includes(item.id)) removeFromList(list.id, item.id);
    else addToList(list.id, item.id);
  }

  function addToNewList(name: string): void {
    const item = ensureBookmark();
    if (item) showToast(t('lists.itemAdded', { name: createList(name, [item.id]).name }));
    onClose();
  }

  if (isCreatingList) {
    return (
      <Sheet title={t('lists.new')} onClose={onClose}>
        <ListNameForm onSubmit={addToNewList} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('lists.addItem')} onClose={onClose}>
      {lists.map(list => (
        <OptionCard
          key={list.id}
          role="checkbox"
          label={list.name}
          description={t('lists.itemCount', { count: list.itemIds.length })}
          isSelected={bookmark !== undefined && list.itemIds.includes(bookmark.id)}
          onPress={() => toggleMembership(list)}
        />
      ))}
      <TextButton icon={Plus} label={t('lists.new')} onPress={() => setIsCreatingList(true)} />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
