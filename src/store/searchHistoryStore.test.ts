import { createFakeServices } from '@/testing/createFakeServices';
import { loadStore } from '@/testing/loadStore';

import { createSearchHistoryStore } from './searchHistoryStore';

async function loadHistory(queries, services = createFakeServices()) {
  const { store, flushWrites } = await loadStore(createSearchHistoryStore, services);
  for (const query of queries) store.getState().addEntry(query, 'keyword');
  await flushWrites();
  return store;
}

function listQueries(store) {
  return store.getState().entries.map(entry => entry.query);
}

it('keeps the 20 most recent of 25 searches, the newest first', async () => {
  const store = await loadHistory(Array.from({ length: 25 }, (_, index) => `2:${index + 1}`));

  const queries = listQueries(store);

  expect([queries.length, queries[0], queries.at(-1)]).toEqual([20, '2:25', '2:6']);
});

it('moves a repeated query to the top instead of listing it twice', async () => {
  const store = await loadHistory(['gute werke', 'Licht', ' Gute  Werke ']);

  expect(listQueries(store)).toEqual(['Gute Werke', 'Licht']);
});

it.each([1, 201])('ignores a query of %i characters', async length => {
  const store = await loadHistory(['x'.repeat(length)]);

  expect(listQueries(store)).toEqual([]);
});

it('is empty after clearing', async () => {
  const store = await loadHistory(['Geduld']);

  store.getState().clearEntries();

  expect(listQueries(store)).toEqual([]);
});

it('restores its entries after a restart', async () => {
  const services = createFakeServices('2027-01-09T09:41:00+01:00');
  await loadHistory(['Geduld'], services);

  const store = await loadHistory([], services);

  expect(store.getState().entries).toEqual([
    { query: 'Geduld', type: 'keyword', at: '2027-01-09T08:41:00.000Z' },
  ]);
});
