import { applyRules, type ReplacementRule } from '../replacementRules';
import { createPhoneticKey } from './phoneticKey';

/** Rewrites the letters that stand for another sound in one family of spellings. */
const SPELLING_FAMILIES: Record<string, ReplacementRule[]> = {
  englishAndTurkish: [],
  germanAndBosnian: [
    [/j/g, 'y'],
    [/dz/g, 'j'],
    [/ee/g, 'a'],
  ],
  frenchAndChat: [
    [/s?ch/g, 'sh'],
    [/9/g, 's'],
    [/dh/g, 'd'],
    [/th/g, 'z'],
  ],
};

/** The feminine ending, which the verses write as t: "jannah" for "jannat". */
const FINAL_H = /(?<!ll)([ae])h\b/g;

/** Returns one phonetic key per distinct way to read `query`. */
export function listQueryKeys(query: string): string[] {
  const text = query.toLowerCase();
  const readings = [text, text.replace(FINAL_H, '$1t')].flatMap(spelling =>
    Object.values(SPELLING_FAMILIES).map(rules => applyRules(spelling, rules)),
  );
  return [...new Set([...new Set(readings)].map(createPhoneticKey))];
}
