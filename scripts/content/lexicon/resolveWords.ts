import type { VerseWords } from '../sources/quranWords';
import {
  formatStemKey,
  type LexiconIndex,
  type OverrideEntry,
  type StemEntry,
} from './buildLexiconIndex';
import { listStemCandidates } from './listStemCandidates';
import { romanizeWord } from './romanizeWord';

interface WordAnalysis {
  romanized: string;
  stem: StemEntry | undefined;
}

export interface ResolvedWord extends WordAnalysis {
  position: string;
  override: OverrideEntry | undefined;
}

/** Formats `surah:ayah:word`, with the word counted from 1. */
export function formatWordPosition({ surah, ayah }: VerseWords, wordIndex: number): string {
  return `${surah}:${ayah}:${wordIndex + 1}`;
}

function analyzeWord(arabic: string, { stemsByKey }: LexiconIndex): WordAnalysis {
  const romanized = romanizeWord(arabic);
  for (const candidate of listStemCandidates(romanized)) {
    const stem = stemsByKey.get(formatStemKey(candidate));
    if (stem) return { romanized, stem };
  }
  return { romanized, stem: undefined };
}

/** Finds the longest listed stem and the override of each word, grouped by verse. */
export function resolveWords(verses: VerseWords[], index: LexiconIndex): ResolvedWord[][] {
  // Three of four words repeat an earlier spelling.
  const analysisCache = new Map<string, WordAnalysis>();
  return verses.map(verse =>
    verse.words.map(({ arabic }, wordIndex) => {
      const analysis = analysisCache.get(arabic) ?? analyzeWord(arabic, index);
      analysisCache.set(arabic, analysis);
      const position = formatWordPosition(verse, wordIndex);
      return { position, override: index.overridesByPosition.get(position), ...analysis };
    }),
  );
}
