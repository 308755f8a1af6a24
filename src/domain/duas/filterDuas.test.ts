import { listDuas } from '@/content/duas';

import { createDuaFilter } from './filterDuas';

const filterDuas = createDuaFilter(listDuas());

function listMatchingIds(query) {
  return filterDuas(query).map(dua => dua.id);
}

it.each([
  ['ETTAHIYATU', 'ettahiyyatu'],
  ['Sübhaneke', 'subhaneke'],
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
