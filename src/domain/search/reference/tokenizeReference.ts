import { normalizeDigits } from '../../text/parseInteger';
import { parseCardinal, parseOrdinal } from '../numberWords';

/** A digit before letters is a chat letter ("a3raf"), unless a label follows ("2v3", "23f"). */
const TOKEN = /(?:[\p{L}\p{M}]|[235679](?=[a-z])(?!v|ay|ff?\b|bis))+|\d+|[\p{Pd}−+&]/gu;
const APOSTROPHES_AND_VOWEL_SIGNS = /['‘’`´ʿʾ\u064B-\u0652]/g;

function createWordPattern(...alternatives: string[]): RegExp {
  return new RegExp(`^(${alternatives.join('|')})$`, 'u');
}

/** Tested before diacritics are folded, which keeps the name "Şura" apart from the label "Sura". */
const TOKEN_PATTERNS = [
  ['number', /^\d+$/],
  [
    'surahLabel',
    createWordPattern(
      's([uûū]|ou|oo)r([ae]h?|[ae]t([aeu]([lnrstdz]|sh)?)?|esi(nin)?)',
      'koransure|kap|kapitel|ch|chapter|(ال)?سور[ةه]',
    ),
  ],
  [
    'verseLabel',
    createWordPattern('vv?|vs|vers(e|es|et)?|[aâā]+[yj](a[ht]?|et(ler)?i?)|(ال)?[آاأ]ي([ةه]|ات)'),
  ],
  ['span', createWordPattern('[\\p{Pd}−+&]|bis|und|u|to|and|ve|[اإ]لى')],
  ['nextVerse', /^f$/],
  ['followingVerses', /^ff$/],
  [
    'filler',
    createWordPattern(
      'qs?|[kq][ou]r[aâā]n(s|vers|stelle)?|(heilig|edl)e[nr]?|holy|[iı]|kerim|şerife?',
      'aus|von|i[mn]|des|nr|nummer|no|vgl|siehe|of|from|(ال)?قر[آا]ن|الكريم|من|رقم',
    ),
  ],
] as const;

export interface Token {
  type: (typeof TOKEN_PATTERNS)[number][0] | 'word';
  text: string;
}

function isLabel({ type }: Token): boolean {
  return type === 'surahLabel' || type === 'verseLabel';
}

/** A cardinal counts after a label and an ordinal before one, which excludes "sieben Verse". */
function convertNumberWord(token: Token, index: number, tokens: Token[]): Token {
  const isAfterLabel = tokens.slice(0, index).some(isLabel);
  const isBeforeLabel = tokens.slice(index + 1, index + 2).some(isLabel);
  const cardinal = isAfterLabel ? parseCardinal(token.text) : null;
  const value = cardinal ?? (isBeforeLabel ? parseOrdinal(token.text) : null);
  return value === null ? token : { type: 'number', text: String(value) };
}

export function tokenizeReference(query: string): Token[] {
  const unmarkedQuery = query.replace(APOSTROPHES_AND_VOWEL_SIGNS, '').normalize('NFKC');
  // The lower case of the Turkish İ keeps a combining dot.
  const texts =
    normalizeDigits(unmarkedQuery).replaceAll('İ', 'i').toLowerCase().match(TOKEN) ?? [];
  const tokens: Token[] = texts.map(text => ({
    text,
    type: TOKEN_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'word',
  }));
  return tokens.map(convertNumberWord);
}
