interface Trigram {
  letters: string;
  /** The offset of its first consonant in the key. */
  offset: number;
}

/** Vowels are skipped, because they vary the most between spellings. */
export function listConsonantTrigrams(key: string): Trigram[] {
  const consonants = [...key.matchAll(/[^aiu]/g)];
  const letters = consonants.map(match => match[0]).join('');
  return consonants
    .slice(0, -2)
    .map((match, index) => ({ letters: letters.slice(index, index + 3), offset: match.index }));
}
