import { foldText } from '../text/foldText';
import { END_TOKEN, START_TOKEN } from './tokens';
import type { Phrase, Sequence, Term } from './types';

export interface Vocabulary {
  /** Folded words that are removed from a query before matching. */
  fillerWords: string[];
  groups: Record<string, string[]>;
}

export class PhraseSyntaxError extends Error {}

function parseWord(source: string, { fillerWords }: Vocabulary): string {
  if (!/^\*?[\p{L}\p{N}']+\*?$/u.test(source)) {
    throw new PhraseSyntaxError(`"${source}" is not one word with an optional * at either end`);
  }
  const startBoundary = source.startsWith('*') ? '' : ' ';
  const endBoundary = source.endsWith('*') ? '' : ' ';
  const word = foldText(source);
  if (fillerWords.includes(word)) {
    throw new PhraseSyntaxError(`"${source}" is in fillerWords and can never match`);
  }
  return `${startBoundary}${word}${endBoundary}`;
}

/** Each alternative is a word, an anchor (`^`, `$`) or the name of a group (`<want>`). */
function parseTerm(alternatives: string[], vocabulary: Vocabulary): Term {
  return alternatives.flatMap(alternative => {
    if (alternative === START_TOKEN || alternative === END_TOKEN) return alternative;

    const groupName = /^<(.+)>$/.exec(alternative)?.[1];
    if (!groupName) return parseWord(alternative, vocabulary);

    const groupWords = vocabulary.groups[groupName];
    if (!groupWords) throw new PhraseSyntaxError(`group "${groupName}" does not exist`);
    return groupWords.map(word => parseWord(word, vocabulary));
  });
}

export function parseWordList(source: string, vocabulary: Vocabulary): Term {
  return parseTerm(source.split(' '), vocabulary);
}

export function parseSequence(source: string, vocabulary: Vocabulary): Sequence {
  return source.split(' ').map(term => parseTerm(term.split('|'), vocabulary));
}

export function parsePhrase(source: string, vocabulary: Vocabulary): Phrase {
  return source.split(' + ').map(sequence => parseSequence(sequence, vocabulary));
}
