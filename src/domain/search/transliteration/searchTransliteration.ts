import { findOccurrences, rankOccurrences } from '../phrase/findOccurrences';
import { listVerseMatches } from '../phrase/listVerseMatches';
import type { Occurrence } from '../phrase/types';
import type { TextMatch } from '../types';
import { isAmbiguousWord, isPlausibleOccurrence } from './ambiguousWord';
import { findApproximateOccurrences } from './findApproximateOccurrences';
import { listQueryKeys } from './listQueryKeys';
import { coarsenPhoneticKey } from './phoneticKey';
import type { TransliterationIndex } from './types';

const MIN_KEY_LENGTH = 3;
/** German letter sequences and numbers. */
const NON_TRANSLITERATION = /ä|pf|ung\b|\b\d\d+\b/i;
/** Everyday words with the sounds of an Arabic word, such as "Kamera" and "qamara". */
// prettier-ignore
const GERMAN_HOMOPHONES = new Set([
  'abel', 'amt', 'baby', 'eva', 'fair', 'fan', 'feder', 'hose', 'humor', 'jemen', 'kamera',
  'kanaan', 'kater', 'mama', 'mode', 'oma', 'omen', 'safari', 'salami', 'tabak', 'tomate',
]);
/** Silent inside a verse ("qāla llāhu"). Without it, a short key would match unrelated words. */
const ARTICLE_VOWEL = /^a(?=.{8})/;
/** The next word of the verse can absorb it: "qawlan min" sounds as "qawlam min". */
const FINAL_N = /(?<=.{6})n$/;

function findBestOccurrences(query: string, index: TransliterationIndex): Occurrence[] {
  const keys = listQueryKeys(query).filter(key => key.length >= MIN_KEY_LENGTH);
  const coarseKeys = [...new Set(keys.map(coarsenPhoneticKey))];
  const recitedKeys = new Set(coarseKeys.flatMap(key => [key, key.replace(ARTICLE_VOWEL, '')]));
  const exactOccurrences = [
    ...keys.flatMap(key => findOccurrences(key, index.isolated)),
    ...[...recitedKeys].flatMap(key => findOccurrences(key, index.recited)),
  ];
  if (exactOccurrences.length > 0) return rankOccurrences(exactOccurrences, query);

  const assimilatedOccurrences = coarseKeys
    .filter(key => FINAL_N.test(key))
    .flatMap(key => findOccurrences(key.replace(FINAL_N, ''), index.recited));
  if (assimilatedOccurrences.length > 0) return assimilatedOccurrences;

  return findApproximateOccurrences(coarseKeys, index);
}

export function searchTransliteration(query: string, index: TransliterationIndex): TextMatch[] {
  if (NON_TRANSLITERATION.test(query) || GERMAN_HOMOPHONES.has(query.toLowerCase())) return [];

  const isAmbiguous = isAmbiguousWord(query);
  const occurrences = findBestOccurrences(query, index).filter(
    occurrence => !isAmbiguous || isPlausibleOccurrence(query, occurrence, index),
  );
  return listVerseMatches(occurrences, 'transliteration');
}
