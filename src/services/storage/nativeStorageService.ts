import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageService } from './StorageService';

/** Android accepts a larger value but cannot read it back. */
const MAX_VALUE_BYTES = 2_000_000;

export const nativeStorageService: StorageService = {
  getItem: key => AsyncStorage.getItem(key),

  async setItem(key, value) {
    const byteCount = new TextEncoder().encode(value).length;
    if (byteCount > MAX_VALUE_BYTES) {
      throw new RangeError(
        `value of ${key} has ${byteCount} bytes, the limit is ${MAX_VALUE_BYTES}`,
      );
    }
    await AsyncStorage.setItem(key, value);
  },
};
