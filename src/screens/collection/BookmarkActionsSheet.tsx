import ListMinus from 'lucide-react-native/icons/list-minus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, ActionTiles } from '@/components/ActionTiles';
import { AddToListSheet } from '@/components/collection/AddToListSheet';
import { NoteSheet } from '@/components/collection/NoteSheet';
import { Sheet } from '@/components/sheet/Sheet';
import type { Bookmark } from '@/domain/collection/schemas';
import { useBookmark } from '@/hooks/useBookmark';
import { useToast } from '@/hooks/useToast';
import { useStores } from '@/store/StoresContext';

import { useBookmarkSummary } from './useBookmarkSummary';

interface BookmarkActionsSheetProps {
  bookmark: Bookmark;
  /** The list in which the bookmark is shown, if any. */
  listId?: string;
  onClose: () => void;
}

export function BookmarkActionsSheet({
  bookmark,
  listId,
  onClose,
}: BookmarkActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { addToList, removeFromList } = useStores().collection.getState();
  const { toggleBookmark } = useBookmark(bookmark);
  const summary = useBookmarkSummary(bookmark);
  const [page, setPage] = useState<'actions' | 'note' | 'lists'>('actions');

  if (page === 'note') return <NoteSheet target={bookmark} onClose={onClose} />;
  if (page === 'lists') return <AddToListSheet target={bookmark} onClose={onClose} />;

  function removeItem(sourceListId: string): void {
    removeFromList(sourceListId, bookmark.id);
    showToast(t('lists.itemRemoved'), () => addToList(sourceListId, bookmark.id));
    onClose();
  }

  function deleteBookmark(): void {
    toggleBookmark();
    onClose();
  }

  const actions: Action[] = [
    {
      label: t(bookmark.note ? 'note.edit' : 'note.add'),
      icon: PenLine,
      onPress: () => setPage('note'),
    },
    listId === undefined
      ? { label: t('lists.addItem'), icon: ListPlus, onPress: () => setPage('lists') }
      : { label: t('lists.removeItem'), icon: ListMinus, onPress: () => removeItem(listId) },
    {
      label: t('collection.deleteBookmark'),
      icon: Trash,
      isDestructive: true,
      onPress: deleteBookmark,
    },
  ];
  return (
    <Sheet title={summary?.title ?? t('collection.unavailable')} onClose={onClose}>
      <ActionTiles actions={actions} />
    </Sheet>
  );
}
