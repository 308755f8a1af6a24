import { parsePhrase } from './parsePhrase';

const VOCABULARY = { fillerWords: ['einfach'], groups: { want: ['will', 'möcht*'] } };

describe('parsePhrase', () => {
  it.each([
    ['Prüfung', [[[' prufung ']]]],
    ['angst*|*angst', [[[' angst', 'angst ']]]],
    ['<want>|mag', [[[' will ', ' mocht', ' mag ']]]],
    ['^ darf man', [[['^'], [' darf '], [' man ']]]],
    ['job + verloren', [[[' job ']], [[' verloren ']]]],
  ])('parses "%s"', (source, expected) => {
    expect(parsePhrase(source, VOCABULARY)).toEqual(expected);
  });

  it.each([
    ['<wish> sterben', 'group "wish" does not exist'],
    ['will einfach sterben', '"einfach" is in fillerWords and can never match'],
    ['burn-out', '"burn-out" is not one word with an optional * at either end'],
    ['angst|', '"" is not one word with an optional * at either end'],
    ['*', '"*" is not one word with an optional * at either end'],
  ])('rejects "%s"', (source, expectedMessage) => {
    expect(() => parsePhrase(source, VOCABULARY)).toThrow(expectedMessage);
  });
});
