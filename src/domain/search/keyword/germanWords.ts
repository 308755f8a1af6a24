import { foldText } from '../../text/foldText';

const LATIN_LETTERS = '[\\dA-Za-zÀ-ÖØ-öø-ɏḀ-ỿ]+';

/** An apostrophe belongs to a name (’Isa, Fir’aun). A hyphen separates words. */
export const GERMAN_WORD = new RegExp(`’?${LATIN_LETTERS}(?:['‘’\`´ʿʾ]${LATIN_LETTERS})*`, 'g');

/** Returns one folded word per match of GERMAN_WORD, which keeps highlights aligned. */
export function listFoldedWords(text: string): string[] {
  return (text.match(GERMAN_WORD) ?? []).map(foldText);
}

/** Every word has a space on both sides, so `includes` can test for word boundaries. */
export function joinPaddedWords(words: readonly string[]): string {
  return ` ${words.join(' ')} `;
}
