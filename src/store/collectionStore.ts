import { createStore, type StoreApi } from 'zustand';

import {
  deleteBookmark,
  type DeletedBookmark,
  describeDeletion,
  findBookmark,
  restoreBookmark,
} from '@/domain/collection/bookmarks';
import {
  type Bookmark,
  type BookmarkKind,
  type Collection,
  type CollectionList,
  collectionSchema,
  listNameSchema,
  MAX_BOOKMARK_COUNT,
  noteSchema,
} from '@/domain/collection/schemas';

import type { StoreDependencies } from './persistence/persistenceStore';

export const COLLECTION_KEY = 'versweise.collection';

/** Actions throw on a note or list name that its schema rejects. Forms validate first. */
interface CollectionState extends Collection {
  /** Returns the target's new or existing bookmark, or null at MAX_BOOKMARK_COUNT. */
  addBookmark(kind: BookmarkKind, targetId: string): Bookmark | null;
  deleteBookmark(bookmark: Bookmark): DeletedBookmark;
  /** Changes nothing if the result would exceed MAX_BOOKMARK_COUNT. */
  restoreBookmark(deletedBookmark: DeletedBookmark): void;
  /** An empty note removes the existing one. */
  setNote(bookmarkId: string, note: string): void;
  createList(name: string, itemIds?: string[]): CollectionList;
  renameList(listId: string, name: string): void;
  deleteList(listId: string): void;
  addToList(listId: string, bookmarkId: string): void;
  removeFromList(listId: string, bookmarkId: string): void;
}

export function createCollectionStore({
  clock,
  createUuid,
  persistStore,
}: StoreDependencies): StoreApi<CollectionState> {
  const store = createStore<CollectionState>((set, get) => {
    function updateList(
      listId: string,
      getChanges: (list: CollectionList) => Partial<CollectionList>,
    ): void {
      set({
        lists: get().lists.map(list =>
          list.id === listId ? { ...list, ...getChanges(list) } : list,
        ),
      });
    }

    return {
      bookmarks: [],
      lists: [],

      addBookmark(kind, targetId) {
        const { bookmarks } = get();
        const existingBookmark = findBookmark(bookmarks, { kind, targetId });
        if (existingBookmark) return existingBookmark;
        if (bookmarks.length >= MAX_BOOKMARK_COUNT) return null;

        const bookmark = {
          id: createUuid(),
          kind,
          targetId,
          createdAt: clock.getNow().toISOString(),
        };
        set({ bookmarks: [...bookmarks, bookmark] });
        return bookmark;
      },

      deleteBookmark(bookmark) {
        const deletedBookmark = describeDeletion(get(), bookmark);
        set(deleteBookmark(get(), bookmark.id));
        return deletedBookmark;
      },

      restoreBookmark(deletedBookmark) {
        const collection = restoreBookmark(get(), deletedBookmark);
        if (collection.bookmarks.length <= MAX_BOOKMARK_COUNT) set(collection);
      },

      setNote(bookmarkId, text) {
        const note = noteSchema.parse(text) || undefined;
        set({
          bookmarks: get().bookmarks.map(item =>
            item.id === bookmarkId ? { ...item, note } : item,
          ),
        });
      },

      createList(name, itemIds = []) {
        const list = {
          id: createUuid(),
          name: listNameSchema.parse(name),
          itemIds,
          createdAt: clock.getNow().toISOString(),
        };
        set({ lists: [...get().lists, list] });
        return list;
      },

      renameList: (listId, name) =>
        updateList(listId, () => ({ name: listNameSchema.parse(name) })),

      deleteList: listId => set({ lists: get().lists.filter(list => list.id !== listId) }),

      addToList(listId, bookmarkId) {
        if (!get().bookmarks.some(({ id }) => id === bookmarkId)) return;
        updateList(listId, list => ({ itemIds: [...new Set([...list.itemIds, bookmarkId])] }));
      },

      removeFromList: (listId, bookmarkId) =>
        updateList(listId, list => ({ itemIds: list.itemIds.filter(id => id !== bookmarkId) })),
    };
  });
  persistStore(store, { key: COLLECTION_KEY, version: 1, schema: collectionSchema });
  return store;
}
