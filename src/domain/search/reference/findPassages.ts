import { matchName, type NameMatch } from './matchName';
import { parseReferenceQuery, type ReferenceQuery } from './parseReferenceQuery';
import type { NameIndex, Passage } from './types';

export interface PassageMatch {
  passages: Passage[];
  /** `certain` if the query can only be a reference. A name alone may also be a keyword. */
  confidence: 'certain' | 'high' | 'medium' | 'low';
}

function getConfidence({ passages, similarity }: NameMatch): PassageMatch['confidence'] {
  if (similarity === 'spelling') return 'high';
  const surahCount = new Set(passages.map(passage => passage.surah)).size;
  return similarity === 'sound' || surahCount === 1 ? 'medium' : 'low';
}

/** A list of verses ("2:1,2,3") counts as the span from its first to its last. */
function createPassage(surah: number, ayahs: number[], ayahTo: number | null): Passage {
  return { surah, ayahFrom: ayahs[0], ayahTo: ayahTo ?? ayahs.at(-1) };
}

/** The surah's number can accompany its name: "Bakara 2/255", "Sure 36 Yasin". */
function createNamedPassage(surah: number, query: ReferenceQuery): Passage {
  const { numbers, ayahTo, isNumberBeforeName, hasVerseLabel } = query;
  const hasSurahNumber =
    numbers[0] === surah && (numbers.length > 1 || (isNumberBeforeName && !hasVerseLabel));
  return createPassage(surah, hasSurahNumber ? numbers.slice(1) : numbers, ayahTo);
}

/** Returns what `queryText` refers to, without checking that it exists. */
export function findPassages(queryText: string, loadNameIndex: () => NameIndex): PassageMatch {
  const query = parseReferenceQuery(queryText);
  if (query.name === '') {
    const [surah, ...ayahs] = query.numbers;
    if (surah === undefined || query.isVerseOnly) return { passages: [], confidence: 'low' };
    return { passages: [createPassage(surah, ayahs, query.ayahTo)], confidence: 'certain' };
  }

  const index = loadNameIndex();
  const verseMatch = matchName(queryText, index.verses, false);
  if (verseMatch.similarity !== 'partial') {
    return { passages: verseMatch.passages, confidence: 'certain' };
  }

  const surahMatch = matchName(query.name, index.surahs, query.isExplicit);
  const passages = surahMatch.passages.map(({ surah }) => createNamedPassage(surah, query));
  const confidence = getConfidence(surahMatch);
  const isCertain = query.isExplicit || (confidence === 'high' && query.numbers.length > 0);
  if (passages.length > 0 && isCertain) return { passages, confidence: 'certain' };
  if (confidence === 'low') passages.push(...verseMatch.passages);
  return { passages, confidence };
}
