import { getElementAt } from '../getElementAt';
import type { Root } from '../lexicon/types';
import type { Surah, Translation } from '../quran/types';
import { formatVerseKey } from '../quran/verseReference';
import { hasArabicLetters } from './arabic/arabicKeys';
import { type ArabicIndex, searchArabic } from './arabic/searchArabic';
import { searchKeywords } from './keyword/searchKeywords';
import type { KeywordIndex } from './keyword/types';
import { cleanQuery, getQueryLengthError } from './query';
import { findPassages, type PassageMatch } from './reference/findPassages';
import { describeRangeError, listPassageResults } from './reference/resolvePassages';
import type { NameIndex } from './reference/types';
import { searchRoots } from './root/searchRoots';
import { searchTransliteration } from './transliteration/searchTransliteration';
import type { TransliterationIndex } from './transliteration/types';
import {
  type ListedResult,
  MAX_RESULT_COUNT,
  type SearchOutcome,
  type SearchResult,
  type TextMatch,
} from './types';
import { getVerseReference } from './verseIndex';

/** Each loader is called only when a query needs its data. */
interface SearchData {
  loadSurahs(): Surah[];
  loadRoots(): Root[];
  loadNameIndex(): NameIndex;
  loadKeywordIndex(): KeywordIndex;
  loadTransliterationIndex(): TransliterationIndex;
  loadArabicIndex(): ArabicIndex;
}

/** Unique among the results of one outcome. */
export function getResultKey(result: ListedResult): string {
  return result.matchType === 'root' ? result.root.letters : formatVerseKey(result.reference);
}

function createOutcome(results: SearchResult[]): SearchOutcome {
  const keys = results.map(getResultKey);
  const distinctResults = results.filter(
    (result, index) => keys.indexOf(getResultKey(result)) === index,
  );
  return { status: 'complete', results: distinctResults.slice(0, MAX_RESULT_COUNT) };
}

function searchTexts(query: string, translation: Translation, data: SearchData): TextMatch[] {
  if (hasArabicLetters(query)) return searchArabic(query, data.loadArabicIndex());

  const matches = searchKeywords(query, translation, data.loadKeywordIndex());
  const isGerman = matches.length === MAX_RESULT_COUNT || matches.some(match => match.isWholeWord);
  if (isGerman) return matches;
  return [...matches, ...searchTransliteration(query, data.loadTransliterationIndex())];
}

/** "noch" only sounds like Nuh, and "Thron" only starts like Thronvers. */
function isAccidentalName(confidence: PassageMatch['confidence'], matches: TextMatch[]): boolean {
  const wholeWordMatch = matches.find(match => match.isWholeWord);
  if (!wholeWordMatch || confidence === 'high') return false;
  return confidence === 'low' || wholeWordMatch.matchType !== 'transliteration';
}

export function runSearch(
  input: string,
  translation: Translation,
  data: SearchData,
): SearchOutcome {
  const query = cleanQuery(input);
  const lengthError = getQueryLengthError(query);
  if (lengthError) return { status: lengthError };

  const roots = searchRoots(query, data.loadRoots);
  if (roots.length > 0) return createOutcome(roots.map(root => ({ matchType: 'root', root })));

  const surahs = data.loadSurahs();
  const { passages, confidence } = findPassages(query, data.loadNameIndex);
  const referenceResults = passages.flatMap(passage =>
    listPassageResults(passage, translation, surahs),
  );
  if (confidence === 'certain') {
    if (referenceResults.length > 0) return createOutcome(referenceResults);
    return describeRangeError(getElementAt(passages, 0), surahs);
  }

  const matches = searchTexts(query, translation, data);
  const textResults = matches.map(({ matchType, verseIndex, source, wordIndexes }) => ({
    matchType,
    reference: getVerseReference(verseIndex, surahs),
    source,
    wordIndexes,
  }));
  if (isAccidentalName(confidence, matches)) return createOutcome(textResults);
  return createOutcome([...referenceResults, ...textResults]);
}
