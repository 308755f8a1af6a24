import { z } from 'zod';

import {
  parsePhrase,
  parseSequence,
  parseWordList,
  PhraseSyntaxError,
  type Vocabulary,
} from '@/domain/care/parsePhrase';
import type { CareContent } from '@/domain/care/types';
import type { Verse, VerseReference } from '@/domain/quran/types';
import { formatVerseKey } from '@/domain/quran/verseReference';
import { foldText } from '@/domain/text/foldText';

import { assertUniqueValues, formatRecordLocation } from './assertions';
import { readContentFile, readContentList } from './readContentFile';
import { idSchema, textSchema } from './schemas';

const SITUATIONS_PATH = 'care/situations.yaml';

const wordsSchema = textSchema.transform(text => text.split(' '));
const foldedWordsSchema = wordsSchema.transform(words => words.map(foldText));
const vocabularySchema = z.strictObject({
  fillerWords: foldedWordsSchema,
  groups: z.record(idSchema, wordsSchema),
});

function createSyntaxSchema<Result>(
  parse: (source: string, vocabulary: Vocabulary) => Result,
  vocabulary: Vocabulary,
): z.ZodType<Result> {
  return textSchema.transform((source, context) => {
    try {
      return parse(source, vocabulary);
    } catch (error) {
      if (!(error instanceof PhraseSyntaxError)) throw error;
      context.addIssue(error.message);
      return z.NEVER;
    }
  });
}

function createVerseListSchema(verses: Verse[]): z.ZodType<VerseReference[]> {
  const referenceSchema = textSchema.transform((verseKey, context) => {
    const verse = verses.find(candidate => formatVerseKey(candidate) === verseKey);
    if (verse) return { surah: verse.surah, ayah: verse.ayah };
    context.addIssue('verse does not exist');
    return z.NEVER;
  });
  return z
    .array(textSchema)
    .min(6)
    .max(8)
    .refine(verseKeys => new Set(verseKeys).size === verseKeys.length, 'expected distinct verses')
    .pipe(z.array(referenceSchema));
}

export function compileCare(verses: Verse[]): CareContent {
  const vocabulary = readContentFile('care/vocabulary.yaml', vocabularySchema);
  const verseListSchema = createVerseListSchema(verses);
  const wordListSchema = createSyntaxSchema(parseWordList, vocabulary);
  const phrasesSchema = z.array(createSyntaxSchema(parsePhrase, vocabulary));
  const exceptionsSchema = z.array(createSyntaxSchema(parseSequence, vocabulary));
  const phraseListSchema = z.strictObject({ phrases: phrasesSchema, exceptions: exceptionsSchema });

  const crisisSchema = phraseListSchema.extend({
    verses: verseListSchema,
    fuzzyTexts: z.array(textSchema.transform(foldText)),
    openings: phrasesSchema,
    ordinaryWords: foldedWordsSchema,
  });
  const situationSchema = z.strictObject({
    id: idSchema,
    title: textSchema.max(20),
    linksToHelp: z.boolean().default(false),
    isGeneral: z.boolean().default(false),
    verses: verseListSchema,
    keywords: wordListSchema,
    phrases: phrasesSchema,
  });
  const contextSchema = z.strictObject({
    personalWords: wordListSchema,
    neutralWords: wordListSchema,
    exceptions: exceptionsSchema,
    scripture: phraseListSchema,
  });

  const { verses: crisisVerses, ...crisis } = readContentFile('care/crisis.yaml', crisisSchema);
  const situations = readContentList(SITUATIONS_PATH, situationSchema);
  assertUniqueValues(
    'id',
    situations.map(({ id }, index) => ({
      location: formatRecordLocation(SITUATIONS_PATH, index),
      value: id,
    })),
  );

  return {
    fillerWords: vocabulary.fillerWords,
    crisisVerses,
    crisis,
    ruling: readContentFile('care/ruling.yaml', phraseListSchema),
    situationRules: situations.map(({ isGeneral, keywords, phrases, ...situation }) => ({
      situation,
      isGeneral,
      keywords,
      phrases,
    })),
    situationContext: readContentFile('care/situation-context.yaml', contextSchema),
  };
}
