import { applyRules, type ReplacementRule } from '../replacementRules';
import { createPhoneticKey } from './phoneticKey';

// Each list rewrites the letters that stand for another sound in one family of spellings.
const GERMAN_AND_BOSNIAN_RULES: ReplacementRule[] = [
  [/j/g, 'y'],
  [/dz/g, 'j'],
  [/ee/g, 'a'],
];
const TURKISH_AND_URDU_RULES: ReplacementRule[] = [[/z/g, 'd']];
const EGYPTIAN_CHAT_RULES: ReplacementRule[] = [[/(?<=[a-z\d])e+/g, 'i']];
const MAGHREBI_CHAT_RULES: ReplacementRule[] = [
  [/(?<!s)ch/g, 'sh'],
  [/9/g, 's'],
  [/dh/g, 'd'],
  [/th/g, 'z'],
];

const NON_CHAT_LETTERS = /[vüöışğšž]/;
/** The feminine ending, which the verses write as t: "jannah" for "jannat". */
const FINAL_H = /(?<!ll)([ae])h\b/g;

/** Returns one phonetic key per distinct way to read `query`, the likeliest first. */
export function listQueryKeys(query: string): string[] {
  const text = query.toLowerCase();
  const families = [GERMAN_AND_BOSNIAN_RULES, TURKISH_AND_URDU_RULES];
  if (!NON_CHAT_LETTERS.test(text)) families.push(EGYPTIAN_CHAT_RULES, MAGHREBI_CHAT_RULES);

  const readings = [text.replace(FINAL_H, '$1t'), text].flatMap(spelling => [
    spelling,
    ...families.map(rules => applyRules(spelling, rules)),
  ]);
  return [...new Set([...new Set(readings)].map(createPhoneticKey))];
}
