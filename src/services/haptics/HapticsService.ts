export interface HapticsService {
  /** Vibrates once. Never rejects. */
  playVibration(): Promise<void>;
}
