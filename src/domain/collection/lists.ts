import type { Bookmark, CollectionList } from './schemas';

function normalizeListName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function findListByName(lists: CollectionList[], name: string): CollectionList | undefined {
  return lists.find(list => normalizeListName(list.name) === normalizeListName(name));
}

/** Returns the bookmarks of a list, in the list's order. */
export function listItems(list: CollectionList, bookmarks: Bookmark[]): Bookmark[] {
  const bookmarksById = new Map(bookmarks.map(bookmark => [bookmark.id, bookmark]));
  return list.itemIds.flatMap(id => bookmarksById.get(id) ?? []);
}
