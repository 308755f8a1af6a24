import type { WordFamily } from '@/domain/search/keyword/types';
import { listIntegers } from '@/domain/search/listIntegers';

import { listBaseForms, type WordClasses } from './listBaseForms';

const MIN_MODIFIER_LENGTH = 3;
const MIN_HEAD_LENGTH = 3;
const PRESENT_PARTICIPLE = /ende[nrs]?$/;

/** "hollenfeur" yields "feur". "beweisen" does not yield "eisen", because "bew" is no noun. */
function listCompoundHeads(word: string, { nouns }: WordClasses): string[] {
  // The divine attributes: allwissend, allbarmherzig.
  if (/^all.{5}/.test(word)) return [word.slice('all'.length)];
  if (!nouns.has(word) || PRESENT_PARTICIPLE.test(word)) return [];

  return listIntegers(MIN_MODIFIER_LENGTH, word.length - MIN_HEAD_LENGTH)
    .filter(offset => {
      const modifier = word.slice(0, offset);
      const modifierForms = [modifier, modifier.replace(/[ns]$/, ''), `${modifier}e`];
      return modifierForms.some(form => nouns.has(form));
    })
    .map(offset => word.slice(offset))
    .filter(head => nouns.has(head));
}

/** Groups `words` by base form. A word without relatives gets no family. */
export function buildWordFamilies(words: Set<string>, wordClasses: WordClasses): WordFamily[] {
  const familyByBaseForm = new Map<string, WordFamily>();
  function listFamilies(word: string): WordFamily[] {
    return listBaseForms(word, wordClasses).map(baseForm => {
      const family = familyByBaseForm.get(baseForm) ?? { forms: [], compounds: [] };
      familyByBaseForm.set(baseForm, family);
      return family;
    });
  }

  for (const word of words) {
    const heads = listCompoundHeads(word, wordClasses).filter(head => words.has(head));
    for (const family of listFamilies(word)) family.forms.push(word);
    for (const family of heads.flatMap(listFamilies)) family.compounds.push(word);
  }
  return [...familyByBaseForm.values()].filter(
    ({ forms, compounds }) => forms.length + compounds.length > 1,
  );
}
