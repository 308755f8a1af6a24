import { normalizeDigits } from '../../text/parseInteger';

/** A digit before letters is a chat letter ("a3raf"), unless a verse label follows ("2v3"). */
const TOKEN = /(?:[\p{L}\p{M}'‘’`´]|[235679](?=[a-z])(?!v|ay|ff?\b|bis))+|\d+|[-–—+&]/gu;
const ARABIC_VOWEL_SIGNS = /[\u064B-\u0652]/g;

/** Tested before diacritics are folded, which keeps the name "Şura" apart from the label "Sura". */
const TOKEN_PATTERNS = [
  ['number', /^\d+$/],
  [
    'surahLabel',
    /^(s([uûū]|ou|oo)r(e|a|ah|eh|at|ate|atu|at[au]l|etu|etul|esi|esinin)|kapitel|chapter|(ال)?سور[ةه])$/,
  ],
  [
    'verseLabel',
    /^(v|vv|vers|verse|verses|verset|[aâā]+[yj](a|ah|at|et|eti|etler|etleri)|(ال)?[آاأ]ي([ةه]|ات))$/,
  ],
  ['bookLabel', /^(q|qs|[kq][ou]r['‘’`´ʾ]?[aā]ns?|(ال)?قر[آا]ن)$/],
  ['span', /^([-–—+&]|bis|und|to|and|ve|[اإ]لى)$/],
  ['nextVerse', /^f$/],
  ['followingVerses', /^ff$/],
  ['filler', /^(aus|von|in|nr|nummer|no|vgl|siehe|of|from|من|رقم)$/],
] as const;

export interface Token {
  type: (typeof TOKEN_PATTERNS)[number][0] | 'word';
  text: string;
}

export function tokenizeReference(query: string): Token[] {
  const texts =
    normalizeDigits(query).toLowerCase().replace(ARABIC_VOWEL_SIGNS, '').match(TOKEN) ?? [];
  return texts.map(text => ({
    text,
    type: TOKEN_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'word',
  }));
}
