import { applyRules, type ReplacementRule } from '../replacementRules';

/** A key has one letter per sound: c for sh, x for kh, g for gh and z for dh. */
const SPELLING_RULES: ReplacementRule[] = [
  [/\p{M}/gu, ''],
  // The article is assimilated before a sun letter: "al-rahman" sounds as "arrahman".
  [/(^|[ -])([wvf]?[ae]|[bl]i)l[ -]?(?=[tdrzsn])(?!dsch|dj)/g, '$1$2'],
  [/d?dsch|d?dj/g, 'j'],
  [/sch/g, 'sh'],
  [/kh|ch|5|7'/g, 'x'],
  [/ck|[q89]/g, 'k'],
  [/c/g, 'j'],
  [/sh/g, 'c'],
  [/gh|3'/g, 'g'],
  [/th/g, 's'],
  [/dh/g, 'z'],
  [/6/g, 't'],
  [/7/g, 'h'],
  [/ee|[yı]/g, 'i'],
  [/e/g, 'a'],
  [/[owv]/g, 'u'],
  // Spaces, hyphens, and hamza and ayn as apostrophes or as the digits 2 and 3.
  [/[^a-z]/g, ''],
];

/** Turkish, Bosnian and academic letters whose diacritic changes the sound. */
const DIACRITIC_RULES: ReplacementRule[] = [
  [/[şšș]/g, 'sh'],
  [/dž|[ǧđžç]/g, 'dj'],
  [/[ḫẖ]/g, 'kh'],
  [/ṯ/g, 'th'],
  [/ḏ/g, 'dh'],
  [/ß/g, 's'],
];

const ASSIMILATION_RULES: ReplacementRule[] = [
  [/n+(?=[lmr])/g, ''],
  [/nb/g, 'mb'],
  [/(.)\1+/g, '$1'],
];

/** Assimilates n as recitation does ("mir rabbihim") and collapses doubled letters. */
export function assimilateSounds(key: string): string {
  return applyRules(key, ASSIMILATION_RULES);
}

/** Reduces Arabic in Latin letters to its sounds: "Qul huwa" and "kul hüve" to "kulhua". */
export function createPhoneticKey(text: string): string {
  const decomposedText = applyRules(text.toLowerCase(), DIACRITIC_RULES).normalize('NFD');
  return assimilateSounds(applyRules(decomposedText, SPELLING_RULES));
}

/** Also merges the sounds that only some spellings tell apart: z with s, and kh with h. */
export function coarsenPhoneticKey(key: string): string {
  return assimilateSounds(key.replaceAll('z', 's').replaceAll('x', 'h'));
}
