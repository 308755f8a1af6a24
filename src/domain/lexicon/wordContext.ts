import { getElementAt } from '../getElementAt';
import { splitArabicWords } from '../quran/arabicWords';
import type { Verse } from '../quran/types';

const ARABIC_CONTEXT_WORD_COUNT = 2;
const GERMAN_EXCERPT_WORD_COUNT = 24;
const ELLIPSIS = '…';

interface WordContext {
  before: string;
  word: string;
  after: string;
  germanExcerpt: string;
}

/** Translations follow the Arabic word order loosely, so the excerpt is taken at the same ratio. */
function excerptGermanText(germanText: string, positionRatio: number): string {
  const words = germanText.split(' ');
  const centeredIndex = Math.round(words.length * positionRatio - GERMAN_EXCERPT_WORD_COUNT / 2);
  const startIndex = Math.max(0, Math.min(centeredIndex, words.length - GERMAN_EXCERPT_WORD_COUNT));
  const endIndex = startIndex + GERMAN_EXCERPT_WORD_COUNT;
  const excerpt = words.slice(startIndex, endIndex);
  if (startIndex > 0) excerpt.unshift(ELLIPSIS);
  if (endIndex < words.length) excerpt.push(ELLIPSIS);
  return excerpt.join(' ');
}

/** Returns the word at `position` with its neighbours, and the matching part of the translation. */
export function getWordContext(verse: Verse, position: number, germanText: string): WordContext {
  const words = splitArabicWords(verse).map(word => word.text);
  const startIndex = Math.max(0, position - 1 - ARABIC_CONTEXT_WORD_COUNT);
  const endIndex = position + ARABIC_CONTEXT_WORD_COUNT;
  const wordsBefore = words.slice(startIndex, position - 1);
  const wordsAfter = words.slice(position, endIndex);
  if (startIndex > 0) wordsBefore.unshift(ELLIPSIS);
  if (endIndex < words.length) wordsAfter.push(ELLIPSIS);
  return {
    before: wordsBefore.join(' '),
    word: getElementAt(words, position - 1),
    after: wordsAfter.join(' '),
    germanExcerpt: excerptGermanText(germanText, (position - 0.5) / words.length),
  };
}
