import { selectShard } from '@/domain/topics/topicCacheShards';
import { createFakeServices } from '@/testing/createFakeServices';
import {
  BACKUP_FIXTURES,
  createServicesWithFixtures,
  STORAGE_FIXTURES,
} from '@/testing/storedDataFixtures';

import { exportBackup, importBackup, isBackupDataLoaded } from './backup';
import { createStores } from './createStores';

const STORAGE_KEYS = [...new Set(STORAGE_FIXTURES.map(({ key }) => key))];
const NEWER_TEXT = '{"version":999,"data":{}}';

let services;
let storage;

beforeEach(() => {
  services = createServicesWithFixtures();
  storage = services.storage;
});

/** Returns the data in memory that belongs to a storage key. */
function getLoadedData(stores, key) {
  const [, storeName, shardIndex] = key.split('.');
  if (storeName === 'topicCache')
    return selectShard(stores.topics.getState().cache, Number(shardIndex));
  return JSON.parse(JSON.stringify(stores[storeName].getState()));
}

function getStoredData(key) {
  return JSON.parse(storage.values.get(key)).data;
}

function listErrors(stores) {
  return Object.entries(stores.persistence.getState().errorByKey).filter(([, error]) => error);
}

async function changeEveryStore(stores) {
  stores.collection.getState().addBookmark('verse', '1:1');
  stores.dayCompletions.getState().completeDay('2027-01-09', 'musa-ease');
  stores.prayerSettings.getState().setMethod('ISNA');
  stores.reading.getState().setPosition({ surah: 1, ayah: 1 });
  stores.searchHistory.getState().addEntry('Licht', 'keyword');
  stores.settings.getState().updateSettings({ fontSize: 14 });
  stores.tasbih.getState().incrementCount();
  stores.topicProgress.setState({ records: [] });
  await stores.entitlement.getState().refreshEntitlement();
  services.api.topicFeed = { topics: [], withdrawnIds: [], currentWeek: '2027-W02' };
  await stores.topics.getState().syncTopics();
  await stores.persistence.getState().synchronizeStores();
}

/** Makes a storage method reject for one key, until the returned spy is restored. */
function rejectForKey(methodName, failingKey) {
  const callOriginal = storage[methodName].bind(storage);
  return jest.spyOn(storage, methodName).mockImplementation(async (key, value) => {
    if (key === failingKey) throw new Error(`simulated ${methodName} error for key ${key}`);
    return callOriginal(key, value);
  });
}

describe('fixtures', () => {
  it('exist for every storage key that a launch reads', async () => {
    const getItem = jest.spyOn(storage, 'getItem');

    await createStores(services);

    expect(new Set(STORAGE_KEYS)).toEqual(new Set(getItem.mock.calls.flat()));
  });

  it.each(STORAGE_KEYS)('exist for the current version of %s', async key => {
    await changeEveryStore(await createStores(services));

    const { version } = JSON.parse(storage.values.get(key));

    expect(STORAGE_FIXTURES.map(({ fileName }) => fileName)).toContain(`${key}.v${version}.json`);
  });

  it('exist for the current version of the backup file', async () => {
    const { version } = JSON.parse(exportBackup(await createStores(services)));

    expect(BACKUP_FIXTURES.map(({ fileName }) => fileName)).toContain(`backup.v${version}.json`);
  });

  it.each(STORAGE_FIXTURES)('$fileName loads with every field', async ({ key, text }) => {
    storage.values.set(key, text);

    const stores = await createStores(services);

    expect(getLoadedData(stores, key)).toMatchObject(JSON.parse(text).data);
  });

  it.each(BACKUP_FIXTURES)('$fileName imports with every field', async ({ text }) => {
    const stores = await createStores(createFakeServices());

    await importBackup(stores, { byteCount: text.length, readText: async () => text });

    expect(JSON.parse(exportBackup(stores))).toMatchObject({
      ...JSON.parse(text),
      version: expect.any(Number),
    });
  });
});

describe.each(STORAGE_KEYS)('%s', key => {
  it('reports a truncated value and preserves it under a recovery key', async () => {
    const truncatedText = storage.values.get(key).slice(0, -20);
    storage.values.set(key, truncatedText);
    const stores = await createStores(services);

    await changeEveryStore(stores);

    expect(listErrors(stores)).toEqual([[key, 'corrupt']]);
    expect(storage.values.get(`${key}.recovery.2027-01-09T08:41:00.000Z`)).toBe(truncatedText);
  });

  it('reports a value of a newer version and does not overwrite it', async () => {
    storage.values.set(key, NEWER_TEXT);
    const stores = await createStores(services);

    await changeEveryStore(stores);

    expect(listErrors(stores)).toEqual([[key, 'newerVersion']]);
    expect(storage.values.get(key)).toBe(NEWER_TEXT);
  });

  it('reports a failed read and does not overwrite the value', async () => {
    const storedText = storage.values.get(key);
    rejectForKey('getItem', key);
    const stores = await createStores(services);

    await changeEveryStore(stores);

    expect(listErrors(stores)).toEqual([[key, 'readFailed']]);
    expect(storage.values.get(key)).toBe(storedText);
  });

  it('reports a full disk and saves the change on a retry', async () => {
    const stores = await createStores(services);
    const setItem = rejectForKey('setItem', key);
    await changeEveryStore(stores);
    const errors = listErrors(stores);
    const changedData = getLoadedData(stores, key);

    setItem.mockRestore();
    await stores.persistence.getState().synchronizeStores();

    expect(errors).toEqual([[key, 'writeFailed']]);
    expect(getStoredData(key)).toEqual(changedData);
  });
});

it.each([
  ['versweise.collection', false],
  ['versweise.reading', false],
  ['versweise.topicProgress', false],
  ['versweise.tasbih', true],
])('with %s not loaded, isBackupDataLoaded is %s', async (key, expected) => {
  rejectForKey('getItem', key);

  expect(isBackupDataLoaded(await createStores(services))).toBe(expected);
});
