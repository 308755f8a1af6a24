import type { WordLocation } from './types';

/** Greater than the longest surah's verse count and the longest verse's word count. */
const RADIX = 1000;

/** Encodes 2:255, word 3 as 2255003. The numbers sort in mushaf order. */
export function encodeWordLocation({ surah, ayah, position }: WordLocation): number {
  return (surah * RADIX + ayah) * RADIX + position;
}

export function decodeWordLocation(encodedLocation: number): WordLocation {
  return {
    surah: Math.floor(encodedLocation / RADIX / RADIX),
    ayah: Math.floor(encodedLocation / RADIX) % RADIX,
    position: encodedLocation % RADIX,
  };
}
