import type { ClockService } from '@/services/clock/ClockService';

/** A clock that stands still until `setNow` moves it. */
export class FakeClockService implements ClockService {
  timeZone = 'Europe/Berlin';
  private now: Date;
  private readonly listeners = new Set<() => void>();

  constructor(isoDateTime: string) {
    this.now = new Date(isoDateTime);
  }

  getNow(): Date {
    return this.now;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  setNow(isoDateTime: string): void {
    this.now = new Date(isoDateTime);
    this.listeners.forEach(listener => listener());
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
