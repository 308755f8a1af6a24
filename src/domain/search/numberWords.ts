import { foldText } from '../text/foldText';
import { applyRules, type ReplacementRule } from './replacementRules';

// All words are folded.
const UNITS = ['', 'ein', 'zwei', 'drei', 'vier', 'funf', 'sechs', 'sieben', 'acht', 'neun'];
// prettier-ignore
const TEENS = [
  'zehn', 'elf', 'zwolf', 'dreizehn', 'vierzehn',
  'funfzehn', 'sechzehn', 'siebzehn', 'achtzehn', 'neunzehn',
];
// prettier-ignore
const TENS = ['zwanzig', 'dreissig', 'vierzig', 'funfzig', 'sechzig', 'siebzig', 'achtzig', 'neunzig'];
const BELOW_HUNDRED = [
  ...UNITS.map(unit => (unit === 'ein' ? 'eins' : unit)),
  ...TEENS,
  ...TENS.flatMap(tens => UNITS.map(unit => (unit === '' ? tens : `${unit}und${tens}`))),
];
/** Indexed by value. It reaches 399, beyond the 286 verses of the longest surah. */
const CARDINALS = ['', 'hundert', 'zweihundert', 'dreihundert'].flatMap(hundreds =>
  BELOW_HUNDRED.map(remainder => hundreds + remainder),
);

const ORDINAL_ENDING = /te[mnrs]?$/;
const ORDINAL_STEM_RULES: ReplacementRule[] = [
  [/ers$/, 'eins'],
  [/drit$/, 'drei'],
  [/sieb$/, 'sieben'],
  [/ach$/, 'acht'],
  [/(ig|hundert)s$/, '$1'],
];

/** Returns the folded German word for 1 to 399 and for 1,000, and null for any other value. */
export function spellNumber(value: number): string | null {
  return value === 1000 ? 'tausend' : CARDINALS[value] || null;
}

/** Reads "fünf" and "einhundertundzwölf". */
export function parseCardinal(word: string): number | null {
  const value = CARDINALS.indexOf(foldText(word).replace(/(^ein)?hundert(und)?/, 'hundert'));
  return value > 0 ? value : null;
}

/** Reads "erste" and "zwanzigsten". */
export function parseOrdinal(word: string): number | null {
  if (!ORDINAL_ENDING.test(word)) return null;
  return parseCardinal(applyRules(word.replace(ORDINAL_ENDING, ''), ORDINAL_STEM_RULES));
}
