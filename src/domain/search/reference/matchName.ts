import { listSoundKeys, listSpellingKeys } from './nameKeys';
import type { KeyTable, NameTables, Passage } from './types';

const MIN_PREFIX_LENGTH = 3;
const MIN_MISSPELLED_LENGTH = 4;
const MIN_DISTINCTIVE_LENGTH = 8;
const VOWELS = /[aiu]/g;

export interface NameMatch {
  passages: Passage[];
  /** `partial` stands for an incomplete or misspelled name. */
  similarity: 'spelling' | 'sound' | 'partial';
}

function isCompletion(key: string, queryKey: string): boolean {
  return queryKey.length >= MIN_PREFIX_LENGTH && key.startsWith(queryKey);
}

/** The edit inserts, deletes or replaces a letter, or swaps two. */
function isOneEditApart(key: string, queryKey: string): boolean {
  if (queryKey.length < MIN_MISSPELLED_LENGTH) return false;
  if (Math.abs(key.length - queryKey.length) > 1) return false;

  let offset = 0;
  while (offset < key.length && key[offset] === queryKey[offset]) offset++;
  const rest = key.slice(offset);
  const queryRest = queryKey.slice(offset);
  return (
    rest === queryRest.slice(1) ||
    rest.slice(1) === queryRest ||
    rest.slice(1) === queryRest.slice(1) ||
    rest === queryRest.charAt(1) + queryRest.charAt(0) + queryRest.slice(2)
  );
}

function isOneVowelApart(key: string, queryKey: string): boolean {
  return isOneEditApart(key, queryKey) && key.replace(VOWELS, '') === queryKey.replace(VOWELS, '');
}

/** Returns the passages of the first query key that matches any. */
function findPassagesByKey(
  table: KeyTable,
  queryKeys: string[],
  isMatch: (key: string, queryKey: string) => boolean,
): Passage[] | null {
  for (const queryKey of new Set(queryKeys)) {
    const entries = table[queryKey.charAt(0)]?.filter(({ key }) => isMatch(key, queryKey)) ?? [];
    if (entries.length > 0) return entries.map(entry => entry.passage);
  }
  return null;
}

/** A short word is one edit away from many names, so it counts as one only if `isNameExpected`. */
export function matchName(
  name: string,
  { spellings, sounds }: NameTables,
  isNameExpected: boolean,
): NameMatch {
  const spellingKeys = listSpellingKeys(name);
  const spellingMatches = findPassagesByKey(spellings, spellingKeys, Object.is);
  if (spellingMatches) return { passages: spellingMatches, similarity: 'spelling' };

  const soundKeys = listSoundKeys(name);
  const soundMatches = findPassagesByKey(sounds, soundKeys, Object.is);
  if (soundMatches) return { passages: soundMatches, similarity: 'sound' };

  let passages =
    findPassagesByKey(spellings, spellingKeys, isCompletion) ??
    findPassagesByKey(sounds, soundKeys, isOneVowelApart);
  if (isNameExpected || name.length >= MIN_DISTINCTIVE_LENGTH) {
    passages ??=
      findPassagesByKey(spellings, spellingKeys, isOneEditApart) ??
      findPassagesByKey(sounds, soundKeys, isOneEditApart);
  }
  return { passages: passages ?? [], similarity: 'partial' };
}
