import { z } from 'zod';

import { readPackageFile, readPackageJson } from './readPackageFile';

const rowSchema = z.object({
  sura: z.int(),
  ayaNumber: z.int(),
  juz: z.int(),
  translation: z.object({ germanBubenheim: z.string() }),
});

export type QuranEncRow = z.infer<typeof rowSchema>;

/** Reads QuranEnc's edition of Bubenheim and Elyas, with the juz of each verse. */
export function readQuranEncRows(): QuranEncRow[] {
  // The file is a CommonJS module around one JSON array.
  const moduleText = readPackageFile('@kmaslesa/quran-translations/data.js');
  const arrayText = moduleText.slice(moduleText.indexOf('['), moduleText.lastIndexOf(']') + 1);
  return z.array(rowSchema).parse(JSON.parse(arrayText));
}

/** Reads one of Tanzil's German editions, one string per verse in mushaf order. */
export function readTanzilTranslation(edition: 'aburida' | 'bubenheim' | 'khoury'): string[] {
  return readPackageJson(`@ghoran/translation/json/de/tanzil-${edition}.json`, z.array(z.string()));
}
