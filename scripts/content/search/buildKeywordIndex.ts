import type { Verse } from '@/domain/quran/types';
import { joinPaddedWords, listFoldedWords } from '@/domain/search/keyword/germanWords';
import type { KeywordIndex } from '@/domain/search/keyword/types';
import type { Corpus } from '@/domain/search/types';
import { foldText } from '@/domain/text/foldText';

import { formatRecordLocation } from '../assertions';
import { ContentError } from '../readContentFile';
import { buildWordFamilies } from './buildWordFamilies';
import { classifyWords } from './classifyWords';
import { FAMILIAR_NAMES_PATH, readWordGroups } from './readWordGroups';

function readFoldedGroups(relativePath: string): string[][] {
  return readWordGroups(relativePath).map(words => words.map(foldText));
}

function readNameGroups(vocabulary: Set<string>): string[][] {
  const groups = readFoldedGroups(FAMILIAR_NAMES_PATH);
  groups.forEach((names, recordIndex) => {
    if (names.some(name => vocabulary.has(name))) return;
    const location = formatRecordLocation(FAMILIAR_NAMES_PATH, recordIndex);
    throw new ContentError(`${location}: none of ${names.join(', ')} occurs in a translation`);
  });
  return groups;
}

function joinVerses(wordsByVerse: string[][]): Corpus {
  let text = '';
  const verseOffsets = [0];
  for (const words of wordsByVerse) {
    text += joinPaddedWords(words);
    verseOffsets.push(text.length);
  }
  return { text, verseOffsets };
}

export function buildKeywordIndex(verses: Verse[]): KeywordIndex {
  const bubenheim = verses.map(verse => listFoldedWords(verse.textGerman));
  const abuRida = verses.map(verse => listFoldedWords(verse.textGermanAbuRida));
  const vocabulary = new Set([...bubenheim, ...abuRida].flat());
  const wordClasses = {
    ...classifyWords(verses.flatMap(verse => [verse.textGerman, verse.textGermanAbuRida])),
    irregularVerbs: readFoldedGroups('search/irregular-verbs.yaml'),
  };
  return {
    corpora: { bubenheim: joinVerses(bubenheim), abuRida: joinVerses(abuRida) },
    vocabulary: joinPaddedWords([...vocabulary]),
    wordFamilies: buildWordFamilies(vocabulary, wordClasses),
    nameGroups: readNameGroups(vocabulary),
  };
}
