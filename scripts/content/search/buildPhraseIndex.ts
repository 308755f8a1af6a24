import { BOUNDARY_FLAGS } from '@/domain/search/phrase/boundaries';
import type { PhraseIndex } from '@/domain/search/phrase/types';

/** Lists every non-empty sequence of at most one element per slot. */
export function combinePrefixes(slots: string[][]): string[] {
  const combinations = slots.reduce(
    (prefixes, slot) => prefixes.flatMap(prefix => ['', ...slot].map(part => prefix + part)),
    [''],
  );
  return combinations.filter(prefix => prefix !== '');
}

/** `appendWord` may change the end of the verse's key, but must keep the word's key intact. */
export function buildPhraseIndex(
  wordKeysByVerse: string[][],
  prefixes: string[],
  appendWord = (verseKey: string, wordKey: string): string => verseKey + wordKey,
): PhraseIndex {
  let text = '';
  const verseOffsets = [0];
  const flags: number[] = [];
  function addFlag(offset: number, flag: number): void {
    flags[offset] = (flags[offset] ?? 0) | flag;
  }

  for (const wordKeys of wordKeysByVerse) {
    let verseKey = '';
    for (const wordKey of wordKeys) {
      verseKey = appendWord(verseKey, wordKey);
      const end = text.length + verseKey.length;
      const start = end - wordKey.length;
      addFlag(start, BOUNDARY_FLAGS.wordStart);
      addFlag(end, BOUNDARY_FLAGS.wordEnd);
      for (const prefix of prefixes) {
        if (wordKey.startsWith(prefix)) addFlag(start + prefix.length, BOUNDARY_FLAGS.stemStart);
      }
    }
    text += verseKey;
    verseOffsets.push(text.length);
  }
  return { text, boundaries: Array.from(flags, flag => flag ?? 0).join(''), verseOffsets };
}
