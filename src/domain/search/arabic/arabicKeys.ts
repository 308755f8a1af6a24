import { applyRules, type ReplacementRule } from '../replacementRules';

const FATHA = '\u064E';
const SUKUN = '\u0652';
const HAMZA_ABOVE = '\u0654';
const DAGGER_ALEF = '\u0670';
const SMALL_HIGH_YEH = '\u06E7';
const TATWEEL = '\u0640';

/** Uthmani spellings that standard orthography writes with other letters. */
const UTHMANI_RULES: ReplacementRule[] = [
  [new RegExp(TATWEEL, 'g'), ''],
  // A long a on waw or yeh: ṣalāt, tawrāt.
  [new RegExp(`و${DAGGER_ALEF}|ى${DAGGER_ALEF}(?=\\p{M}*\\p{L})`, 'gu'), 'ا'],
  [new RegExp(`ى${DAGGER_ALEF}`, 'g'), 'ى'],
  [new RegExp(DAGGER_ALEF, 'g'), 'ا'],
  [new RegExp(SMALL_HIGH_YEH, 'g'), 'ي'],
  // A hamza without a seat: yas’alu, shay’an.
  [new RegExp(`(?<!ي${SUKUN})${FATHA}${HAMZA_ABOVE}`, 'g'), 'ا'],
  [new RegExp(HAMZA_ABOVE, 'g'), 'ء'],
];

const LETTER_RULES: ReplacementRule[] = [
  [/[أإآٱ]/g, 'ا'],
  [/[ؤئ]/g, 'ء'],
  [/[ىیے]/g, 'ي'],
  [/[ةہھۃ]/g, 'ه'],
  [/ک/g, 'ك'],
  [/[^ء-ي ]/g, ''],
  [/ءا/g, 'ا'],
  [/ا+/g, 'ا'],
  // Standard orthography omits the alef of these words.
  [/(رحم)ا(?=ن)|(ذ)ا(?=لك)|(ه)ا(?=ذ|ءلا|كذا)|(ل)ا(?=كن)|(اول)ا(?=ءك)|(ال)ا(?=ه)/g, '$1$2$3$4$5$6'],
  [/ال(?=يل|اتي|اءي)/g, 'الل'],
  [/ /g, ''],
];

/** Reduces Uthmani, vowelled and typed Arabic to the letters of its keyboard spelling. */
export function createKeyboardKey(text: string): string {
  return applyRules(applyRules(text.normalize('NFKC'), UTHMANI_RULES), LETTER_RULES);
}

/** Also drops hamza and the long vowels, and reads a final teh as the feminine ending. */
export function createSkeletonKey(text: string): string {
  return createKeyboardKey(text.replace(/ت(?=\p{M}*( |$))/gu, 'ة')).replace(/[اءوي]/g, '');
}

export function hasArabicLetters(text: string): boolean {
  return /[ء-ي]/.test(text.normalize('NFKC'));
}
