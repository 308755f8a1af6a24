export const START_TOKEN = '^';
export const END_TOKEN = '$';

/** Encloses each folded word in spaces, which terms match as word boundaries. */
export function createTokens(words: string[]): string[] {
  return [START_TOKEN, ...words.map(word => ` ${word} `), END_TOKEN];
}

/** Omits the last word's closing boundary, so that it matches every word that it begins. */
export function createPrefixTokens(words: string[]): string[] {
  const lastWordTokenIndex = words.length;
  return createTokens(words).map((token, index) =>
    index === lastWordTokenIndex ? token.trimEnd() : token,
  );
}
