import type { TimeName } from './types';

export function mapTimeNames<Value>(getValue: (name: TimeName) => Value): Record<TimeName, Value> {
  return {
    fajr: getValue('fajr'),
    sunrise: getValue('sunrise'),
    dhuhr: getValue('dhuhr'),
    asr: getValue('asr'),
    maghrib: getValue('maghrib'),
    isha: getValue('isha'),
  };
}
