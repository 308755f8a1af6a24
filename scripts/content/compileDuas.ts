import { z } from 'zod';

import { type Dua, DUA_CATEGORIES, type DuaText } from '@/domain/duas/types';
import type { Verse } from '@/domain/quran/types';

import { assertUniqueValues, formatRecordLocation } from './assertions';
import { quoteVerse } from './quran/quoteVerse';
import { readContentList } from './readContentFile';
import { idSchema, positiveIntegerSchema, surahNumberSchema, textSchema } from './schemas';

const wordRangeSchema = z.strictObject({
  surah: surahNumberSchema,
  ayah: positiveIntegerSchema,
  wordFrom: positiveIntegerSchema.optional(),
  wordTo: positiveIntegerSchema.optional(),
});

const phraseSchema = z.union(
  [
    z.strictObject({ verse: wordRangeSchema, german: textSchema }),
    z.strictObject({ arabic: textSchema, transliteration: textSchema, german: textSchema }),
  ],
  'expected german with either a valid verse, or arabic and transliteration',
);

const recordSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  aliases: z.array(textSchema).min(1).optional(),
  occasion: textSchema,
  sourceNote: textSchema,
  premium: z.boolean(),
  repeatCount: positiveIntegerSchema,
  phrases: z.array(phraseSchema).min(1),
});

function joinPhrases(phrases: DuaText[]): DuaText {
  return {
    arabic: phrases.map(phrase => phrase.arabic).join(' '),
    transliteration: phrases.map(phrase => phrase.transliteration).join(' · '),
    german: phrases.map(phrase => phrase.german).join(' '),
  };
}

export function compileDuas(verses: Verse[]): Dua[] {
  const records = DUA_CATEGORIES.flatMap(category => {
    const relativePath = `duas/${category}.yaml`;
    return readContentList(relativePath, recordSchema).map((record, index) => ({
      ...record,
      category,
      location: formatRecordLocation(relativePath, index),
    }));
  });
  assertUniqueValues(
    'id',
    records.map(({ id, location }) => ({ location, value: id })),
  );

  return records.map(({ location, ...record }) => {
    const phrases = record.phrases.map((phrase, index) => {
      if (!('verse' in phrase)) return phrase;
      const phraseLocation = `${location}, field phrases.${index}.verse`;
      return {
        ...quoteVerse(verses, phrase.verse, phraseLocation),
        german: phrase.german,
      };
    });
    return { ...record, ...joinPhrases(phrases), phrases };
  });
}
