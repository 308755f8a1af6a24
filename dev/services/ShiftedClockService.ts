import type { ClockService } from '@/services/clock/ClockService';
import { nativeClockService } from '@/services/clock/nativeClockService';

/** The device's running clock, moved to another time by the dev panel. */
export class ShiftedClockService implements ClockService {
  private offsetMs = 0;
  private readonly listeners = new Set<() => void>();

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  getTimeZone(): string {
    return nativeClockService.getTimeZone();
  }

  setNow(now: Date): void {
    this.offsetMs = now.getTime() - Date.now();
    this.listeners.forEach(listener => listener());
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    const unsubscribe = nativeClockService.subscribe(listener);
    return () => {
      this.listeners.delete(listener);
      unsubscribe();
    };
  }
}
