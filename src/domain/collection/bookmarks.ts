import { mergeCollections } from './mergeCollections';
import type { Bookmark, BookmarkTarget, Collection } from './schemas';

/** What undo needs to put a deleted bookmark back where it was. */
export interface DeletedBookmark {
  bookmark: Bookmark;
  index: number;
  indexByListId: Record<string, number>;
}

function insertAt<Element>(elements: Element[], index: number, element: Element): Element[] {
  return [...elements.slice(0, index), element, ...elements.slice(index)];
}

export function findBookmark(bookmarks: Bookmark[], target: BookmarkTarget): Bookmark | undefined {
  return bookmarks.find(
    ({ kind, targetId }) => targetId === target.targetId && kind === target.kind,
  );
}

export function describeDeletion(
  { bookmarks, lists }: Collection,
  bookmark: Bookmark,
): DeletedBookmark {
  const containingLists = lists.filter(list => list.itemIds.includes(bookmark.id));
  return {
    bookmark,
    index: bookmarks.findIndex(({ id }) => id === bookmark.id),
    indexByListId: Object.fromEntries(
      containingLists.map(list => [list.id, list.itemIds.indexOf(bookmark.id)]),
    ),
  };
}

export function deleteBookmark({ bookmarks, lists }: Collection, bookmarkId: string): Collection {
  return {
    bookmarks: bookmarks.filter(({ id }) => id !== bookmarkId),
    lists: lists.map(list => ({ ...list, itemIds: list.itemIds.filter(id => id !== bookmarkId) })),
  };
}

/** Reverses a deletion. A bookmark added for the same target since is merged into it. */
export function restoreBookmark(
  collection: Collection,
  { bookmark, index, indexByListId }: DeletedBookmark,
): Collection {
  const duplicate = findBookmark(collection.bookmarks, bookmark);
  const { bookmarks, lists } = duplicate ? deleteBookmark(collection, duplicate.id) : collection;
  const restored = {
    bookmarks: insertAt(bookmarks, index, bookmark),
    lists: lists.map(list => {
      const itemIndex = indexByListId[list.id];
      if (itemIndex === undefined) return list;
      return { ...list, itemIds: insertAt(list.itemIds, itemIndex, bookmark.id) };
    }),
  };
  if (!duplicate) return restored;
  return mergeCollections(restored, { bookmarks: [duplicate], lists: collection.lists }).collection;
}
