import { listDuas } from '@/content/duas';
import { de } from '@/i18n/de';

import { createDuaFilter } from './filterDuas';

const filterDuas = createDuaFilter(listDuas(), de.duas.categories);

function listMatchingIds(query) {
  return filterDuas(query).map(dua => dua.id);
}

it.each([
  ['ETTAHIYATU', 'ettahiyyatu'],
  ['Pruefung', 'four-refuges'],
  ['  Brust   weite ', 'musa-ease'],
  ['rabbi ishrah', 'musa-ease'],
  ['rabbishrah li', 'musa-ease'],
  ['wahlul uqdatan', 'musa-ease'],
  ['اشرح لي صدري', 'musa-ease'],
  ['رب العالمين', 'fatiha'],
])('finds for "%s" the dua %s', (query, expectedId) => {
  expect(listMatchingIds(query)).toContain(expectedId);
});

it.each([
  ['Qunut', 'kunut-1'],
  ['Dua Qunut', 'kunut-1'],
  ['Kunut Duası', 'kunut-1'],
  ['Ettehiyyatü', 'ettahiyyatu'],
  ['Tashahhud', 'ettahiyyatu'],
  ['Ayatul Kursi', 'ayat-al-kursi'],
  ['Ayetel Kürsi', 'ayat-al-kursi'],
  ['Sübhaneke', 'subhaneke'],
  ['Istichara', 'istikhara'],
  ['İstihare', 'istikhara'],
])('lists for the name "%s" the dua %s first', (query, expectedId) => {
  expect(listMatchingIds(query)[0]).toBe(expectedId);
});

it('finds a dua by the name of its category', () => {
  expect(listMatchingIds('Reise')).toContain('boarding');
});

it('does not match 2:201 with the digits of 20:114', () => {
  expect(listMatchingIds('2:201')).toEqual(['rabbena-atina']);
});

it('lists a match in the title before an earlier match in the text', () => {
  expect(listMatchingIds('Eltern').slice(0, 2)).toEqual(['parents-mercy', 'rabbenagfirli']);
});

it('requires every word of the query', () => {
  expect(listMatchingIds('Eltern Fahrrad')).toEqual([]);
});

it.each(['', '(', '.*', '\\', '🤲'])('lists every dua for "%s", which has no letter', query => {
  expect(filterDuas(query)).toHaveLength(listDuas().length);
});
