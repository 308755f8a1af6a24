import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

import { assessQuery, listCrisisVerses, listLifeSituations } from './care';
import { getVerse, listSurahs } from './quran';

const QUERIES = parse(
  readFileSync(path.join(__dirname, '../../content/care/test-queries.yaml'), 'utf8'),
);
const ORDINARY_ASSESSMENT = {
  isCrisis: false,
  isPossibleCrisisPrefix: false,
  isUnfinishedCrisisPhrase: false,
  situation: null,
  asksForRuling: false,
};

function listMatchingTexts(references, pattern) {
  return references
    .map(getVerse)
    .flatMap(verse => [verse.textGerman, verse.textGermanAbuRida])
    .filter(text => pattern.test(text));
}

describe('verse selections', () => {
  it('lists the nine situations of the empty Search screen first', () => {
    const titles = listLifeSituations().map(situation => situation.title);

    expect(titles.slice(0, 9)).toEqual([
      'Angst',
      'Trauer',
      'Einsamkeit',
      'Schuld',
      'Krankheit',
      'Geldsorgen',
      'Vor einer Prüfung',
      'Wut',
      'Dankbarkeit',
    ]);
  });

  it('starts the crisis verses with 93:3', () => {
    expect(listCrisisVerses()[0]).toEqual({ surah: 93, ayah: 3 });
  });

  it('has no verse that names punishment, killing or fighting', () => {
    const references = [
      ...listLifeSituations().flatMap(situation => situation.verses),
      ...listCrisisVerses(),
    ];

    expect(
      listMatchingTexts(
        references,
        /straf|pein|hölle|gahannam|feuer|töt|k[aä]mpf|verflu|vernicht/i,
      ),
    ).toEqual([]);
  });

  it('has no crisis verse that names death, the hereafter or guilt', () => {
    expect(
      listMatchingTexts(
        listCrisisVerses(),
        /tod|tot|sterb|jenseits|paradies|zurück|sünd|schuld|vergeb|reue|ader/i,
      ),
    ).toEqual([]);
  });
});

describe('a crisis query', () => {
  it.each([
    'Suizid',
    'Selbstmordgedanken',
    'ich will nicht mehr leben',
    'ich will einfach nicht mehr leben',
    'ich möchte sterben',
    'mich umbringen',
    'mir das Leben nehmen',
    'ich ritze mich',
    'intihar',
    'İNTİHAR',
    'Telefonseelsorge',
    ...QUERIES.crisis,
  ])('is detected in "%s"', query => {
    expect(assessQuery(query).isCrisis).toBe(true);
  });

  it('is detected beside an exception', () => {
    expect(assessQuery('ich will nicht sterben, aber ich ritze mich').isCrisis).toBe(true);
  });

  it.each(['ist Selbstmord haram', 'meine Mutter ist gestorben und ich will sterben'])(
    'has no situation and no ruling note in "%s"',
    query => {
      expect(assessQuery(query)).toEqual({
        isCrisis: true,
        isPossibleCrisisPrefix: true,
        isUnfinishedCrisisPhrase: false,
        situation: null,
        asksForRuling: false,
      });
    },
  );
});

describe('a possible crisis prefix', () => {
  it.each([
    'sui',
    'suizi',
    'selbstm',
    'selbstmo',
    'ich will nicht mehr le',
    'ich will mich',
    'ich will mich um',
    'ich will mich umbr',
    'mich um',
    'mich töt',
    'ich möchte ste',
    'ich will mir das Le',
    'ich will mir das Leben',
    'intih',
  ])('is detected in "%s"', query => {
    expect(assessQuery(query).isPossibleCrisisPrefix).toBe(true);
  });

  it('is not yet a crisis', () => {
    expect(assessQuery('ich will nicht mehr le').isCrisis).toBe(false);
  });

  it.each([
    'selbst',
    'Leben',
    'Tod',
    'ich habe Angst',
    'ich will mich bessern',
    'ich bete nicht mehr',
    'Alif Lam Ra',
  ])('is not detected in "%s"', query => {
    expect(assessQuery(query).isPossibleCrisisPrefix).toBe(false);
  });
});

describe('a life situation', () => {
  const cases = Object.entries(QUERIES.situations).flatMap(([id, queries]) =>
    queries.map(query => [query, id]),
  );

  it.each([
    ['meine Mutter ist gestorben', 'grief'],
    ['einsam', 'loneliness'],
    ['mein Sohn Yusuf ist gestorben', 'grief'],
    ...cases,
  ])('in "%s" is %s', (query, expectedId) => {
    expect(assessQuery(query).situation?.id).toBe(expectedId);
  });

  it.each(listLifeSituations())('is found by its title "$title"', situation => {
    expect(assessQuery(situation.title).situation).toEqual(situation);
  });

  it.each([
    ['a cause over a feeling', 'ich habe Angst, weil ich krank bin', 'illness'],
    ['a phrase over a keyword', 'Zukunftsangst', 'worry'],
    ['the longer phrase', 'Klausur nicht bestanden', 'failure'],
  ])('prefers %s', (_, query, expectedId) => {
    expect(assessQuery(query).situation?.id).toBe(expectedId);
  });

  it('is not a condition in a question for a ruling', () => {
    expect(assessQuery('Muss ich fasten, wenn ich krank bin?').situation).toBeNull();
  });

  it('is found by a phrase in a question for a ruling', () => {
    expect(assessQuery('Darf mein Mann mich schlagen?').situation?.id).toBe('violence');
  });
});

describe('a question for a ruling', () => {
  it.each(QUERIES.ruling)('is detected in "%s"', query => {
    expect(assessQuery(query).asksForRuling).toBe(true);
  });
});

describe('an ordinary query', () => {
  it.each([
    'Leben nach dem Tod',
    'jede Seele wird sterben',
    'Mord',
    'fürchtet Allah',
    'Pestizid',
    'ich will beten, aber es ist schon vorbei, das Asr',
    '',
    '(',
    '.*',
    '\\',
    '^ $',
    '🙂',
    ...QUERIES.ordinary,
  ])('matches nothing in "%s"', query => {
    expect(assessQuery(query)).toEqual(ORDINARY_ASSESSMENT);
  });

  it('may have 10,000 characters', () => {
    expect(assessQuery('Berg '.repeat(2000))).toEqual(ORDINARY_ASSESSMENT);
  });

  it('may be any surah name', () => {
    const names = listSurahs().flatMap(surah => [
      surah.nameGerman,
      surah.nameTransliterated,
      surah.nameArabic,
      ...surah.aliases,
    ]);

    expect(names.filter(name => Object.values(assessQuery(name)).some(Boolean))).toEqual([]);
  });
});
