import { GERMAN_WORD } from '@/domain/search/keyword/germanWords';
import { foldText } from '@/domain/text/foldText';

import type { WordClasses } from './listBaseForms';

const SENTENCE_BOUNDARY = /[.:!?„‚]/;
/** Ignores a rare homograph, such as the imperative "gebet" beside "Gebet". */
const MIN_FREQUENCY_RATIO = 0.25;

function countWords(words: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
  return counts;
}

function selectWords(counts: Map<string, number>, otherCounts: Map<string, number>): Set<string> {
  const entries = [...counts].filter(
    ([word, count]) => count >= (otherCounts.get(word) ?? 0) * MIN_FREQUENCY_RATIO,
  );
  return new Set(entries.map(([word]) => foldText(word)));
}

/** A noun is a word that is capitalised inside a sentence. */
export function classifyWords(texts: string[]): Pick<WordClasses, 'nouns' | 'lowercaseWords'> {
  const words = texts
    .flatMap(text => text.split(SENTENCE_BOUNDARY))
    .flatMap(sentence => sentence.match(GERMAN_WORD)?.slice(1) ?? []);
  const capitalizedWords = words.filter(word => word !== word.toLowerCase());
  const nounCounts = countWords(capitalizedWords.map(word => word.toLowerCase()));
  const lowercaseCounts = countWords(words.filter(word => word === word.toLowerCase()));
  return {
    nouns: selectWords(nounCounts, lowercaseCounts),
    lowercaseWords: selectWords(lowercaseCounts, nounCounts),
  };
}
