import { ContentError } from '../readContentFile';
import type { LexiconIndex } from './buildLexiconIndex';
import type { ResolvedWord } from './resolveWords';

function listUnresolvedWords(words: ResolvedWord[]): string[] {
  return words
    .filter(word => !word.override && !word.stem)
    .map(word => `content/lexicon: word "${word.romanized}" at ${word.position} has no entry`);
}

function listUnusedStems(words: ResolvedWord[], index: LexiconIndex): string[] {
  const usedStems = new Set(words.filter(word => !word.override).map(word => word.stem));
  return [...index.stemsByKey.values()]
    .filter(stem => !usedStems.has(stem))
    .map(stem => `${stem.location}: stem "${stem.key}" matches no word`);
}

function listUnusedLemmas(words: ResolvedWord[], index: LexiconIndex): string[] {
  const usedLemmaIndexes = new Set(words.map(word => (word.override ?? word.stem)?.lemmaIndex));
  return index.lemmas
    .filter((_, lemmaIndex) => !usedLemmaIndexes.has(lemmaIndex))
    .map(lemma => `${lemma.location}: lemma "${lemma.transliteration}" matches no word`);
}

function listStaleOverrides(words: ResolvedWord[], index: LexiconIndex): string[] {
  const overriddenWords = words.filter(word => word.override);
  return [...index.overridesByPosition.values()].flatMap(override => {
    const word = overriddenWords.find(({ position }) => position === override.position);
    if (word?.romanized !== override.word) {
      return `${override.location}: the word at ${override.position} is not "${override.word}"`;
    }
    if (word.stem?.lemmaIndex === override.lemmaIndex) {
      return `${override.location}: the stem at ${override.position} already resolves to this lemma`;
    }
    return [];
  });
}

/** Throws `ContentError` unless every word has an entry and every entry has a word. */
export function assertFullCoverage(words: ResolvedWord[], index: LexiconIndex): void {
  const messages = [
    ...listUnresolvedWords(words),
    ...listUnusedStems(words, index),
    ...listUnusedLemmas(words, index),
    ...listStaleOverrides(words, index),
  ];
  if (messages.length > 0) throw new ContentError(messages.join('\n'));
}
