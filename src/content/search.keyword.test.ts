import { getResultKey } from '@/domain/search/runSearch';

import { getSnippet, searchQuran } from './search';

function listKeys(query) {
  const { results } = searchQuran(query, 'bubenheim');
  return results.filter(result => result.matchType === 'keyword').map(getResultKey);
}

function findSnippet(query, verseKey, translation = 'bubenheim') {
  const { results } = searchQuran(query, translation);
  return getSnippet(
    results.find(result => getResultKey(result) === verseKey),
    translation,
  );
}

function listHighlights(query, verseKey) {
  const { segments } = findSnippet(query, verseKey);
  return segments.filter(segment => segment.isHighlighted).map(segment => segment.text);
}

it('ranks the verse with the phrase first', () => {
  expect(listKeys('dass Allah sieht')[0]).toBe('96:14');
});

it('keeps the highlight aligned when ß is typed as ss', () => {
  expect(findSnippet('dass Allah sieht', '96:14').segments).toEqual([
    { text: 'Weiß er denn nicht, ', isHighlighted: false },
    { text: 'daß Allah sieht', isHighlighted: true },
    { text: '?', isHighlighted: false },
  ]);
});

it.each(['Glaeubigen', 'Glaubigen', 'GLÄUBIGEN', 'Gla\u0308ubigen'])(
  'gives "%s" the results of "Gläubigen"',
  query => {
    expect(searchQuran(query, 'bubenheim')).toEqual(searchQuran('Gläubigen', 'bubenheim'));
  },
);

it.each([
  ['a word with ue', 'Feuer', '2:17', ['Feuer']],
  ['words in another order', 'Glauben Zwang', '2:256', ['Zwang', 'Glauben']],
  ['the singular of a plural', 'Wölfe', '12:13', ['Wolf']],
  ['an irregular verb form', 'Allah vergab Sünden', '39:53', ['Allahs', 'Allah vergibt', 'Sünden']],
  ['the head of a compound', 'Fleisch', '2:173', ['Schweinefleisch']],
  ['a half-typed word', 'Halsschl', '50:16', ['Halsschlagader']],
  ['a number in digits', '11 Sterne', '12:4', ['elf Sterne']],
  ['a verse without the typed article', 'die Mücke', '2:26', ['Mücke']],
])('highlights %s', (_, query, verseKey, expected) => {
  expect(listHighlights(query, verseKey)).toEqual(expected);
});

it.each([
  ['Jesus', '3:55', '’Isa'],
  ['Moses', '2:55', 'Musa'],
  ['Abraham', '21:69', 'Ibrahim'],
  ['Noah', '7:59', 'Nuh'],
  ['Maria', '3:42', 'Maryam'],
  ['Mohammed', '33:40', 'Muhammad'],
])('finds %s under the Arabic name', (query, verseKey, expected) => {
  expect(listHighlights(query, verseKey)).toEqual([expected]);
});

it('ranks a whole word before a longer word in an earlier verse', () => {
  const keys = listKeys('Schweine');

  expect([keys[0], keys[1]]).toEqual(['5:60', '2:173']);
});

it('does not find "Eisen" inside "beweisen"', () => {
  expect(listKeys('Eisen')).not.toContain('2:92');
});

it('names the other translation when only that one matches', () => {
  expect(findSnippet('Geduld', '2:153').otherTranslation).toBe('abuRida');
});

it.each(['bubenheim', 'abuRida'])('prefers the selected translation %s', translation => {
  expect(findSnippet('Wolf', '12:13', translation).otherTranslation).toBeNull();
});

it('lists a verse once when both translations match', () => {
  expect(listKeys('Wolf')).toEqual(['12:13', '12:14', '12:17']);
});
