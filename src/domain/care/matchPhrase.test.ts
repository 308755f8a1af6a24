import { matchesPhrase, matchesPhraseList } from './matchPhrase';
import { parsePhrase, parseSequence } from './parsePhrase';
import { createPrefixTokens, createTokens } from './tokens';

const VOCABULARY = { fillerWords: [], groups: {} };

describe('matchesPhrase', () => {
  it.each([
    ['angst', 'grosse angst', true],
    ['angst', 'flugangst', false],
    ['angst', 'ang', false],
    ['*angst', 'flugangst', true],
    ['angst*', 'angstlich', true],
    ['mich um', 'um mich', false],
    ['mich um', 'mich heute um', false],
    ['job + verloren', 'verloren habe ich den job', true],
    ['job + verloren', 'neuer job', false],
    ['^ darf', 'darf man', true],
    ['^ darf', 'man darf', false],
    ['mehr $', 'nicht mehr', true],
    ['mehr $', 'mehr beten', false],
  ])('"%s" against "%s" is %s', (source, query, expected) => {
    const tokens = createTokens(query.split(' '));

    expect(matchesPhrase(tokens, parsePhrase(source, VOCABULARY))).toBe(expected);
  });

  it.each([
    ['mehr le', true],
    ['me leben', false],
  ])('completes only the last word of "%s"', (query, expected) => {
    const tokens = createPrefixTokens(query.split(' '));

    expect(matchesPhrase(tokens, parsePhrase('mehr leben', VOCABULARY))).toBe(expected);
  });
});

describe('matchesPhraseList', () => {
  const phraseList = {
    phrases: [parsePhrase('haram', VOCABULARY)],
    exceptions: [parseSequence('al haram', VOCABULARY)],
  };

  it('ignores a word inside an exception', () => {
    expect(matchesPhraseList(createTokens(['al', 'haram']), phraseList)).toBe(false);
  });

  it('matches the same word outside the exception', () => {
    expect(matchesPhraseList(createTokens(['al', 'haram', 'foto', 'haram']), phraseList)).toBe(
      true,
    );
  });
});
