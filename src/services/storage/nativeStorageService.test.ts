import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeStorageService as storage } from './nativeStorageService';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

it('returns null for an unknown key', async () => {
  expect(await storage.getItem('key')).toBeNull();
});

it('reads back a value of 2,000,000 bytes', async () => {
  await storage.setItem('key', 'ä'.repeat(1_000_000));

  expect(await storage.getItem('key')).toHaveLength(1_000_000);
});

it('rejects a larger value and keeps the stored one', async () => {
  await storage.setItem('key', 'stored');

  await expect(storage.setItem('key', 'ä'.repeat(1_000_001))).rejects.toThrow(
    'value of key has 2000002 bytes, the limit is 2000000',
  );
  expect(await storage.getItem('key')).toBe('stored');
});

it('rejects when AsyncStorage rejects a write', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(storage.setItem('key', 'value')).rejects.toThrow('database or disk is full');
});
