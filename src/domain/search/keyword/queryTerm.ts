import type { KeywordIndex, WordFamily } from './types';

export const SCORES = { wholeWord: 4, inflectedForm: 3, prefix: 2, compound: 1 };

/** A shorter word is a prefix of too many unrelated ones, unless it is still being typed. */
const MIN_PREFIX_LENGTH = 4;
const FRAGMENT_LENGTH = 5;
const INFLECTIONAL_ENDINGS = ['', 'e', 'n', 's', 't', 'en', 'er', 'es', 'em', 'st', 'te', 'ten'];
const BASE_FORM_ENDINGS = ['', 'e', 'en', 't'];

interface Pattern {
  /** A substring of a verse text. A space in it stands for a word boundary. */
  text: string;
  score: number;
}

export interface QueryTerm {
  /** The ways in which one query word occurs in the translations, the highest score first. */
  patterns: Pattern[];
  /** Every pattern contains one of these, so testing them rules out most verses cheaply. */
  fragments: string[];
}

/** Also finds the family of a form that the translations lack, by way of its base form. */
function findWordFamily(word: string, index: KeywordIndex): WordFamily {
  const stems = INFLECTIONAL_ENDINGS.filter(ending => word.endsWith(ending))
    .map(ending => word.slice(0, word.length - ending.length))
    .filter(stem => stem.length >= MIN_PREFIX_LENGTH && index.vocabulary.includes(stem));
  const baseForms = stems.flatMap(stem => BASE_FORM_ENDINGS.map(ending => stem + ending));
  const form = [...new Set([word, ...baseForms])].find(candidate =>
    index.vocabulary.includes(` ${candidate} `),
  );
  if (!form) return { forms: [], compounds: [] };

  // A form such as "glauben" belongs to a noun and to a verb.
  const families = index.wordFamilies.filter(family => family.forms.includes(form));
  return {
    forms: [...new Set([form, ...families.flatMap(family => family.forms)])],
    compounds: families.flatMap(family => family.compounds),
  };
}

function listNames(index: KeywordIndex, isMatch: (name: string) => boolean): string[] {
  const names = index.nameGroups.filter(group => group.some(isMatch)).flat();
  return names.flatMap(name => [name, `${name}s`]);
}

function createWordPatterns(words: string[], score: number): Pattern[] {
  return words.map(word => ({ text: ` ${word} `, score }));
}

/** Compounds need no fragment of their own, because each contains one of the other patterns. */
function listFragments(patterns: Pattern[]): string[] {
  const wordStarts = patterns
    .filter(pattern => pattern.score > SCORES.compound)
    .map(pattern => pattern.text.trim().slice(0, FRAGMENT_LENGTH));
  return [...new Set(wordStarts)].filter(
    fragment => !wordStarts.some(other => other !== fragment && fragment.includes(other)),
  );
}

export function createQueryTerm(word: string, isLastWord: boolean, index: KeywordIndex): QueryTerm {
  const { forms, compounds } = findWordFamily(word, index);
  const isLongWord = word.length >= MIN_PREFIX_LENGTH;
  const names = listNames(index, name => word === name || word === `${name}s`);
  const completedNames =
    isLastWord && isLongWord ? listNames(index, name => name.startsWith(word)) : [];

  const patterns = [
    ...createWordPatterns([word, ...names], SCORES.wholeWord),
    ...createWordPatterns(forms, SCORES.inflectedForm),
    ...(isLastWord || isLongWord ? [{ text: ` ${word}`, score: SCORES.prefix }] : []),
    ...createWordPatterns(completedNames, SCORES.prefix),
    ...createWordPatterns(compounds, SCORES.compound),
  ].filter(pattern => index.vocabulary.includes(pattern.text));
  return { patterns, fragments: listFragments(patterns) };
}

/** Returns 0 if `paddedText` lacks the term. */
export function scoreTerm(term: QueryTerm, paddedText: string): number {
  if (!term.fragments.some(fragment => paddedText.includes(fragment))) return 0;
  return term.patterns.find(pattern => paddedText.includes(pattern.text))?.score ?? 0;
}
