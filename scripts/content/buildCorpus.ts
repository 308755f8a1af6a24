import { splitArabicWords } from '@/domain/quran/arabicWords';
import type { Verse, VerseReference } from '@/domain/quran/types';
import type { DailyVerse } from '@/domain/today/types';

import type { VerseSubjects } from './compileSubjects';
import type { CompiledNote } from './compileTafsir';

/** The input of the server's `import-corpus` command. */
interface Corpus {
  verses: (VerseReference & { wordCount: number; bubenheim: string; aburida: string })[];
  notes: { surah: number; ayahFrom: number; ayahTo: number; text: string; keywords: string[] }[];
  explanations: (VerseReference & { text: string })[];
  subjects: VerseSubjects[];
}

export function buildCorpus(
  verses: Verse[],
  notes: CompiledNote[],
  dailyVerses: DailyVerse[],
  subjects: VerseSubjects[],
): Corpus {
  return {
    verses: verses.map(verse => ({
      surah: verse.surah,
      ayah: verse.ayah,
      wordCount: splitArabicWords(verse).length,
      bubenheim: verse.textGerman,
      aburida: verse.textGermanAbuRida,
    })),
    notes: notes.map(({ note: { surah, ayahFrom, ayahTo, textGerman }, keywords }) => ({
      surah,
      ayahFrom,
      ayahTo,
      text: textGerman,
      keywords,
    })),
    explanations: dailyVerses.map(({ surah, ayah, explanation }) => ({
      surah,
      ayah,
      text: explanation,
    })),
    subjects,
  };
}
