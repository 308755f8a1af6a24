import { getResultKey } from '@/domain/search/runSearch';

import { listSurahs } from './quran';
import { searchQuran } from './search';

function listReferenceKeys(query) {
  const { results } = searchQuran(query, 'bubenheim');
  return results.filter(result => result.matchType === 'reference').map(getResultKey);
}

it.each([
  '2:255',
  '2.255',
  '2 255',
  '2,255',
  '2/255',
  '2-255',
  '(002:255)',
  '٢:٢٥٥',
  'Koran 2:255',
  'Sure 2, Vers 255',
  'Vers 255 Sure 2',
  '255. Vers der 2. Sure',
  'S2V255',
  'Sure zwei Vers zweihundertfünfundfünfzig',
  'Bakara 255',
  'al baqarah 255',
  'baqara255',
  'El-Bekare 255',
  'Baqra 255',
  'Die Kuh 255',
  'The Cow 255',
  'Bakara Suresi 255. Ayet',
  'Bakara 2/255',
  'Erklärung zu 2:255',
  'سورة البقرة آية ٢٥٥',
  'Thronvers',
  'Ayetel Kürsi',
  'اية الكرسي',
])('resolves "%s" to 2:255', query => {
  expect(listReferenceKeys(query)).toEqual(['2:255']);
});

it.each([
  ['Lahab 1', '111:1'],
  ['Al-A3raf 56', '7:56'],
  ['Şura 38', '42:38'],
  ['Q 3:7', '3:7'],
  ['Sura 38', '38:1'],
  ['Yasin 36', '36:36'],
  ['Sure 36 Yasin', '36:1'],
  ['Sure zwei Vers fünf', '2:5'],
  ['der dritte Vers der zwanzigsten Sure', '20:3'],
  ['Baqara Vers zwoelf', '2:12'],
  ['erster Vers von Yasin', '36:1'],
])('resolves "%s" to %s', (query, expected) => {
  expect(listReferenceKeys(query)).toEqual([expected]);
});

it.each([
  ['الانفطار', 82],
  ['الإنفطار', 82],
  ['Sure 18', 18],
  ['erste Sure', 1],
  ['die siebte Sure', 7],
  ['Sure einhundertundzwölf', 112],
  ['Kevser', 108],
  ['Junus', 10],
])('resolves "%s" to the whole surah %i', (query, surah) => {
  const { results } = searchQuran(query, 'bubenheim');

  expect(results[0]).toMatchObject({ reference: { surah, ayah: 1 }, isWholeSurah: true });
});

it('resolves every name and alias to its own surah', () => {
  const unresolvedNames = listSurahs().flatMap(surah =>
    [surah.nameArabic, surah.nameGerman, surah.nameTransliterated, ...surah.aliases].filter(
      name => listReferenceKeys(`${name} 3`)[0] !== `${surah.number}:3`,
    ),
  );

  expect(unresolvedNames).toEqual([]);
});

it.each([
  ['2:68-70', ['2:68', '2:69', '2:70']],
  ['2:68 – 2:70', ['2:68', '2:69', '2:70']],
  ['Kehf 1 bis 2', ['18:1', '18:2']],
  ['Sure eins Vers sechs bis sieben', ['1:6', '1:7']],
  ['17,23f.', ['17:23', '17:24']],
  ['112,3 ff.', ['112:3', '112:4']],
  ['1:6-20', ['1:6', '1:7']],
  ['Amenerrasulü', ['2:285', '2:286']],
])('lists each verse of the span "%s"', (query, expected) => {
  expect(listReferenceKeys(query)).toEqual(expected);
});

it.each([
  ['2:', '2:1'],
  ['2:68-', '2:68'],
  ['2:68-7', '2:68'],
  ['Sure 2 Ve', '2:1'],
  ['Al-Baq', '2:1'],
  ['Baqar', '2:1'],
  ['Thronv', '2:255'],
])('resolves the half-typed "%s" to %s', (query, expected) => {
  expect(listReferenceKeys(query)).toEqual([expected]);
});

it.each(['2:300', '2:0', 'Baqara 287'])('reports the valid verses for "%s"', query => {
  expect(searchQuran(query, 'bubenheim')).toEqual({
    status: 'verseOutOfRange',
    surah: 2,
    validRange: [1, 286],
  });
});

it.each(['0:1', '115:1', 'Sure 200'])('reports the valid surahs for "%s"', query => {
  expect(searchQuran(query, 'bubenheim')).toEqual({
    status: 'surahOutOfRange',
    validRange: [1, 114],
  });
});

it.each([
  ['Licht', 24],
  ['Yusuf', 12],
])('lists the surah "%s" before the keyword results', (query, surah) => {
  const { results } = searchQuran(query, 'bubenheim');

  expect(results.slice(0, 2)).toMatchObject([
    { matchType: 'reference', reference: { surah } },
    { matchType: 'keyword' },
  ]);
});

it.each([
  'Allah',
  'noch',
  'Thron',
  '40 Tage',
  'Vers 5',
  '5. Vers',
  'fünfter Vers',
  'sieben Verse',
  'sieben Himmel',
  'bismillah',
])('does not take "%s" for a reference', query => {
  expect(listReferenceKeys(query)).toEqual([]);
});
