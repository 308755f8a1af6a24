import { getResultKey } from '@/domain/search/runSearch';

import { getVerse } from './quran';
import { searchQuran } from './search';

function listMatches(query, matchType) {
  const { results } = searchQuran(query, 'bubenheim');
  return results
    .filter(result => result.matchType === matchType)
    .map(result => ({ key: getResultKey(result), wordIndexes: result.wordIndexes }));
}

describe('transliteration', () => {
  it('finds "bismillah" in 1:1 and wherever else it stands', () => {
    const keys = listMatches('bismillah', 'transliteration').map(match => match.key);

    expect(keys).toEqual(['1:1', '11:41', '27:30']);
  });

  it('ranks a verse that opens with the typed article first', () => {
    expect(listMatches('elhamdülillah', 'transliteration')[0].key).toBe('1:2');
  });

  it.each([
    ['German', 'idha dschaa nasrullah', '110:1', [0, 1, 2, 3]],
    ['Turkish', 'inna ataynakel kevser', '108:1', [0, 1, 2]],
    ['Bosnian', 'ellezi juvesvisu', '114:5', [0, 1]],
    ['English', 'la raiba feeh', '2:2', [2, 3, 4]],
    ['chat', '9ul huwa allahu a7ad', '112:1', [0, 1, 2, 3]],
    ['unspaced', 'lamyalidwalamyulad', '112:3', [0, 1, 2, 3]],
    ['uninflected', 'lailat al qadr', '97:1', [3, 4]],
    ['assimilated', 'qawlam mir rabbir rahim', '36:58', [1, 2, 3, 4]],
    ['truncated', 'selamun kavlen', '36:58', [0, 1]],
    ['half-typed', 'alam naschrah laka sad', '94:1', [0, 1, 2, 3]],
    ['misspelled', 'maliki yaumidinn iyaka nabdu', '1:4', [0, 1, 2]],
    ['two-verse', 'kul huvallahu ehad allahus samed', '112:1', [0, 1, 2, 3]],
  ])('finds the words of the %s query "%s"', (_, query, key, wordIndexes) => {
    expect(listMatches(query, 'transliteration')[0]).toEqual({ key, wordIndexes });
  });

  it.each([
    ['a whole word', 'sabr', '2:45'],
    ['a word with Turkish vowels', 'cennet', '2:265'],
    ['a word without its feminine ending', 'hikma', '2:129'],
    ['the beginning of a word', 'mustak', '2:142'],
    ['the opening of a verse', 'ihdinas', '1:6'],
  ])('finds %s whose spelling could be German', (_, query, key) => {
    expect(listMatches(query, 'transliteration').map(match => match.key)).toContain(key);
  });

  it.each([
    'Wasser',
    'meine Mutter ist gestorben',
    'Fahrradständer',
    'Musik',
    'Bibel',
    'Film',
    'Bier',
    'Tattoo',
    'Charakter',
    'Kamera',
  ])('does not take the German "%s" for one', query => {
    expect(listMatches(query, 'transliteration')).toEqual([]);
  });
});

describe('Arabic', () => {
  it('finds آمنوا بالله ورسوله in 4:136 and 57:7', () => {
    const keys = listMatches('آمنوا بالله ورسوله', 'arabic').map(match => match.key);

    expect(keys).toEqual(expect.arrayContaining(['4:136', '57:7']));
  });

  it.each([
    ['keyboard spelling', 'مالك يوم الدين', '1:4', [0, 1, 2]],
    ['vowelled text', '﴿فَاذْكُرُونِي أَذْكُرْكُمْ﴾', '2:152', [0, 1]],
    ['a word without its particle', 'مشكاة', '24:35', [6]],
    ['other spacing', 'يا أيها الكافرون', '109:1', [1, 2]],
    ['a half-typed word', 'انا اعطيناك الكو', '108:1', [0, 1, 2]],
    ['a misspelled word', 'ربي زدني علما', '20:114', [14, 15, 16]],
    ['a word that is written in two parts', 'إل ياسين', '37:130', [2]],
    ['one word before two with the same letters', 'الأمن', '4:83', [4]],
  ])('finds %s', (_, query, key, wordIndexes) => {
    expect(listMatches(query, 'arabic')[0]).toEqual({ key, wordIndexes });
  });

  it('finds a verse that is pasted from the Reader', () => {
    const { textArabic } = getVerse({ surah: 2, ayah: 2 });

    expect(listMatches(textArabic, 'arabic')).toEqual([
      { key: '2:2', wordIndexes: [0, 1, 2, 3, 4, 5, 6] },
    ]);
  });
});
