import { z } from 'zod';

import type { Verse } from '@/domain/quran/types';
import { listSoundKeys, listSpellingKeys } from '@/domain/search/reference/nameKeys';
import { parseReferenceQuery } from '@/domain/search/reference/parseReferenceQuery';
import type { KeyTable, NameIndex, NameTables, Passage } from '@/domain/search/reference/types';

import { formatRecordLocation } from '../assertions';
import { compileSurahs } from '../compileSurahs';
import { getReferencedVerse } from '../quran/getReferencedVerse';
import { readContentList } from '../readContentFile';
import { positiveIntegerSchema, surahNumberSchema, textSchema } from '../schemas';
import { FAMILIAR_NAMES_PATH, readWordGroups } from './readWordGroups';

const NAMED_VERSES_PATH = 'search/named-verses.yaml';
/** The phonetic rules do not apply to German and English names. */
const TRANSLATED_NAME = /^(der|die|das|the) /i;

const namedVerseSchema = z.strictObject({
  surah: surahNumberSchema,
  ayahFrom: positiveIntegerSchema,
  ayahTo: positiveIntegerSchema.optional(),
  names: z.array(textSchema).min(1),
});

interface NamedPassage {
  passage: Passage;
  names: string[];
}

/** A surah that is named after a figure also gets that figure's other names. */
function listNamedSurahs(): NamedPassage[] {
  const nameGroups = readWordGroups(FAMILIAR_NAMES_PATH);
  return compileSurahs().surahs.map(surah => {
    const { nameArabic, nameGerman, nameTransliterated, aliases } = surah;
    const familiarNames = nameGroups.find(group => group.includes(nameTransliterated)) ?? [];
    const names = [nameArabic, nameGerman, nameTransliterated, ...aliases, ...familiarNames];
    return {
      passage: { surah: surah.number },
      // The parser removes words such as "und" from a query, so a name has to lose them too.
      names: names.map(name => parseReferenceQuery(name).name),
    };
  });
}

function listNamedVerses(verses: Verse[]): NamedPassage[] {
  const records = readContentList(NAMED_VERSES_PATH, namedVerseSchema);
  return records.map(({ names, ...passage }, recordIndex) => {
    const lastVerse = { surah: passage.surah, ayah: passage.ayahTo ?? passage.ayahFrom };
    getReferencedVerse(verses, lastVerse, formatRecordLocation(NAMED_VERSES_PATH, recordIndex));
    return { passage, names };
  });
}

function buildKeyTable(
  namedPassages: NamedPassage[],
  listKeys: (name: string) => string[],
): KeyTable {
  const table: KeyTable = {};
  for (const { passage, names } of namedPassages) {
    for (const key of new Set(names.flatMap(listKeys))) {
      (table[key.charAt(0)] ??= []).push({ key, passage });
    }
  }
  return table;
}

function buildNameTables(namedPassages: NamedPassage[]): NameTables {
  return {
    spellings: buildKeyTable(namedPassages, listSpellingKeys),
    sounds: buildKeyTable(namedPassages, name =>
      TRANSLATED_NAME.test(name) ? [] : listSoundKeys(name),
    ),
  };
}

export function buildNameIndex(verses: Verse[]): NameIndex {
  return {
    surahs: buildNameTables(listNamedSurahs()),
    verses: buildNameTables(listNamedVerses(verses)),
  };
}
