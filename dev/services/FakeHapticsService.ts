import type { HapticsService } from '@/services/haptics/HapticsService';

export class FakeHapticsService implements HapticsService {
  vibrationCount = 0;

  async playVibration(): Promise<void> {
    this.vibrationCount++;
  }
}
