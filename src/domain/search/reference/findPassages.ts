import { matchName } from './matchName';
import { parseReferenceQuery, type ReferenceQuery } from './parseReferenceQuery';
import type { NameIndex,Passage } from './types';

interface PassageMatch {
  passages: Passage[];
  /**
   * `certain`: the query can only be a reference. `likely`: it is a name that may also be a word
   * of the text. `possible`: it resembles a name.
   */
  confidence: 'certain' | 'likely' | 'possible';
}

const NO_MATCH: PassageMatch = { passages: [], confidence: 'possible' };

/** A list of verses ("2:1,2,3") counts as the span from its first to its last. */
function createPassage(surah: number, ayahs: number[], ayahTo: number | null): Passage {
  return { surah, ayahFrom: ayahs[0], ayahTo: ayahTo ?? ayahs.at(-1) };
}

/** The surah's number can accompany its name: "Al-Baqara 2:255", "Sure 36 Yasin". */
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
    if (surah === undefined || query.isVerseOnly) return NO_MATCH;
    return { passages: [createPassage(surah, ayahs, query.ayahTo)], confidence: 'certain' };
  }

  const index = loadNameIndex();
  const verseMatch = matchName(queryText, index.verses);
  if (verseMatch.isExact) return { passages: verseMatch.passages, confidence: 'certain' };

  const surahMatch = matchName(query.name, index.surahs);
  const passages = surahMatch.passages.map(({ surah }) => createNamedPassage(surah, query));
  if (passages.length > 0 && query.isExplicit) return { passages, confidence: 'certain' };
  if (surahMatch.isExact) return { passages, confidence: 'likely' };
  return { passages: [...passages, ...verseMatch.passages], confidence: 'possible' };
}
