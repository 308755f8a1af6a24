/** A repeated consonant counts once, because spellings omit the article in "ahli l-kitab". */
const CONSONANT = /([^aiu])(?![aiu]\1)/g;

interface Trigram {
  letters: string;
  /** The offset of its first consonant in the key. */
  offset: number;
}

export function listConsonantTrigrams(key: string): Trigram[] {
  const consonants = [...key.matchAll(CONSONANT)];
  const letters = consonants.map(match => match[0]).join('');
  return consonants
    .slice(0, -2)
    .map((match, index) => ({ letters: letters.slice(index, index + 3), offset: match.index }));
}
