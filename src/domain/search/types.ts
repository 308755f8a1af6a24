import type { Root } from '../lexicon/types';
import type { Translation, VerseReference } from '../quran/types';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;
export const MAX_RESULT_COUNT = 50;

export const MATCH_TYPES = ['reference', 'keyword', 'transliteration', 'arabic', 'root'] as const;
export type MatchType = (typeof MATCH_TYPES)[number];

/** One of the four texts of a verse. */
type TextSource = Translation | 'transliteration' | 'arabic';

export interface VerseResult {
  matchType: Exclude<MatchType, 'root'>;
  reference: VerseReference;
  /** True if the query names a surah without a verse. `reference` is then its first verse. */
  isWholeSurah?: boolean;
  /** The text that the snippet is taken from. */
  source: TextSource;
  /** The matched words of that text, in ascending order. */
  wordIndexes: number[];
}

interface RootResult {
  matchType: 'root';
  root: Root;
}

export type SearchResult = VerseResult | RootResult;

/** A verse that suits the query without containing it. */
export interface RelatedResult extends Omit<VerseResult, 'matchType'> {
  matchType: 'situation' | 'meaning';
}

export type ListedResult = SearchResult | RelatedResult;

export type SearchOutcome =
  | { status: 'complete'; results: SearchResult[] }
  | { status: 'tooShort' | 'tooLong' }
  | { status: 'surahOutOfRange'; validRange: [number, number] }
  | { status: 'verseOutOfRange'; surah: number; validRange: [number, number] };

export interface SnippetSegment {
  text: string;
  isHighlighted: boolean;
}

export interface Snippet {
  script: 'german' | 'transliteration' | 'arabic';
  /** Set if the text comes from the translation that the user has not selected. */
  otherTranslation: Translation | null;
  /** Concatenated, they form the excerpt, with its spaces and ellipses. */
  segments: SnippetSegment[];
}

/** All verses in one string, which is faster to load and to scan than 6,236 strings. */
export interface Corpus {
  text: string;
  /** The offset at which each verse starts, followed by the length of `text`. */
  verseOffsets: number[];
}

/** What the searchers over verse texts return. */
export interface TextMatch extends Pick<VerseResult, 'matchType' | 'source' | 'wordIndexes'> {
  verseIndex: number;
  /** False if the query matches only approximately or as part of a word. */
  isWholeWord: boolean;
}
