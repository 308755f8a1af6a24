import { z } from 'zod';

import { type Surah, SURAH_COUNT, type SurahIntroduction } from '@/domain/quran/types';

import { formatRecordLocation, type LocatedValue } from './assertions';
import { ContentError, readContentList } from './readContentFile';
import { createProseSchema, surahNumberSchema, textSchema } from './schemas';
import { readSurahMetadata } from './sources/arabicText';

const SURAHS_PATH = 'surahs.yaml';

const recordSchema = z.strictObject({
  number: surahNumberSchema,
  nameGerman: textSchema,
  nameTransliterated: textSchema,
  aliases: z.array(textSchema),
  introduction: createProseSchema(40, 90),
  sourceName: textSchema,
});

interface CompiledSurahs {
  surahs: Surah[];
  introductions: SurahIntroduction[];
  prose: LocatedValue[];
}

export function compileSurahs(): CompiledSurahs {
  const records = readContentList(SURAHS_PATH, recordSchema);
  const surahs = readSurahMetadata().map((metadata, index): Surah => {
    const record = records[index];
    if (record?.number !== metadata.number) {
      throw new ContentError(
        `${formatRecordLocation(SURAHS_PATH, index)}, field number: ` +
          `expected ${metadata.number}, received ${record?.number}`,
      );
    }
    return {
      number: record.number,
      nameArabic: metadata.name,
      nameGerman: record.nameGerman,
      nameTransliterated: record.nameTransliterated,
      aliases: record.aliases,
      verseCount: metadata.versesCount,
      revelation: metadata.revelationType === 'Meccan' ? 'meccan' : 'medinan',
    };
  });
  if (records.length !== SURAH_COUNT) {
    throw new ContentError(
      `content/${SURAHS_PATH}: expected ${SURAH_COUNT} records, received ${records.length}`,
    );
  }
  return {
    surahs,
    introductions: records.map(({ introduction, sourceName }) => ({
      textGerman: introduction,
      sourceName,
    })),
    prose: records.map(({ introduction }, index) => ({
      location: formatRecordLocation(SURAHS_PATH, index),
      value: introduction,
    })),
  };
}
