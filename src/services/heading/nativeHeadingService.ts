import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { READING_INTERVAL_MS } from '@/domain/qibla/compass';
import { calculateHeadingReading, type Vector } from '@/domain/qibla/headingReading';

import type { HeadingService } from './HeadingService';

/** At rest, the acceleration points down on iOS and up on Android. */
function getUpVector({ x, y, z }: Vector): Vector {
  return Platform.OS === 'ios' ? { x: -x, y: -y, z: -z } : { x, y, z };
}

export const nativeHeadingService: HeadingService = {
  async isAvailable() {
    return (await Magnetometer.isAvailableAsync()) && Accelerometer.isAvailableAsync();
  },

  subscribe(listener) {
    let up: Vector | null = null;
    // From Android 12, intervals below 200 ms need the HIGH_SAMPLING_RATE_SENSORS permission.
    Accelerometer.setUpdateInterval(READING_INTERVAL_MS);
    Magnetometer.setUpdateInterval(READING_INTERVAL_MS);
    const subscriptions = [
      Accelerometer.addListener(acceleration => {
        up = getUpVector(acceleration);
      }),
      Magnetometer.addListener(magneticField => {
        if (up) listener(calculateHeadingReading(magneticField, up));
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
