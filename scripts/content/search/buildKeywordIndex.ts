import { z } from 'zod';

import type { Verse } from '@/domain/quran/types';
import { joinPaddedWords, listFoldedWords } from '@/domain/search/keyword/germanWords';
import type { KeywordIndex } from '@/domain/search/keyword/types';
import { foldText } from '@/domain/text/foldText';

import { readContentList } from '../readContentFile';
import { textSchema } from '../schemas';
import { buildWordFamilies } from './buildWordFamilies';

const wordGroupSchema = z.array(textSchema.regex(/^[^\s-]+$/).transform(foldText)).min(2);

export function buildKeywordIndex(verses: Verse[]): KeywordIndex {
  const bubenheim = verses.map(verse => verse.textGerman);
  const abuRida = verses.map(verse => verse.textGermanAbuRida);
  const texts = [...bubenheim, ...abuRida];
  const vocabulary = new Set(texts.flatMap(listFoldedWords));

  const nameGroupSchema = wordGroupSchema.refine(
    names => names.some(name => vocabulary.has(name)),
    'expected a name that occurs in a translation',
  );
  const foldVerse = (text: string): string => joinPaddedWords(listFoldedWords(text));
  return {
    verseTexts: { bubenheim: bubenheim.map(foldVerse), abuRida: abuRida.map(foldVerse) },
    vocabulary: joinPaddedWords([...vocabulary]),
    wordFamilies: buildWordFamilies(
      texts,
      readContentList('search/irregular-verbs.yaml', wordGroupSchema),
    ),
    nameGroups: readContentList('search/familiar-names.yaml', nameGroupSchema),
  };
}
