import { getElementAt } from '@/domain/getElementAt';
import type { Translation } from '@/domain/quran/types';
import { formatVerseKey } from '@/domain/quran/verseReference';

import { type QuranEncRow, readTanzilTranslation } from '../sources/germanText';
import {
  correctTranslations,
  readTranslationCorrections,
  type TranslationsByVerseKey,
} from './correctTranslations';
import { convertQuotationMarks, restoreQuotationMarks } from './quotationMarks';

/** The package lacks this verse's second sentence. Khoury's is the same, word for word. */
const TRUNCATED_VERSE_KEY = '26:63';

function readMissingSentence(verseIndex: number): string {
  const khouryText = getElementAt(readTanzilTranslation('khoury'), verseIndex);
  return khouryText.slice(khouryText.indexOf('»') + 1);
}

/** Returns both corrected translations of every verse, in mushaf order. */
export function compileTranslations(rows: QuranEncRow[]): Record<Translation, string>[] {
  const quotedBubenheim = readTanzilTranslation('bubenheim');
  const abuRida = readTanzilTranslation('aburida');
  const translations: TranslationsByVerseKey = new Map();

  rows.forEach((row, index) => {
    const verseKey = formatVerseKey({ surah: row.sura, ayah: row.ayaNumber });
    const bubenheim = restoreQuotationMarks(
      row.translation.germanBubenheim,
      getElementAt(quotedBubenheim, index),
    );
    const missingSentence = verseKey === TRUNCATED_VERSE_KEY ? readMissingSentence(index) : '';
    translations.set(verseKey, {
      bubenheim: bubenheim.trim() + missingSentence,
      abuRida: convertQuotationMarks(getElementAt(abuRida, index)).trim(),
    });
  });

  return [...correctTranslations(translations, readTranslationCorrections()).values()];
}
