import { createFakeServices } from '@/testing/createFakeServices';

import { exportBackup, importBackup } from './backup';
import { createStores } from './createStores';

const TIMESTAMP = '2027-01-02T10:00:00.000Z';
const BOOKMARK = {
  id: '00000000-0000-4000-8000-000000000001',
  kind: 'verse',
  targetId: '2:255',
  createdAt: TIMESTAMP,
  note: 'Thronvers',
};
const LIST = {
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Studium',
  itemIds: [BOOKMARK.id],
  createdAt: TIMESTAMP,
};
const BACKUP = {
  format: 'versweise-backup',
  version: 1,
  bookmarks: [BOOKMARK],
  lists: [LIST],
  readingPosition: { surah: 18, ayah: 10, updatedAt: TIMESTAMP },
  topicProgress: [
    {
      topicId: 'you-alone',
      lastCard: 3,
      completed: false,
      quizCorrect: 1,
      quizAnswers: { 3: 0 },
      cardCount: 5,
    },
  ],
};
const TEN_MEGABYTES = 10_485_760;

let stores;

beforeEach(async () => {
  stores = await createStores(createFakeServices());
});

function formatBackup(changes = {}) {
  return JSON.stringify({ ...BACKUP, ...changes }, null, 2);
}

function importText(text) {
  return importBackup(stores, { byteCount: Buffer.byteLength(text), readText: async () => text });
}

function addBookmarks(count) {
  for (let index = 0; index < count; index++)
    stores.collection.getState().addBookmark('dua', `dua-${index}`);
}

it.each([
  ['an unchanged file', formatBackup()],
  ['a file saved on Windows', `\uFEFF${formatBackup().replaceAll('\n', '\r\n')}`],
  ['a file of exactly 10 MB', formatBackup().padEnd(TEN_MEGABYTES)],
])('exports exactly what it imported from %s', async (_case, text) => {
  await importText(text);

  expect(JSON.parse(exportBackup(stores))).toEqual(BACKUP);
});

it('exports no install ID', () => {
  expect(exportBackup(stores)).not.toContain(stores.settings.getState().installId);
});

it('counts what an import added', async () => {
  addBookmarks(2);

  expect(await importText(formatBackup())).toEqual({
    addedBookmarkCount: 1,
    addedListCount: 1,
    skippedNoteCount: 0,
  });
});

it.each([
  ['an empty file', 'notABackup', ''],
  ['a PDF', 'notABackup', '%PDF-1.7'],
  ['JSON null', 'notABackup', 'null'],
  ["another app's JSON", 'notABackup', formatBackup({ format: 'other' })],
  ['a newer version of another shape', 'newerVersion', formatBackup({ version: 2, lists: {} })],
  ['a truncated file', 'damaged', formatBackup().slice(0, 200)],
  ['a missing field', 'damaged', formatBackup({ lists: undefined })],
  ['a long note', 'damaged', formatBackup({ bookmarks: [{ ...BOOKMARK, note: 'a'.repeat(501) }] })],
  ['a repeated bookmark ID', 'damaged', formatBackup({ bookmarks: [BOOKMARK, BOOKMARK] })],
  ['a repeated list ID', 'damaged', formatBackup({ lists: [LIST, { ...LIST, name: 'Trost' }] })],
])('rejects %s as %s and changes nothing', async (_case, error, text) => {
  const expectedBackup = exportBackup(stores);

  expect(await importText(text)).toEqual({ error });
  expect(exportBackup(stores)).toBe(expectedBackup);
});

it("rejects a local bookmark's ID on another target", async () => {
  const { id } = stores.collection.getState().addBookmark('verse', '1:1');

  const result = await importText(formatBackup({ bookmarks: [{ ...BOOKMARK, id }] }));

  expect(result).toEqual({ error: 'damaged' });
});

it('rejects a file above 10 MB without reading it', async () => {
  const file = { byteCount: TEN_MEGABYTES + 1, readText: jest.fn() };

  expect(await importBackup(stores, file)).toEqual({ error: 'tooLarge' });
  expect(file.readText).not.toHaveBeenCalled();
});

it('accepts an import that reaches 2,000 bookmarks', async () => {
  addBookmarks(1999);

  expect(await importText(formatBackup())).toMatchObject({ addedBookmarkCount: 1 });
});

it('rejects an import that exceeds 2,000 bookmarks and changes nothing', async () => {
  addBookmarks(2000);
  const expectedBackup = exportBackup(stores);

  expect(await importText(formatBackup())).toEqual({ error: 'tooManyBookmarks' });
  expect(exportBackup(stores)).toBe(expectedBackup);
});
