import { mergeCollections } from './mergeCollections';

function createBookmark(id, targetId, note?) {
  return { id, kind: 'verse', targetId, note };
}

describe('two bookmarks of one target', () => {
  function mergeNotes(localNote, importedNote) {
    return mergeCollections(
      { bookmarks: [createBookmark('local', '2:255', localNote)], lists: [] },
      { bookmarks: [createBookmark('imported', '2:255', importedNote)], lists: [] },
    );
  }

  it.each([
    [undefined, 'Thron', 'Thron'],
    ['Thron', undefined, 'Thron'],
    ['Thronvers', 'Thron', 'Thronvers'],
    ['Thron', 'Thronvers', 'Thronvers'],
    ['Thron', 'Schutz', 'Thron\n\nSchutz'],
  ])('merges the notes %j and %j to %j', (localNote, importedNote, expectedNote) => {
    const { collection } = mergeNotes(localNote, importedNote);

    expect(collection.bookmarks).toEqual([createBookmark('local', '2:255', expectedNote)]);
  });

  it('skips and counts an imported note that would exceed 500 characters', () => {
    const { collection, skippedNoteCount } = mergeNotes('a'.repeat(250), 'b'.repeat(249));

    expect(collection.bookmarks[0].note).toBe('a'.repeat(250));
    expect(skippedNoteCount).toBe(1);
  });
});

describe('lists', () => {
  function mergeList(importedList) {
    const local = {
      bookmarks: [createBookmark('local', '2:255')],
      lists: [{ id: 'list', name: 'Übung', itemIds: ['local'] }],
    };
    const bookmarks = [createBookmark('same', '2:255'), createBookmark('new', '1:1')];
    return mergeCollections(local, { bookmarks, lists: [importedList] }).collection.lists;
  }

  it.each([
    ['ID', { id: 'list', name: 'Früher' }],
    ['name', { id: 'other', name: 'u\u0308bung' }],
  ])('joins two lists with the same %s', (_field, list) => {
    expect(mergeList({ ...list, itemIds: ['new', 'same'] })).toEqual([
      { id: 'list', name: 'Übung', itemIds: ['local', 'new'] },
    ]);
  });

  it('points a new list at the local bookmark of a target', () => {
    expect(mergeList({ id: 'other', name: 'Trost', itemIds: ['same'] })[1].itemIds).toEqual([
      'local',
    ]);
  });

  it('drops an item without a bookmark', () => {
    expect(mergeList({ id: 'other', name: 'Trost', itemIds: ['unknown'] })[1].itemIds).toEqual([]);
  });
});
