// prettier-ignore
const LATIN_BY_CHARACTER: Record<string, string> = {
  ء: '’', أ: '’', إ: '’', ؤ: '’', ئ: '’', ا: 'ā', ب: 'b', ت: 't', ة: 't', ث: 'th', ج: 'j',
  ح: 'ḥ', خ: 'kh', د: 'd', ذ: 'dh', ر: 'r', ز: 'z', س: 's', ش: 'sh', ص: 'ṣ', ض: 'ḍ', ط: 'ṭ',
  ظ: 'ẓ', ع: '‘', غ: 'gh', ف: 'f', ق: 'q', ك: 'k', ل: 'l', م: 'm', ن: 'n', ه: 'h', و: 'w',
  ي: 'y', ى: 'y', آ: 'ā',
  '\u064E': 'a', '\u064F': 'u', '\u0650': 'i', '\u064B': 'an', '\u064C': 'un', '\u064D': 'in',
  // Superscript alif, small waw, both small yas, small nun and combining hamza.
  '\u0670': 'ā', '\u06E5': 'w', '\u06E6': 'y', '\u06E7': 'y', '\u06E8': 'n', '\u0654': '’',
};

type ReplacementRule = readonly [pattern: RegExp, replacement: string];

const ARABIC_RULES: readonly ReplacementRule[] = [
  // A letter under a small zero is silent.
  [/.\u06DF/g, ''],
  // A hamza on a tatweel is encoded after its vowel.
  [/\u0640([\u064B-\u0652]*)\u0654/g, 'ء$1'],
  // The vowel length of the pronoun -hu or -hi depends on the adjacent syllables.
  [/(ه[\u064F\u0650])[\u06E5\u06E6]\u0653?$/, '$1'],
  // An unvowelled waw or ya only carries the superscript alif.
  [/[وى]\u0670/g, '\u0670'],
  // The alif after the ending -an is silent.
  [/\u064B[\u06E2\u06ED]?[اى]/g, '\u064B'],
  // The remaining rules expect the shadda directly after its letter.
  [/([\u064B-\u0650])\u0651/g, '\u0651$1'],
  // A final unvowelled ya after a is an alif.
  [/\u064Eى$/, '\u064Eا'],
  // On the first letter or after an unvowelled consonant, a shadda only marks assimilation.
  [/(^.|[ب-غف-ه][ب-ي])\u0651/g, '$1'],
  [/(.)\u0651/g, '$1$1'],
];

const LONG_VOWEL_RULES: readonly ReplacementRule[] = [
  [/aā+/g, 'ā'],
  [/uw(?![aiuāw])/g, 'ū'],
  [/iy(?![aiuāūy])/g, 'ī'],
];

function applyRules(text: string, rules: readonly ReplacementRule[]): string {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/**
 * Converts an Uthmani word to the context-independent Latin form that the stemmer reads: the
 * connecting alif is omitted and the article is always `l`. The source transliteration is not
 * used because it omits hamza and some doubled consonants (`kadhabū` for `kadhdhabū`).
 */
export function romanizeWord(arabic: string): string {
  const characters = [...applyRules(arabic, ARABIC_RULES)];
  const latin = characters.map(character => LATIN_BY_CHARACTER[character] ?? '').join('');
  return applyRules(latin, LONG_VOWEL_RULES);
}
