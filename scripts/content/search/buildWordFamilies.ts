import { GERMAN_WORD, listFoldedWords } from '@/domain/search/keyword/germanWords';
import type { WordFamily } from '@/domain/search/keyword/types';
import { listIntegers } from '@/domain/search/listIntegers';
import { foldText } from '@/domain/text/foldText';

import { type Lexicon, listBaseForms } from './listBaseForms';

const MIN_MODIFIER_LENGTH = 3;
const MIN_HEAD_LENGTH = 3;
const SENTENCE_BOUNDARY = /[.:!?„‚]/;

function isCapitalized(word: string): boolean {
  return word !== word.toLowerCase();
}

/** A noun is a word that is capitalised inside a sentence. */
function buildLexicon(texts: string[], irregularVerbs: string[][]): Lexicon {
  const sentences = texts.flatMap(text => text.split(SENTENCE_BOUNDARY));
  const words = [
    ...new Set(sentences.flatMap(sentence => sentence.match(GERMAN_WORD)?.slice(1) ?? [])),
  ];
  return {
    nouns: new Set(words.filter(isCapitalized).map(foldText)),
    lowercaseWords: new Set(words.filter(word => !isCapitalized(word)).map(foldText)),
    irregularVerbs,
  };
}

/** "hollenfeur" yields "feur". "beweisen" does not yield "eisen", because "bew" is no noun. */
function listCompoundHeads(word: string, { nouns }: Lexicon): string[] {
  return listIntegers(MIN_MODIFIER_LENGTH, word.length - MIN_HEAD_LENGTH)
    .filter(offset => {
      const modifier = word.slice(0, offset);
      const nounForms = [modifier, modifier.replace(/e?[ns]$/, ''), `${modifier}e`];
      return (
        modifier === 'all' ||
        (nouns.has(word) &&
          nouns.has(word.slice(offset)) &&
          nounForms.some(form => nouns.has(form)))
      );
    })
    .map(offset => word.slice(offset));
}

/** Groups the words of `texts` by base form. A word without relatives gets no family. */
export function buildWordFamilies(texts: string[], irregularVerbs: string[][]): WordFamily[] {
  const lexicon = buildLexicon(texts, irregularVerbs);
  const words = new Set(texts.flatMap(listFoldedWords));
  const familyByBaseForm = new Map<string, WordFamily>();
  function listFamilies(word: string): WordFamily[] {
    return listBaseForms(word, lexicon).map(baseForm => {
      const family = familyByBaseForm.get(baseForm) ?? { forms: [], compounds: [] };
      familyByBaseForm.set(baseForm, family);
      return family;
    });
  }

  for (const word of words) {
    const heads = listCompoundHeads(word, lexicon).filter(head => words.has(head));
    for (const family of listFamilies(word)) family.forms.push(word);
    for (const family of heads.flatMap(listFamilies)) family.compounds.push(word);
  }
  return [...familyByBaseForm.values()].filter(
    ({ forms, compounds }) => forms.length + compounds.length > 1,
  );
}
