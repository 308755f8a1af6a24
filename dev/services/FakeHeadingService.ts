import type { HeadingReading } from '@/domain/qibla/headingReading';
import type { HeadingService } from '@/services/heading/HeadingService';

/** Enough equal readings for the damped needle to come to rest. */
const SETTLING_READING_COUNT = 60;

export class FakeHeadingService implements HeadingService {
  hasSensor = true;
  /** Starts with the field strength of central Europe. */
  reading: HeadingReading = { magneticHeading: 0, strengthMicrotesla: 49, isLevel: true };
  readonly listeners = new Set<(reading: HeadingReading) => void>();

  async isAvailable(): Promise<boolean> {
    return this.hasSensor;
  }

  subscribe(listener: (reading: HeadingReading) => void): () => void {
    this.listeners.add(listener);
    if (this.hasSensor) listener(this.reading);
    return () => this.listeners.delete(listener);
  }

  /** Emits the changed reading repeatedly, like a device that is held still. */
  setReading(changes: Partial<HeadingReading>, readingCount = SETTLING_READING_COUNT): void {
    this.reading = { ...this.reading, ...changes };
    if (!this.hasSensor) return;
    for (let index = 0; index < readingCount; index++) {
      this.listeners.forEach(listener => listener(this.reading));
    }
  }
}
