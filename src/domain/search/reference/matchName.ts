import findApproximateMatches from 'approx-string-match';

import { listSoundKeys, listSpellingKeys } from './nameKeys';
import type { NameEntry, Passage } from './types';

const MIN_PREFIX_LENGTH = 3;
const MIN_MISSPELLED_LENGTH = 4;

interface NameMatch {
  passages: Passage[];
  /** False if the name only sounds alike, is incomplete or has a typing error. */
  isExact: boolean;
}

function isOneEditApart(first: string, second: string): boolean {
  if (first[0] !== second[0] || Math.abs(first.length - second.length) > 1) return false;
  // The anchors turn the substring distance into the distance between the whole keys.
  return findApproximateMatches(`^^${first}$$`, `^^${second}$$`, 1).length > 0;
}

/** Returns the passages of the first query key that matches any. */
function lookUpKeys(
  entries: NameEntry[],
  queryKeys: string[],
  isMatch: (entry: NameEntry, queryKey: string) => boolean,
): Passage[] | null {
  for (const queryKey of new Set(queryKeys)) {
    const matches = entries.filter(entry => isMatch(entry, queryKey));
    if (matches.length > 0) return matches.map(entry => entry.passage);
  }
  return null;
}

export function matchName(name: string, entries: NameEntry[]): NameMatch {
  const spellings = listSpellingKeys(name);
  const exactPassages = lookUpKeys(entries, spellings, (entry, key) =>
    entry.spellings.includes(key),
  );
  if (exactPassages) return { passages: exactPassages, isExact: true };

  const sounds = listSoundKeys(name);
  const prefixes = spellings.filter(key => key.length >= MIN_PREFIX_LENGTH);
  const longSounds = sounds.filter(key => key.length >= MIN_MISSPELLED_LENGTH);
  const passages =
    lookUpKeys(entries, sounds, (entry, key) => entry.sounds.includes(key)) ??
    lookUpKeys(entries, prefixes, (entry, key) =>
      entry.spellings.some(spelling => spelling.startsWith(key)),
    ) ??
    lookUpKeys(entries, longSounds, (entry, key) =>
      entry.sounds.some(sound => isOneEditApart(sound, key)),
    );
  return { passages: passages ?? [], isExact: false };
}
