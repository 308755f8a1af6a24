import {
  formatStandaloneVerse,
  getGermanText,
  hasBasmalaHeading,
  joinTransliteratedWords,
  restoreInitialVowel,
} from './verseText';

it.each([
  ['bubenheim', 'erste'],
  ['abuRida', 'zweite'],
])('selects the translation %s', (translation, expectedText) => {
  const verse = { textGerman: 'erste', textGermanAbuRida: 'zweite' };

  expect(getGermanText(verse, translation)).toBe(expectedText);
});

it.each([
  [1, false],
  [2, true],
  [9, false],
])('tells whether surah %i has a basmala heading', (surah, expected) => {
  expect(hasBasmalaHeading(surah)).toBe(expected);
});

describe('restoreInitialVowel', () => {
  it.each([
    ['r-raḥmāni', 'ar-raḥmāni'],
    ['sh-shamsu', 'ash-shamsu'],
    ['llāhu', 'allāhu'],
    ['lladhīna', 'alladhīna'],
    ['shraḥ', 'ishraḥ'],
    ['dhhab', 'idhhab'],
    ['ltaqā', 'iltaqā'],
    ['‘budū', 'u‘budū'],
    ['d‘ūnī', 'ud‘ūnī'],
    ['smuhu', 'ismuhu'],
    ['mshū', 'imshū'],
    ['’tūnī', 'ītūnī'],
    ['’tumina', 'ūtumina'],
    ['(i)jtuththat', 'ujtuththat'],
    ['(i)l-ḥaqqu', 'al-ḥaqqu'],
    ['lyaqḍū', 'liyaqḍū'],
  ])('turns %s into %s', (word, expectedWord) => {
    expect(restoreInitialVowel(word)).toBe(expectedWord);
  });

  it.each(['rabbi', 'shahida', 'dhālika', '‘alayhim', 'iyyāka'])('leaves %s unchanged', word => {
    expect(restoreInitialVowel(word)).toBe(word);
  });
});

it.each([
  [['ghfir', 'lī'], 'Ighfir lī'],
  [['‘alayhi', 'tawakkaltu'], '‘Alayhi tawakkaltu'],
])('joins %j to "%s"', (words, expectedText) => {
  expect(joinTransliteratedWords(words)).toBe(expectedText);
});

it.each([
  ['Er sagte: „Geh.“', 'Er sagte: „Geh.“'],
  ['(und) er ging.', '(Und) er ging.'],
  ['Er sagte: „Geh.', 'Er sagte: Geh.'],
  ['und komm.“ Sie sagte: „Ja.“', 'Und komm. Sie sagte: „Ja.“'],
  ['die geduldig sind,', 'Die geduldig sind …'],
  ['die geduldig (sind)', 'Die geduldig (sind) …'],
  ['- außer ihm -,', 'Außer ihm …'],
  ['Er sagte: „Geh“,', 'Er sagte: „Geh“ …'],
  ['Wer geht? -,', 'Wer geht?'],
])('formats the standalone verse "%s" as "%s"', (text, expectedText) => {
  expect(formatStandaloneVerse(text)).toBe(expectedText);
});
