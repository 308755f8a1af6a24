import type { Surah, VerseReference } from './types';

/** Formats a reference as "2:255", which is also the `targetId` of a verse bookmark. */
export function formatVerseKey({ surah, ayah }: VerseReference): string {
  return `${surah}:${ayah}`;
}

export function parseVerseKey(verseKey: string): VerseReference | null {
  const match = /^(\d+):(\d+)$/.exec(verseKey);
  return match ? { surah: Number(match[1]), ayah: Number(match[2]) } : null;
}

export function formatAyahRange(ayahFrom: number, ayahTo: number): string {
  return ayahFrom === ayahTo ? `${ayahFrom}` : `${ayahFrom}–${ayahTo}`;
}

export function compareVerseReferences(first: VerseReference, second: VerseReference): number {
  return first.surah - second.surah || first.ayah - second.ayah;
}

export function isVerseInRange({ surah, ayah }: VerseReference, surahs: readonly Surah[]): boolean {
  const verseCount = surahs[surah - 1]?.verseCount ?? 0;
  return Number.isInteger(ayah) && ayah >= 1 && ayah <= verseCount;
}
