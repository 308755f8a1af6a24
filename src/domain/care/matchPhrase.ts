import type { Phrase, PhraseList, Sequence, Term } from './types';

/** Folded text has no punctuation, so no term matches this token. */
const MASK_TOKEN = '#';

/** The second condition applies only to a half-typed word, which lacks its closing boundary. */
export function matchesTerm(token: string, term: Term): boolean {
  return term.some(pattern => token.includes(pattern) || pattern.startsWith(token));
}

function matchesSequenceAt(tokens: string[], sequence: Sequence, startIndex: number): boolean {
  return sequence.every((term, offset) => {
    const token = tokens[startIndex + offset];
    return token !== undefined && matchesTerm(token, term);
  });
}

export function matchesPhrase(tokens: string[], phrase: Phrase): boolean {
  return phrase.every(sequence =>
    tokens.some((_, index) => matchesSequenceAt(tokens, sequence, index)),
  );
}

export function maskExceptions(tokens: string[], exceptions: Sequence[]): string[] {
  const maskedTokens = [...tokens];
  for (const exception of exceptions) {
    for (let index = 0; index < tokens.length; index += 1) {
      if (matchesSequenceAt(tokens, exception, index)) {
        maskedTokens.fill(MASK_TOKEN, index, index + exception.length);
      }
    }
  }
  return maskedTokens;
}

export function matchesPhraseList(tokens: string[], { phrases, exceptions }: PhraseList): boolean {
  const maskedTokens = maskExceptions(tokens, exceptions);
  return phrases.some(phrase => matchesPhrase(maskedTokens, phrase));
}
