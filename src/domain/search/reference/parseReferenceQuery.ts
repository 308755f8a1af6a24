import { normalizeDigits } from '../../text/parseInteger';
import { type Token, tokenizeReference } from './tokenizeReference';

/** What remains of "der 5. Vers der 2. Sure" or "S. 2, V. 5", neither of which has a name. */
const NON_NAME = /^( ?(de[mnr]|die|the))+$|^s$/;
/** Excludes "40 Tage" and the chat spelling "fat7". */
const NAME_BEFORE_NUMBER = /^\D+[ ,،.:;/(-]\d/;
/** Identifies a verse whatever words surround it. */
const VERSE_KEY = /\d:\d/;

export interface ReferenceQuery {
  /** The words that are not labels. They may name a surah. */
  name: string;
  /** The numbers other than `ayahTo`, with a surah's before a verse's. */
  numbers: number[];
  /** The last verse of a span, which is infinite after "ff.". */
  ayahTo: number | null;
  isNumberBeforeName: boolean;
  hasVerseLabel: boolean;
  /** True for "Vers 5" and "5. Vers", which lack a surah. */
  isVerseOnly: boolean;
  /** True with a label such as "Sure", or with a separate number after the name. */
  isExplicit: boolean;
}

/** In "2-255" the dash separates surah and verse, so a span needs a name or a third number. */
function parseNumbers(
  tokens: Token[],
  hasName: boolean,
): Pick<ReferenceQuery, 'numbers' | 'ayahTo'> {
  const canHaveSpan = hasName || tokens.filter(token => token.type === 'number').length > 2;
  const numbers: number[] = [];
  let ayahTo: number | null = null;
  let isInSpanEnd = false;

  for (const [index, { type, text }] of tokens.entries()) {
    const previousToken = tokens[index - 1];
    // The last number wins, because a span's end can repeat the surah: "2:68-2:70".
    if (type === 'number' && isInSpanEnd) ayahTo = Number(text);
    else if (type === 'number') numbers.push(Number(text));
    else if (type === 'span') isInSpanEnd = canHaveSpan && previousToken?.type === 'number';
    else if (type === 'nextVerse') ayahTo = (numbers.at(-1) ?? 0) + 1;
    else if (type === 'followingVerses') ayahTo = Infinity;
    else if (type !== 'verseLabel') isInSpanEnd = false;
  }
  return { numbers, ayahTo };
}

/** Keeps the result in place while "Sure 2 Ve" is on its way to "Sure 2 Vers 5". */
function dropIncompleteLabel(tokens: Token[]): Token[] {
  const isIncomplete =
    tokens.length > 1 && /^(ver?|su|sur|ay|aye)$/.test(tokens.at(-1)?.text ?? '');
  return isIncomplete ? tokens.slice(0, -1) : tokens;
}

export function parseReferenceQuery(query: string): ReferenceQuery {
  const tokens = dropIncompleteLabel(tokenizeReference(query));
  const types = tokens.map(token => token.type);
  const words = tokens.filter(token => token.type === 'word').map(token => token.text);
  const name = VERSE_KEY.test(query) ? '' : words.join(' ').replace(NON_NAME, '');
  const { numbers, ayahTo } = parseNumbers(tokens, name !== '');

  const hasSurahLabel = types.includes('surahLabel');
  const hasVerseLabel = types.includes('verseLabel');
  const isVerseFirst = hasVerseLabel && types.indexOf('verseLabel') < types.indexOf('surahLabel');
  return {
    name,
    numbers: isVerseFirst ? numbers.reverse() : numbers,
    ayahTo,
    isNumberBeforeName: types.indexOf('number') < types.indexOf('word'),
    hasVerseLabel,
    isVerseOnly: hasVerseLabel && !hasSurahLabel && numbers.length < 2,
    isExplicit:
      hasSurahLabel ||
      (hasVerseLabel && numbers.length > 0) ||
      NAME_BEFORE_NUMBER.test(normalizeDigits(query)),
  };
}
