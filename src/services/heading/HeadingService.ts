import type { HeadingReading } from '@/domain/qibla/headingReading';

/** Needs no location permission. */
export interface HeadingService {
  isAvailable(): Promise<boolean>;
  /** Calls `listener` about every READING_INTERVAL_MS. Returns the function that unsubscribes. */
  subscribe(listener: (reading: HeadingReading) => void): () => void;
}
