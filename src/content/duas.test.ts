import { DUA_CATEGORIES } from '@/domain/duas/types';

import { findDua, getDua, listDuas, listDuasInCategory } from './duas';

const NUMBERED_SOURCE =
  /^(Koran|Sahih al-Buchari|Sahih Muslim|Sunan Abi Dawud|Sunan at-Tirmidhi)\b.*\d/;

function listMatchingIds(predicate) {
  return listDuas()
    .filter(predicate)
    .map(dua => dua.id);
}

it('has at least 120 duas', () => {
  expect(listDuas().length).toBeGreaterThanOrEqual(120);
});

it('has duas in each of the 14 categories', () => {
  expect(DUA_CATEGORIES.filter(category => listDuasInCategory(category).length > 0)).toHaveLength(
    14,
  );
});

it('lists the duas of the prayer in its order', () => {
  const expectedIds = [
    'subhaneke',
    'bowing',
    'prostration',
    'ettahiyyatu',
    'salli',
    'barik',
    'rabbena-atina',
    'rabbenagfirli',
    'kunut-1',
    'kunut-2',
  ];

  const ids = listDuasInCategory('in-prayer').map(dua => dua.id);

  expect(ids.filter(id => expectedIds.includes(id))).toEqual(expectedIds);
});

it('marks about a fifth as premium', () => {
  expect(listMatchingIds(dua => dua.premium).length / listDuas().length).toBeCloseTo(0.2, 1);
});

it.each(['in-prayer', 'after-prayer', 'morning', 'evening', 'distress'])(
  'has no premium dua in %s',
  category => {
    expect(listDuasInCategory(category).filter(dua => dua.premium)).toEqual([]);
  },
);

it('names a verse or a numbered hadith for every dua except Kunut', () => {
  expect(listMatchingIds(dua => !NUMBERED_SOURCE.test(dua.sourceNote))).toEqual([
    'kunut-1',
    'kunut-2',
  ]);
});

it.each(['kunut-1', 'kunut-2'])('labels %s as traditional wording', duaId => {
  expect(getDua(duaId).sourceNote).toContain('Überlieferter Wortlaut');
});

it.each([
  ['arabic', /^[\u0600-\u06FF ]+$/],
  ['transliteration', /^[abdf-nq-uwyzāēīūḍḥṣṭẓ‘’ ,·-]+$/iu],
])('uses only the characters of its scheme in %s', (field, pattern) => {
  expect(listMatchingIds(dua => !pattern.test(dua[field]))).toEqual([]);
});

it('takes a phrase of the Quran from its word range', () => {
  expect(getDua('musa-ease').phrases[0].transliteration).toBe('Rabbi shraḥ lī ṣadrī');
});

it('finds no dua for an unknown ID', () => {
  expect(findDua('unknown')).toBeUndefined();
});
