import { applyRules, type ReplacementRule } from '../replacementRules';

const HAMZA_ABOVE = '\u0654';
const DAGGER_ALEF = '\u0670';
const SILENT_LETTER_MARK = '\u06DF';
const SMALL_HIGH_YEH = '\u06E7';
const SMALL_HIGH_NOON = '\u06E8';
const TATWEEL = '\u0640';

function createRule(pattern: string, replacement: string): ReplacementRule {
  return [new RegExp(pattern, 'gu'), replacement];
}

/** Uthmani spellings that standard orthography writes with other letters. */
const UTHMANI_RULES = [
  createRule(`${TATWEEL}|[اىي]${SILENT_LETTER_MARK}`, ''),
  createRule(SMALL_HIGH_YEH, 'ي'),
  createRule(SMALL_HIGH_NOON, 'ن'),
  createRule(HAMZA_ABOVE, 'ء'),
  // A long a on waw or yeh: ṣalāt, tawrāt. At the end of a word, the yeh stays: mūsā.
  createRule(`و${DAGGER_ALEF}|ى${DAGGER_ALEF}(?=\\p{M}*\\p{L})|(?<!ى)${DAGGER_ALEF}`, 'ا'),
];

/** Letters that keyboards and writers interchange, Persian and Urdu forms included. */
const LETTER_RULES = [
  createRule('[^\\p{L} ]', ''),
  // The silent alef of mi’a and after a final waw.
  createRule('(?<=م)ا(?=ئ[ةهت])', ''),
  createRule('(?<=و)ا(?= |$)', ''),
  // Hamza counts as alef on every seat.
  createRule('[ءأؤئ]ا?|[إآٱ]', 'ا'),
  createRule('[ىیے]', 'ي'),
  createRule('[ةہھۃ]', 'ه'),
  createRule('ک', 'ك'),
  createRule('[^ء-ي ]', ''),
];

/** Letters that one spelling of a word has and another lacks. */
const OPTIONAL_LETTER_RULES = [
  // The alef of raḥmān, dhālika, hādhā, hā’ulā’i, hākadhā, lākin, ulā’ika and ilāh.
  createRule('(?<=رحم)ا(?=ن)', ''),
  createRule('(?<=ذ)ا(?=لك)', ''),
  createRule('(?<=ه)ا(?=ذ|الا|كذا)', ''),
  createRule('(?<=ل)ا(?=كن)', ''),
  createRule('(?<=اول)ا(?=اك)', ''),
  createRule('(?<=الل?)ا(?=ه)', ''),
  // A second waw or yeh, and the second lam of al-layl.
  createRule('([وي])\\1', '$1'),
  createRule('(?<=ال)ل(?=يل|اتي|ااي|ذ)', ''),
];

/** Consonants that dialects merge, and the feminine ending written as teh. */
const SKELETON_RULES = [
  createRule('ت(?= |$)', 'ه'),
  createRule('ظ', 'ض'),
  createRule('ذ', 'ز'),
  createRule('[ثص]', 'س'),
  // A word such as aw keeps a placeholder. The particles wa and yā belong to the next word.
  createRule('(?<=^| )(?!(?:و|يا)(?: |$))[اوي]+(?= |$)', 'ء'),
  createRule('[اوي ]', ''),
];

function normalizeArabicText(text: string): string {
  const rules = [...UTHMANI_RULES, ...LETTER_RULES, ...OPTIONAL_LETTER_RULES];
  return applyRules(text.normalize('NFKC'), rules);
}

/** Reduces Uthmani, vowelled and typed Arabic to the letters of its keyboard spelling. */
export function createKeyboardKey(text: string): string {
  return normalizeArabicText(text).replaceAll(' ', '');
}

/** Also drops hamza and the long vowels, in which most misspellings differ. */
export function createSkeletonKey(text: string): string {
  return applyRules(normalizeArabicText(text), SKELETON_RULES);
}

export function hasArabicLetters(text: string): boolean {
  return /[ء-ي]/.test(text.normalize('NFKC'));
}
