import fc from 'fast-check';

import { createFakeServices } from '@/testing/createFakeServices';

import { exportBackup, importBackup } from './backup';
import { createStores } from './createStores';

const PARAMETERS = { seed: 20270109, numRuns: 200 };

/** Each operation does nothing when the bookmark, list or deletion that it needs does not exist. */
const OPERATIONS = {
  addBookmark: (state, { kind, targetId }) => state.addBookmark(kind, targetId),
  deleteBookmark: (state, { bookmark, deletions }) =>
    bookmark && deletions.push(state.deleteBookmark(bookmark)),
  restoreBookmark: (state, { deletion }) => deletion && state.restoreBookmark(deletion),
  setNote: (state, { bookmark, note }) => bookmark && state.setNote(bookmark.id, note),
  createList: (state, { name }) => state.createList(name),
  renameList: (state, { list, name }) => list && state.renameList(list.id, name),
  deleteList: (state, { list }) => list && state.deleteList(list.id),
  addToList: (state, { list, bookmark }) =>
    list && bookmark && state.addToList(list.id, bookmark.id),
  addDeletedToList: (state, { list, deletion }) =>
    list && deletion && state.addToList(list.id, deletion.bookmark.id),
  removeFromList: (state, { list, bookmark }) =>
    list && bookmark && state.removeFromList(list.id, bookmark.id),
};

const operationsArbitrary = fc.array(
  fc.record({
    // Additions are repeated, so that collections grow.
    type: fc.constantFrom(...Object.keys(OPERATIONS), 'addBookmark', 'createList', 'addToList'),
    kind: fc.constantFrom('verse', 'dua', 'topic'),
    targetId: fc.constantFrom('1:1', '2:255', 'mercy'),
    bookmarkIndex: fc.nat(8),
    listIndex: fc.nat(8),
    note: fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('a'.repeat(500), '🤲'.repeat(300)),
    ),
    name: fc.oneof(
      fc.constantFrom('Studium', ' studium '),
      fc.string({ unit: 'grapheme', maxLength: 5 }).filter(name => name.trim() !== ''),
    ),
  }),
  { maxLength: 60, size: 'max' },
);

async function createEditedStores(operations, services = createFakeServices()) {
  const stores = await createStores(services);
  const deletions = [];
  for (const { type, bookmarkIndex, listIndex, ...values } of operations) {
    const state = stores.collection.getState();
    const bookmark = state.bookmarks[bookmarkIndex % state.bookmarks.length];
    const list = state.lists[listIndex % state.lists.length];
    const deletion = deletions[bookmarkIndex % deletions.length];
    // Awaiting interleaves the operations with pending writes.
    await OPERATIONS[type](state, { ...values, bookmark, list, deletion, deletions });
  }
  await stores.persistence.getState().synchronizeStores();
  return stores;
}

function getCollection(stores) {
  const { bookmarks, lists } = stores.collection.getState();
  return { bookmarks, lists };
}

function transferBackup(sourceStores, targetStores) {
  const text = exportBackup(sourceStores);
  return importBackup(targetStores, { byteCount: text.length, readText: async () => text });
}

it('keeps any collection across a restart', async () => {
  const property = fc.asyncProperty(operationsArbitrary, async operations => {
    const services = createFakeServices();
    const stores = await createEditedStores(operations, services);

    const restartedStores = await createStores(services);

    expect(getCollection(restartedStores)).toEqual(getCollection(stores));
  });
  await fc.assert(property, PARAMETERS);
});

it('keeps any collection across an export and an import', async () => {
  const property = fc.asyncProperty(operationsArbitrary, async operations => {
    const sourceStores = await createEditedStores(operations);
    const targetStores = await createEditedStores([]);

    await transferBackup(sourceStores, targetStores);

    expect(getCollection(targetStores)).toEqual(getCollection(sourceStores));
  });
  await fc.assert(property, PARAMETERS);
});

it('changes nothing on the second import of any backup into any collection', async () => {
  const property = fc.asyncProperty(
    operationsArbitrary,
    operationsArbitrary,
    async (sourceOperations, targetOperations) => {
      const sourceStores = await createEditedStores(sourceOperations);
      const targetStores = await createEditedStores(targetOperations);
      await transferBackup(sourceStores, targetStores);
      const expectedCollection = getCollection(targetStores);

      const summary = await transferBackup(sourceStores, targetStores);

      expect(summary).toMatchObject({ addedBookmarkCount: 0, addedListCount: 0 });
      expect(getCollection(targetStores)).toEqual(expectedCollection);
    },
  );
  await fc.assert(property, PARAMETERS);
});
