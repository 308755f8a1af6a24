import { restoreInitialVowel } from '@/domain/quran/verseText';

import { readQuranWords } from '../sources/quranWords';
import { compileTransliterations } from './compileTransliterations';

const ALIF_WASLA = '\u0671';

const verses = readQuranWords();
const lines = compileTransliterations(verses);
const words = verses.flatMap(({ surah, ayah, words: sourceWords }, verseIndex) => {
  const entries = lines[verseIndex].toLowerCase().split(' ');
  return sourceWords.map((word, index) => ({
    ...word,
    location: `${surah}:${ayah}:${index + 1}`,
    entry: entries[index],
  }));
});

it('has one space-separated entry per word', () => {
  expect(lines.map(line => line.split(' ').length)).toEqual(
    verses.map(verse => verse.words.length),
  );
});

it.each([
  [1, 1, 'Bismi llāhi r-raḥmāni r-raḥīmi'],
  [1, 2, 'Al-ḥamdu lillāhi rabbi l-‘ālamīna'],
  [1, 6, 'Ihdinā ṣ-ṣirāṭa l-mustaqīma'],
  [1, 7, 'Ṣirāṭa lladhīna an‘amta ‘alayhim ghayri l-maghḍūbi ‘alayhim walā ḍ-ḍāllīna'],
  [20, 25, 'Qāla rabbi shraḥ lī ṣadrī'],
  [20, 27, 'Waḥlul ‘uqdatan min lisānī'],
  [96, 1, 'Iqra’ bismi rabbika lladhī khalaqa'],
  [112, 2, 'Allāhu ṣ-ṣamadu'],
])('writes %i:%i as it is recited', (surah, ayah, expectedLine) => {
  const verseIndex = verses.findIndex(verse => verse.surah === surah && verse.ayah === ayah);

  expect(lines[verseIndex]).toBe(expectedLine);
});

it.each([
  ['drops the connecting vowel after a prefix', '2:4:1', 'walladhīna'],
  ['drops the connecting vowel after two prefixes', '37:138:1', 'wabil-layli'],
  ['keeps the vowel of a hamza after a prefix', '1:5:3', 'wa-iyyāka'],
  ['links alif wasla to a preceding tanwin', '11:42:9', '(i)bnahu'],
  ['does not hyphenate the lam of a root', '28:8:1', 'faltaqaṭahu'],
  ['restores a doubled consonant', '9:38:13', 'ththāqaltum'],
  ['restores a hamza', '2:255:9', 'ta’khudhuhu'],
  ['omits an assimilated consonant', '109:4:5', '‘abattum'],
  ['lengthens an a that is written on a waw', '2:3:5', 'ṣ-ṣalāta'],
  ['keeps an a short before a silent alif', '12:87:8', 'tay’asū'],
  ['keeps a u short before a silent alif', '2:16:3', 'shtarawu'],
  ['applies the correction list', '36:1:1', 'yā-sīn'],
])('%s in %s', (_rule, location, expectedEntry) => {
  expect(words.find(word => word.location === location).entry).toBe(expectedEntry);
});

it('starts no word with a connecting vowel inside a verse', () => {
  const innerWords = words.filter(
    ({ arabic, location }) => arabic.startsWith(ALIF_WASLA) && !location.endsWith(':1'),
  );

  expect(innerWords.filter(({ entry }) => /^[aiuāīū]/.test(entry))).toEqual([]);
});

describe('restoreInitialVowel on all words', () => {
  it("returns the source's vowel, except where the source departs from the grammar", () => {
    const deviations = words
      .filter(({ arabic }) => arabic.startsWith(ALIF_WASLA))
      .map(({ entry, sourceTransliteration }) => ({
        restored: restoreInitialVowel(entry),
        sourceVowel: sourceTransliteration.replace(/^l-/, 'al-').charAt(0),
      }))
      .filter(({ restored, sourceVowel }) => !restored.startsWith(sourceVowel));

    expect(new Set(deviations.map(({ restored }) => restored))).toEqual(
      new Set([
        // A noun takes i in every case.
        ...['ibnu', 'ismu', 'ismuhu'],
        // A verb with u in its stem takes u.
        ...['ud‘ū', 'ud‘ūhum', 'ud‘ūnī', 'ughdū', 'uttubi‘ū'],
        // The lam belongs to the root.
        ...['iltaqā', 'iltaqatā', 'iltaqaytum'],
        // The hamza merges with the vowel.
        ...['īti', 'ītinā', 'ītiyā', 'ītū', 'ītūnī', 'īdhan', 'ūtumina'],
        // In 49:11 the article has a vowel of its own.
        'lismu',
      ]),
    );
  });

  it('changes only two jussives and two articles among the words without an alif wasla', () => {
    const changedWords = words.filter(
      ({ arabic, entry }) => !arabic.startsWith(ALIF_WASLA) && restoreInitialVowel(entry) !== entry,
    );

    expect(changedWords.map(({ entry }) => entry)).toEqual([
      'lyaqṭa‘',
      'lyaqḍū',
      // 26:176 and 38:13 write this article without its alif.
      'l-aykati',
      'l-aykati',
    ]);
  });
});
