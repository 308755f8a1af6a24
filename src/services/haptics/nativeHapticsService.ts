import * as Haptics from 'expo-haptics';

import type { HapticsService } from './HapticsService';

export const nativeHapticsService: HapticsService = {
  async playVibration() {
    try {
      // An impact is one pulse, whereas every notification pattern has several.
      await Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
    } catch {
      // The screen shows the same event, so a device that cannot vibrate needs no message.
    }
  },
};
