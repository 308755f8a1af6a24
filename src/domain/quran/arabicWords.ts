import type { Verse, WordRangeReference } from './types';
import { formatVerseKey } from './verseReference';

export interface ArabicWord {
  /** Counted from 1. */
  position: number;
  text: string;
  /** A section sign before the word, with its no-break space, or ''. */
  leadingSign: string;
  /** Pause or prostration signs after the word, each with its no-break space, or ''. */
  trailingSign: string;
}

const NO_BREAK_SPACE = '\u00A0';
const WORD_WITH_SIGNS = /^(\u06DE\u00A0)?([^\u00A0]+)(.*)$/;

/** Positions at which two written words count as one: baʿda mā and il yāsīn. */
const COMPOUND_WORD_POSITIONS: Record<string, number> = {
  '2:181': 3,
  '8:6': 4,
  '13:37': 8,
  '37:130': 3,
};

/** Binds standalone pause and section signs to their word, so that none wraps onto its own line. */
export function bindSignsToWords(textArabic: string): string {
  return textArabic
    .replace(/ (?=[\u06D6-\u06DC\u06E9])/g, NO_BREAK_SPACE)
    .replace('\u06DE ', `\u06DE${NO_BREAK_SPACE}`);
}

export function splitArabicWords(
  verse: Pick<Verse, 'surah' | 'ayah' | 'textArabic'>,
): ArabicWord[] {
  const tokens = bindSignsToWords(verse.textArabic).split(' ');
  const compoundPosition = COMPOUND_WORD_POSITIONS[formatVerseKey(verse)];
  if (compoundPosition) {
    const index = compoundPosition - 1;
    tokens.splice(index, 2, tokens.slice(index, index + 2).join(' '));
  }
  return tokens.map((token, index) => {
    const [, leadingSign = '', text = '', trailingSign = ''] = WORD_WITH_SIGNS.exec(token) ?? [];
    return { position: index + 1, text, leadingSign, trailingSign };
  });
}

/** False for every word when the reference names no word range. */
export function isWordInRange(position: number, { wordFrom, wordTo }: WordRangeReference): boolean {
  if (wordFrom === undefined && wordTo === undefined) return false;
  return position >= (wordFrom ?? 1) && position <= (wordTo ?? Infinity);
}
