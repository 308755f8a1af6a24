import fs from 'node:fs';
import path from 'node:path';

import { parse, stringify } from 'yaml';

import { listDuas } from '@/content/duas';
import { listRoots } from '@/content/lexicon';
import { getSurah, listSurahs, listVerses } from '@/content/quran';
import { getTafsirNote } from '@/content/tafsir';

import { compileDailyVerses } from './calendar/compileDailyVerses';
import { compileHadith } from './calendar/compileHadith';
import { compileDuas } from './compileDuas';
import { compileSurahs } from './compileSurahs';
import { compileTafsir } from './compileTafsir';
import { compileTopics } from './compileTopics';
import { compileTransliterations } from './quran/compileTransliterations';
import { correctTranslations } from './quran/correctTranslations';
import { ContentError } from './readContentFile';

const CONTENT_DIRECTORY = path.resolve(__dirname, '../../content');
const { readFileSync } = fs;
const verses = listSurahs().flatMap(surah => listVerses(surah.number));

/** Makes the compiler read `text` for one content file. Nothing is written to disk. */
function mockFileText(relativePath, text) {
  const mockedPath = path.join(CONTENT_DIRECTORY, relativePath);
  jest
    .spyOn(fs, 'readFileSync')
    .mockImplementation((file, options) =>
      file === mockedPath ? Buffer.from(text) : readFileSync(file, options),
    );
}

