import type { StorageService } from '@/services/storage/StorageService';

export class FakeStorageService implements StorageService {
  readonly values = new Map<string, string>();
  failsReads = false;
  failsWrites = false;

  async getItem(key: string): Promise<string | null> {
    if (this.failsReads) throw new Error(`simulated read error for key ${key}`);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.failsWrites) throw new Error(`simulated full disk for key ${key}`);
    this.values.set(key, value);
  }
}
