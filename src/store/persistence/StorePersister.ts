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
  private activeLoad: Promise<void> | null = null;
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

  isLoaded(): boolean {
    return this.status === 'writable';
  }

  /** Loads the stored value if that has not succeeded yet, and then saves pending changes. */
  async synchronize(): Promise<void> {
    if (this.status !== 'writable') {
      // A second read could finish after a change and replace it with the older value.
      this.activeLoad ??= this.loadValue();
      await this.activeLoad;
      this.activeLoad = null;
    }
    if (this.status !== 'writable') return;
    if (this.hasUnsavedChanges) this.activeWrite ??= this.saveChanges();
    await this.activeWrite;
  }

  /** Moves a corrupt value to its recovery key, so that the next launch does not report it again. */
  replaceCorruptValue(): void {
    if (this.corruptText !== null) this.handleChange();
  }

  private handleChange(): void {
    this.hasUnsavedChanges = true;
    if (this.status === 'writable') void this.synchronize();
    else if (this.status !== 'loading') this.reportError(this.status);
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

    if (storedText !== null) {
      const result = parseStoredValue(this.format, storedText);
      if ('error' in result) {
        this.status = result.error === 'corrupt' ? 'writable' : result.error;
        this.corruptText = result.error === 'corrupt' ? storedText : null;
        return this.reportError(result.error);
      }
      // Changes made before the load are based on the defaults, so the stored value replaces them.
      this.store.setState(result.data);
      this.hasUnsavedChanges = false;
    }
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
