import searchApproximately from 'approx-string-match';

import { maskExceptions, matchesPhrase, matchesPhraseList } from './matchPhrase';
import { createPrefixTokens, createTokens } from './tokens';
import type { CrisisRules } from './types';

/** Two edits would turn "Selbstvorwürfe" and "Selbstmotivation" into "Selbstmord". */
const MAX_EDIT_COUNT = 1;

export function isCrisisQuery(words: string[], rules: CrisisRules): boolean {
  const tokens = maskExceptions(createTokens(words), rules.exceptions);
  const query = tokens.map(token => token.trim()).join(' ');
  return (
    rules.fuzzyTexts.some(text => searchApproximately(query, text, MAX_EDIT_COUNT).length > 0) ||
    rules.phrases.some(phrase => matchesPhrase(tokens, phrase))
  );
}

/** Checks whether completing the last word can yield a crisis phrase or the opening of one. */
export function isCrisisPrefix(words: string[], rules: CrisisRules): boolean {
  const isLastWordComplete = rules.ordinaryWords.includes(words.at(-1) ?? '');
  const phrases = isLastWordComplete ? rules.openings : [...rules.phrases, ...rules.openings];
  return matchesPhraseList(createPrefixTokens(words), { phrases, exceptions: rules.exceptions });
}
