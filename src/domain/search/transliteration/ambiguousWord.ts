import { findVerseIndex } from '../corpus';
import { hasBoundary } from '../phrase/boundaries';
import { countInnerWordEnds } from '../phrase/findOccurrences';
import type { Occurrence } from '../phrase/types';
import type { TransliterationIndex } from './types';

const SHORT_PLAIN_WORD = /^[a-zöüß]{1,10}$/i;
const ARABIC_SPELLING = /q(?!u[aei])|[dgks]h|dsch|l+ah/i;
/** These vowels match only by way of a and u, and that is how most German words match. */
const MERGED_VOWEL = /[eoöü]/i;
/** Turkish and Bosnian, which write e and o for Arabic a and u, use none of these. */
const GERMAN_SPELLING = /ch|ck|th|[wx]|ie|e[iu]|(ee|o|[^aeiou]y)$/i;
const MIN_PARTIAL_LENGTH = 5;

/** True for one short word whose spelling can be German as well as Arabic: "Musik", "iman". */
export function isAmbiguousWord(query: string): boolean {
  return SHORT_PLAIN_WORD.test(query) && !ARABIC_SPELLING.test(query);
}

/** A transliteration can omit the t of the feminine ending: "rahma" for "raḥmat". */
function isAtWordEnd({ index, end }: Occurrence): boolean {
  if (hasBoundary(index, end, 'wordEnd')) return true;
  return index.text.startsWith('at', end - 1) && hasBoundary(index, end + 1, 'wordEnd');
}

function isAtVerseStart({ index, start }: Occurrence): boolean {
  return index.verseOffsets[findVerseIndex(index, start)] === start;
}

/**
 * A few sounds occur somewhere by chance, such as "Musik" in "mūsi‘i qadaruhu". An ambiguous
 * `word` therefore counts only as the opening of a verse, as one whole word or as its beginning.
 */
export function isPlausibleOccurrence(
  word: string,
  occurrence: Occurrence,
  { isolated }: TransliterationIndex,
): boolean {
  const { index, start, end, isWholeWord } = occurrence;
  const hasMergedVowel = MERGED_VOWEL.test(word);
  if (hasMergedVowel && GERMAN_SPELLING.test(word)) return false;

  const canBePartial = end - start >= MIN_PARTIAL_LENGTH;
  if (canBePartial && isAtVerseStart(occurrence)) return true;
  if (countInnerWordEnds(occurrence) > 0) return false;
  if (isAtWordEnd(occurrence)) return true;

  // The recited index also merges consonants, so a match there needs one more sound.
  const isDistinctive = index === isolated || end - start > MIN_PARTIAL_LENGTH;
  return canBePartial && (isWholeWord || (isDistinctive && !hasMergedVowel));
}
