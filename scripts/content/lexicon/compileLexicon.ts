import type { Lemma, Root } from '@/domain/lexicon/types';

import type { VerseWords } from '../sources/quranWords';
import { assertFullCoverage } from './assertFullCoverage';
import { buildLexiconIndex } from './buildLexiconIndex';
import { type LexiconSource, readLexiconSource } from './readLexiconSource';
import { resolveWords } from './resolveWords';

export interface CompiledLexicon {
  roots: Omit<Root, 'occurrenceCount'>[];
  lemmas: Omit<Lemma, 'index' | 'occurrenceCount'>[];
  /** One index into `lemmas` for each word, with the verses in input order. */
  lemmaIndexesByVerse: number[][];
}

/** Assigns a lemma to every word. Throws `ContentError` if `source` and `verses` do not match. */
export function compileLexicon(
  verses: VerseWords[],
  source: LexiconSource = readLexiconSource(),
): CompiledLexicon {
  const index = buildLexiconIndex(source);
  const wordsByVerse = resolveWords(verses, index);
  assertFullCoverage(wordsByVerse.flat(), index);

  return {
    roots: source.rootRecords.flatMap(({ root, meaning }) =>
      root && meaning ? { letters: root, meaning } : [],
    ),
    lemmas: index.lemmas.map(({ arabic, transliteration, partOfSpeech, meanings, root }) => ({
      arabic,
      transliteration,
      partOfSpeech,
      meanings,
      root,
    })),
    lemmaIndexesByVerse: wordsByVerse.map(words =>
      words.flatMap(word => (word.override ?? word.stem)?.lemmaIndex ?? []),
    ),
  };
}
