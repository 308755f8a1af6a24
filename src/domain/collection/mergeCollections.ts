import { findListByName } from './lists';
import { type Bookmark, type Collection, type CollectionList, noteSchema } from './schemas';

export interface MergeResult {
  collection: Collection;
  /** Imported notes that were left out, because both notes together exceed the length limit. */
  skippedNoteCount: number;
}

function getTargetKey({ kind, targetId }: Bookmark): string {
  return `${kind}/${targetId}`;
}

function joinNotes(localNote: string, importedNote: string): string {
  if (localNote.includes(importedNote)) return localNote;
  if (importedNote.includes(localNote)) return importedNote;
  return `${localNote}\n\n${importedNote}`;
}

function mergeLists(
  localLists: CollectionList[],
  importedLists: CollectionList[],
): CollectionList[] {
  const listsById = new Map(localLists.map(list => [list.id, list]));
  for (const imported of importedLists) {
    const namesakeId = findListByName(localLists, imported.name)?.id ?? imported.id;
    const list = listsById.get(imported.id) ?? listsById.get(namesakeId) ?? imported;
    listsById.set(list.id, {
      ...list,
      itemIds: [...new Set([...list.itemIds, ...imported.itemIds])],
    });
  }
  return [...listsById.values()];
}

/**
 * Adds `imported` to `local` and removes nothing. Bookmarks match by target, and lists by ID or
 * name. Merging the same collection again changes nothing.
 */
export function mergeCollections(local: Collection, imported: Collection): MergeResult {
  const bookmarksByTarget = new Map(local.bookmarks.map(item => [getTargetKey(item), item]));
  const mergedIdByImportedId = new Map<string, string>();
  let skippedNoteCount = 0;

  for (const importedBookmark of imported.bookmarks) {
    const targetKey = getTargetKey(importedBookmark);
    let bookmark = bookmarksByTarget.get(targetKey) ?? importedBookmark;
    if (importedBookmark.note) {
      const note = joinNotes(bookmark.note ?? '', importedBookmark.note);
      if (noteSchema.safeParse(note).success) bookmark = { ...bookmark, note };
      else skippedNoteCount++;
    }
    bookmarksByTarget.set(targetKey, bookmark);
    mergedIdByImportedId.set(importedBookmark.id, bookmark.id);
  }

  const importedLists = imported.lists.map(list => ({
    ...list,
    itemIds: list.itemIds.flatMap(id => mergedIdByImportedId.get(id) ?? []),
  }));
  return {
    collection: {
      bookmarks: [...bookmarksByTarget.values()],
      lists: mergeLists(local.lists, importedLists),
    },
    skippedNoteCount,
  };
}
