import type { Services } from '@/services/Services';

import { parseStoredValue, serializeStoredValue, type StoredFormat } from './storedValue';

export type StorageError = 'readFailed' | 'corrupt' | 'newerVersion' | 'writeFailed';

/** The part of a zustand store that persistence needs. */
export interface PersistableStore<Data> {
  getState(): Data;
  setState(data: Data): void;
  subscribe(listener: () => void): unknown;
}

/**
 * Mirrors one store to one storage key, and never overwrites a value that it could not load:
 * a corrupt value is first copied to a recovery key, and an unread or newer one blocks writing.
 */
export class StorePersister<Data> {
  private status: 'loading' | 'writable' | 'readFailed' | 'newerVersion' = 'loading';
  private hasUnsavedChanges = false;
  private activeWrite: Promise<void> | null = null;
  private corruptText: string | null = null;

  constructor(
    private readonly store: PersistableStore<Data>,
    private readonly format: StoredFormat<Data>,
    private readonly services: Pick<Services, 'storage' | 'clock'>,
    private readonly reportError: (error: StorageError | null) => void,
  ) {
    store.subscribe(() => this.handleChange());
  }

  /** Loads the stored value if that has not succeeded yet, and otherwise saves pending changes. */
  async synchronize(): Promise<void> {
    if (this.status !== 'writable') return this.loadValue();
    if (this.hasUnsavedChanges) this.activeWrite ??= this.saveChanges();
    await this.activeWrite;
  }

  private handleChange(): void {
    if (this.status === 'loading') return;
    if (this.status !== 'writable') return this.reportError(this.status);
    this.hasUnsavedChanges = true;
    void this.synchronize();
  }

  private async loadValue(): Promise<void> {
    this.status = 'loading';
    let storedText: string | null;
    try {
      storedText = await this.services.storage.getItem(this.format.key);
    } catch {
      this.status = 'readFailed';
      return this.reportError('readFailed');
    }

    const result =
      storedText === null
        ? { data: this.store.getState() }
        : parseStoredValue(this.format, storedText);
    if ('error' in result) {
      this.status = result.error === 'corrupt' ? 'writable' : result.error;
      this.corruptText = storedText;
      return this.reportError(result.error);
    }
    this.store.setState(result.data);
    this.status = 'writable';
    this.reportError(null);
  }

  /** Writes run one at a time, and changes made during a write share the next one. */
  private async saveChanges(): Promise<void> {
    try {
      await this.preserveCorruptValue();
      while (this.hasUnsavedChanges) {
        this.hasUnsavedChanges = false;
        const text = serializeStoredValue(this.format, this.store.getState());
        await this.services.storage.setItem(this.format.key, text);
      }
      this.reportError(null);
    } catch {
      this.hasUnsavedChanges = true;
      this.reportError('writeFailed');
    }
    this.activeWrite = null;
  }

  private async preserveCorruptValue(): Promise<void> {
    if (this.corruptText === null) return;
    const recoveryKey = `${this.format.key}.recovery.${this.services.clock.getNow().toISOString()}`;
    await this.services.storage.setItem(recoveryKey, this.corruptText);
    this.corruptText = null;
  }
}
