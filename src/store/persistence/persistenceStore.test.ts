import { z } from 'zod';
import { createStore } from 'zustand';

import { FakeClockService } from '@dev/services/FakeClockService';
import { FakeStorageService } from '@dev/services/FakeStorageService';

import { createPersistenceStore } from './persistenceStore';

const FORMAT = { key: 'counter', version: 2, schema: z.object({ count: z.int() }) };
const RECOVERY_KEY = 'counter.recovery.2027-01-09T08:41:00.000Z';

function formatStoredText(count, version = 2) {
  return `{"version":${version},"data":{"count":${count}}}`;
}

/** Creates a persisted counter that has not loaded yet. */
function createCounter(storedText?) {
  const storage = new FakeStorageService();
  if (storedText !== undefined) storage.values.set('counter', storedText);
  const clock = new FakeClockService('2027-01-09T08:41:00Z');
  const persistence = createPersistenceStore({ storage, clock });
  const store = createStore(() => ({ count: 0 }));
  const { persistStore, synchronizeStores, dismissError } = persistence.getState();
  persistStore(store, FORMAT);
  const getError = () => persistence.getState().errorByKey.counter ?? null;
  return { storage, store, synchronizeStores, dismissError, getError };
}

function createDeferred() {
  let resolve;
  const promise = new Promise(resolvePromise => (resolve = resolvePromise));
  return { promise, resolve };
}

function flushPromises() {
  return new Promise(setImmediate);
}

describe('loading', () => {
  it.each([1, 2])('loads a value of version %i', async version => {
    const { store, synchronizeStores } = createCounter(formatStoredText(3, version));

    await synchronizeStores();

    expect(store.getState().count).toBe(3);
  });

  it.each([undefined, formatStoredText(3)])('writes nothing after reading %s', async text => {
    const { storage, synchronizeStores } = createCounter(text);
    const setItem = jest.spyOn(storage, 'setItem');

    await synchronizeStores();

    expect(setItem).not.toHaveBeenCalled();
  });

  it('keeps the stored value when the store changes during a slow read', async () => {
    const { storage, store, synchronizeStores } = createCounter(formatStoredText(3));
    const read = createDeferred();
    jest.spyOn(storage, 'getItem').mockReturnValueOnce(read.promise);

    const loading = synchronizeStores();
    store.setState({ count: 1 });
    await flushPromises();
    read.resolve(formatStoredText(3));
    await loading;

    expect(store.getState().count).toBe(3);
    expect(storage.values.get('counter')).toBe(formatStoredText(3));
  });
});

describe.each([
  ['a truncated value', '{"version":2,"data":{"cou'],
  ['an empty value', ''],
  ['a value without a version', '{"count":3}'],
  ['a value that the schema rejects', formatStoredText('"three"')],
])('%s', (_case, corruptText) => {
  it('is reported and left as it is', async () => {
    const { storage, synchronizeStores, getError } = createCounter(corruptText);

    await synchronizeStores();

    expect(getError()).toBe('corrupt');
    expect(Object.fromEntries(storage.values)).toEqual({ counter: corruptText });
  });

  it('moves to a recovery key on the first change', async () => {
    const { storage, store, synchronizeStores, getError } = createCounter(corruptText);
    await synchronizeStores();

    store.setState({ count: 1 });
    await flushPromises();

    expect(Object.fromEntries(storage.values)).toEqual({
      counter: formatStoredText(1),
      [RECOVERY_KEY]: corruptText,
    });
    expect(getError()).toBe('corrupt');
  });

  it('moves to a recovery key when the error is dismissed', async () => {
    const { storage, synchronizeStores, dismissError } = createCounter(corruptText);
    await synchronizeStores();

    dismissError('counter');
    await flushPromises();

    expect(Object.fromEntries(storage.values)).toEqual({
      counter: formatStoredText(0),
      [RECOVERY_KEY]: corruptText,
    });
  });

  it('is not overwritten when the recovery copy fails', async () => {
    const { storage, store, synchronizeStores } = createCounter(corruptText);
    await synchronizeStores();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

    store.setState({ count: 1 });
    await flushPromises();

    expect(storage.values.get('counter')).toBe(corruptText);
  });
});

describe('a value of a newer version', () => {
  it('is never overwritten', async () => {
    const { storage, store, synchronizeStores } = createCounter(formatStoredText(3, 9));
    await synchronizeStores();

    store.setState({ count: 1 });
    await synchronizeStores();

    expect(storage.values.get('counter')).toBe(formatStoredText(3, 9));
  });

  it('is reported again on a change after the dismissal', async () => {
    const { store, synchronizeStores, dismissError, getError } = createCounter(
      formatStoredText(3, 9),
    );
    await synchronizeStores();
    dismissError('counter');

    store.setState({ count: 1 });

    expect(getError()).toBe('newerVersion');
  });
});

describe('a failed read', () => {
  async function createUnreadCounter(storedText?) {
    const counter = createCounter(storedText);
    counter.storage.failsReads = true;
    await counter.synchronizeStores();
    counter.storage.failsReads = false;
    return counter;
  }

  it('is reported and blocks writing', async () => {
    const { storage, store, getError } = await createUnreadCounter(formatStoredText(3));

    store.setState({ count: 1 });
    await flushPromises();

    expect(getError()).toBe('readFailed');
    expect(storage.values.get('counter')).toBe(formatStoredText(3));
  });

  it('loads the stored value on a retry', async () => {
    const { store, synchronizeStores, getError } = await createUnreadCounter(formatStoredText(3));

    await synchronizeStores();

    expect(store.getState().count).toBe(3);
    expect(getError()).toBeNull();
  });

  it('saves the pending change when the retry finds no value', async () => {
    const { storage, store, synchronizeStores } = await createUnreadCounter();
    store.setState({ count: 1 });

    await synchronizeStores();

    expect(storage.values.get('counter')).toBe(formatStoredText(1));
  });

  it('shares one read between overlapping retries', async () => {
    const { storage, synchronizeStores } = await createUnreadCounter(formatStoredText(3));
    const getItem = jest.spyOn(storage, 'getItem');

    await Promise.all([synchronizeStores(), synchronizeStores()]);

    expect(getItem).toHaveBeenCalledTimes(1);
  });
});

describe('writing', () => {
  it('reports a full disk and keeps the change in memory', async () => {
    const { storage, store, synchronizeStores, getError } = createCounter();
    await synchronizeStores();
    storage.failsWrites = true;

    store.setState({ count: 1 });
    await flushPromises();

    expect(getError()).toBe('writeFailed');
    expect(store.getState().count).toBe(1);
  });

  it('saves the change on a retry', async () => {
    const { storage, store, synchronizeStores, getError } = createCounter();
    await synchronizeStores();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    store.setState({ count: 1 });
    await flushPromises();

    await synchronizeStores();

    expect(storage.values.get('counter')).toBe(formatStoredText(1));
    expect(getError()).toBeNull();
  });

  it('saves the changes made during a slow write in one write after it', async () => {
    const { storage, store, synchronizeStores } = createCounter();
    await synchronizeStores();
    const write = createDeferred();
    const setItem = jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
      await write.promise;
      storage.values.set(key, text);
    });

    for (const count of [1, 2, 3]) {
      store.setState({ count });
      await flushPromises();
    }
    write.resolve();
    await flushPromises();

    expect(setItem).toHaveBeenCalledTimes(2);
    expect(storage.values.get('counter')).toBe(formatStoredText(3));
  });
});
