import { findOccurrences, rankOccurrences } from '../phrase/findOccurrences';
import { listVerseMatches } from '../phrase/listVerseMatches';
import type { TextMatch } from '../types';
import { findApproximateOccurrences } from './findApproximateOccurrences';
import { listQueryKeys } from './listQueryKeys';
import { coarsenPhoneticKey } from './phoneticKey';
import type { TransliterationIndex } from './types';

const MIN_KEY_LENGTH = 3;
/** Silent inside a verse ("qāla llāhu"). Without it, a short key would match unrelated words. */
const CONNECTING_VOWEL = /^[aiu](?=.{8})/;

export function searchTransliteration(query: string, index: TransliterationIndex): TextMatch[] {
  const keys = listQueryKeys(query).filter(key => key.length >= MIN_KEY_LENGTH);
  const coarseKeys = [...new Set(keys.map(coarsenPhoneticKey))];
  const recitedKeys = new Set(coarseKeys.flatMap(key => [key, key.replace(CONNECTING_VOWEL, '')]));

  const exactOccurrences = rankOccurrences([
    ...keys.flatMap(key => findOccurrences(key, index.isolated)),
    ...[...recitedKeys].flatMap(key => findOccurrences(key, index.recited)),
  ]);
  const occurrences =
    exactOccurrences.length > 0 ? exactOccurrences : findApproximateOccurrences(coarseKeys, index);
  return listVerseMatches(occurrences, 'transliteration');
}
