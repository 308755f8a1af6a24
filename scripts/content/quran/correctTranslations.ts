import { z } from 'zod';

import { type Translation, TRANSLATIONS } from '@/domain/quran/types';

import { formatRecordLocation } from '../assertions';
import { ContentError, readContentList } from '../readContentFile';

const CORRECTIONS_PATH = 'translation-corrections.yaml';

const correctionSchema = z.strictObject({
  translation: z.enum(TRANSLATIONS),
  verse: z.string(),
  from: z.string().min(1),
  to: z.string(),
});

type Correction = z.infer<typeof correctionSchema>;
export type TranslationsByVerseKey = Map<string, Record<Translation, string>>;

export function readTranslationCorrections(): Correction[] {
  return readContentList(CORRECTIONS_PATH, correctionSchema);
}

export function correctTranslations(
  translations: TranslationsByVerseKey,
  corrections: Correction[],
): TranslationsByVerseKey {
  const corrected = new Map(translations);
  corrections.forEach(({ translation, verse, from, to }, index) => {
    const texts = corrected.get(verse);
    const parts = texts?.[translation].split(from) ?? [''];
    if (!texts || parts.length !== 2) {
      throw new ContentError(
        `${formatRecordLocation(CORRECTIONS_PATH, index)}, field from: "${from}" occurs ` +
          `${parts.length - 1} times in ${translation} ${verse}, expected once`,
      );
    }
    corrected.set(verse, { ...texts, [translation]: parts.join(to) });
  });
  return corrected;
}
