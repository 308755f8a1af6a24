import { useTranslation } from 'react-i18next';

import { findBookmark } from '@/domain/collection/bookmarks';
import {
  type Bookmark,
  type BookmarkTarget,
  MAX_BOOKMARK_COUNT,
} from '@/domain/collection/schemas';
import { useAppStore, useStores } from '@/store/StoresContext';

import { useToast } from './useToast';

interface BookmarkControl {
  bookmark: Bookmark | undefined;
  /** Returns the existing or a new bookmark. At the limit, it shows a message and returns null. */
  ensureBookmark(): Bookmark | null;
  /** Adds or deletes the bookmark, with a toast that offers undo after a deletion. */
  toggleBookmark(): void;
}

export function useBookmark(target: BookmarkTarget): BookmarkControl {
  const { t } = useTranslation();
  const { collection } = useStores();
  const showToast = useToast();
  const bookmark = useAppStore('collection', state => findBookmark(state.bookmarks, target));

  function ensureBookmark(): Bookmark | null {
    const addedBookmark = collection.getState().addBookmark(target.kind, target.targetId);
    if (!addedBookmark) showToast(t('collection.limitReached', { limit: MAX_BOOKMARK_COUNT }));
    return addedBookmark;
  }

  function toggleBookmark(): void {
    if (bookmark) {
      const deletedBookmark = collection.getState().deleteBookmark(bookmark);
      showToast(t('collection.deleted'), () =>
        collection.getState().restoreBookmark(deletedBookmark),
      );
    } else if (ensureBookmark()) {
      showToast(t('collection.saved'));
    }
  }

  return { bookmark, ensureBookmark, toggleBookmark };
}