/** Each case is a defect, the edit of the real file that causes it, and the expected message. */
function describeDefects(relativePath, compile, cases) {
  describe(`content/${relativePath}`, () => {
    it.each(cases)('fails on %s', (_defect, editData, expectedMessage) => {
      const data = parse(readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8'));
      editData(data);
      mockFileText(relativePath, stringify(data));

      expect(compile).toThrow(`content/${relativePath}: ${expectedMessage}`);
    });
  });
}

afterEach(() => jest.restoreAllMocks());

describe('reading a file', () => {
  it.each([
    ['an unclosed list', '- aliases: [Asr'],
    ['a repeated key', '- number: 1\n  number: 2'],
    ['a text that starts like an alias', '- nameGerman: *Zeit'],
    ['an empty file', ''],
  ])('names the file for %s', (_defect, text) => {
    mockFileText('surahs.yaml', text);

    expect(compileSurahs).toThrow(ContentError);
    expect(compileSurahs).toThrow(/^content\/surahs\.yaml: /);
  });

  it('names a missing file', () => {
    expect(() => compileTafsir([{ number: 115, verseCount: 1 }])).toThrow(
      'content/tafsir/115.yaml: file does not exist',
    );
  });

  it('accepts a byte order mark and CRLF line endings', () => {
    const expectedSurahs = compileSurahs();
    const text = readFileSync(path.join(CONTENT_DIRECTORY, 'surahs.yaml'), 'utf8');
    mockFileText('surahs.yaml', `\uFEFF${text.replaceAll('\n', '\r\n')}`);

    expect(compileSurahs()).toEqual(expectedSurahs);
  });
});

describeDefects('surahs.yaml', compileSurahs, [
  [
    'a missing field',
    ([surah]) => delete surah.nameGerman,
    'record 1, field nameGerman: Invalid input: expected string, received undefined',
  ],
  ['an unknown field', ([surah]) => (surah.name = 'A'), 'record 1: Unrecognized key: "name"'],
  [
    'a wrong type',
    ([surah]) => (surah.number = 'eins'),
    'record 1, field number: Invalid input: expected number, received string (value "eins")',
  ],
  [
    'a short introduction',
    ([surah]) => (surah.introduction = 'Wort '.repeat(39)),
    'record 1, field introduction: expected 40 to 90 words',
  ],
  ['a missing surah', surahs => surahs.shift(), 'record 1, field number: expected 1, received 2'],
  [
    'a surplus surah',
    surahs => surahs.push({ ...surahs[0] }),
    'expected 114 records, received 115',
  ],
]);

describeDefects('tafsir/094.yaml', () => compileTafsir([getSurah(94)]), [
  ['a gap', ([note]) => (note.ayahTo = 3), 'record 2, field ayahFrom: 5 leaves a gap after ayah 3'],
  ['an overlap', ([note]) => (note.ayahTo = 5), 'record 2, field ayahFrom: 5 overlaps ayah 5'],
  [
    '13 verses',
    ([note]) => (note.ayahTo = 13),
    'record 1, field ayahTo: 13 is out of range 1 to 12',
  ],
  ['a missing last passage', notes => notes.pop(), 'the last ayahTo is 6, expected 8'],
  [
    'a long note',
    ([note]) => (note.textGerman = 'Wort '.repeat(131)),
    'record 1, field textGerman: expected 50 to 130 words',
  ],
  ['three keywords', ([note]) => note.keywords.splice(3), 'record 1, field keywords: Too small'],
]);

describeDefects(
  'daily-verses/01.yaml',
  () =>
    compileDailyVerses(verses.map(getTafsirNote), [...listDuas(), { id: 'paid', premium: true }]),
  [
    ['a missing day', days => days.shift(), 'record 1, field dayOfMonth: expected 1, received 2'],
    ['a missing last day', days => days.pop(), 'expected 31 records, received 30'],
    [
      'a repeated verse',
      days => Object.assign(days[1], { surah: 1, ayah: 1 }),
      'record 2: verse "1:1" is already used in content/daily-verses/01.yaml: record 1',
    ],
    [
      'an unknown verse',
      ([day]) => (day.ayah = 8),
      'record 1, field ayah: verse 1:8 does not exist',
    ],
    [
      'an unknown dua',
      ([day]) => (day.closingDuaId = 'unknown'),
      'record 1, field closingDuaId: dua "unknown" does not exist',
    ],
    [
      'a premium dua',
      ([day]) => (day.closingDuaId = 'paid'),
      'record 1, field closingDuaId: dua "paid" is premium',
    ],
  ],
);

describeDefects('hadith/01.yaml', compileHadith, [
  ['a missing day', days => days.pop(), 'expected 31 records, received 30'],
  [
    'a repeated hadith',
    days => Object.assign(days[1], { collection: 'bukhari', number: '1' }),
    'record 2: hadith "bukhari-1" is already used in content/hadith/01.yaml: record 1',
  ],
  ['a weak grading', ([day]) => (day.grading = 'daif'), 'record 1, field grading: Invalid option'],
]);

describeDefects('duas/quran.yaml', () => compileDuas(verses), [
  [
    'a repeated ID',
    ([dua]) => (dua.id = 'subhaneke'),
    'record 1: id "subhaneke" is already used in content/duas/in-prayer.yaml: record 1',
  ],
  [
    'an unknown verse',
    ([dua]) => (dua.phrases[0].verse = { surah: 1, ayah: 8 }),
    'record 1, field phrases.0.verse: verse 1:8 does not exist',
  ],
  [
    'a word range beyond the verse',
    ([dua]) => (dua.phrases[0].verse = { surah: 1, ayah: 1, wordTo: 5 }),
    'record 1, field phrases.0.verse: wordFrom 1 and wordTo 5 are out of range for the 4 words of 1:1',
  ],
  [
    'a phrase with neither verse nor arabic',
    ([dua]) => delete dua.phrases[0].verse,
    'record 1, field phrases.0: expected german with either a valid verse, or arabic and transliteration',
  ],
]);

describeDefects('topics/launch/root-of-patience.yaml', () => compileTopics(verses, listRoots()), [
  [
    'a repeated ID',
    topic => (topic.id = 'abundance'),
    'id "abundance" is already used in content/topics/launch/abundance.yaml',
  ],
  ['two cards', topic => topic.cards.splice(2), 'record 1, field cards: Too small'],
  [
    'a quiz index beyond the options',
    topic => (topic.cards[0] = { type: 'quiz', body: '?', options: ['a', 'b'], correctIndex: 2 }),
    'record 1, field cards.0.correctIndex: 2 is out of range for 2 options',
  ],
  [
    'an unknown verse',
    topic => (topic.cards[0].refs = [{ surah: 2, ayah: 300 }]),
    'field cards.0.refs: verse 2:300 does not exist',
  ],
  [
    'an unknown root',
    topic => (topic.cards[0].root = 'sbr'),
    'field cards.0.root: "sbr" is not in the lexicon',
  ],
  [
    'a wrong occurrence count',
    topic => (topic.cards[0].occurrenceCount = 100),
    'field cards.0.occurrenceCount: expected 103, received 100',
  ],
]);

describeDefects('transliteration-corrections.yaml', () => compileTransliterations([]), [
  [
    'a correction that no longer applies',
    corrections => corrections.unshift({ from: 'x', to: 'y' }),
    'record 1, field from: "x" does not occur in the source',
  ],
]);

describe('content/translation-corrections.yaml', () => {
  it.each([
    ['1:1', 'Fehler', 0],
    ['1:1', 'Wort', 2],
    ['1:8', 'Wort', 0],
  ])('fails when %s contains "%s" %i times', (verse, from, count) => {
    const translations = new Map([['1:1', { bubenheim: 'Wort für Wort', abuRida: 'Fehler' }]]);
    const correction = { translation: 'bubenheim', verse, from, to: 'Satz' };

    expect(() => correctTranslations(translations, [correction])).toThrow(
      `content/translation-corrections.yaml: record 1, field from: "${from}" occurs ${count} times in bubenheim ${verse}, expected once`,
    );
  });
});
