import type { VerseWords } from '../sources/quranWords';
import { compileLexicon } from './compileLexicon';
import type { LemmaRecord, OverrideRecord } from './lexiconSchemas';
import type { LexiconSource } from './readLexiconSource';

const DHAHABA = 'ذَهَبَ';
const DHAHABUN = 'ذَهَبٌ';

const VERB: LemmaRecord = {
  arabic: 'ذَهَبَ',
  transliteration: 'dhahaba',
  partOfSpeech: 'verb',
  meanings: ['gehen'],
  stems: ['dhahab'],
};
const NOUN: LemmaRecord = {
  arabic: 'ذَهَب',
  transliteration: 'dhahab',
  partOfSpeech: 'noun',
  meanings: ['Gold'],
  stems: ['dhahab'],
};
const NOUN_WITHOUT_STEMS: LemmaRecord = { ...NOUN, stems: [] };
const NOUN_OVERRIDE: OverrideRecord = {
  word: 'dhahaba',
  lemma: { root: 'ذهب', transliteration: 'dhahab', partOfSpeech: 'noun' },
  positions: ['1:1:2'],
};

function createVerses(...arabicWords: string[]): VerseWords[] {
  const words = arabicWords.map(arabic => ({
    arabic,
    sourceTransliteration: '',
    englishGloss: '',
  }));
  return [{ surah: 1, ayah: 1, words }];
}

function createSource(lemmas: LemmaRecord[], overrides: OverrideRecord[] = []): LexiconSource {
  return {
    rootRecords: [{ location: 'dhal.yaml: record 1', root: 'ذهب', meaning: 'weggehen', lemmas }],
    overrideRecords: overrides.map(override => ({ ...override, location: 'overrides.yaml' })),
  };
}

describe('compileLexicon', () => {
  it('returns the roots, the lemmas and a lemma index for each word', () => {
    const lexicon = compileLexicon(createVerses(DHAHABA), createSource([VERB]));

    expect(lexicon).toEqual({
      roots: [{ letters: 'ذهب', meaning: 'weggehen' }],
      lemmas: [
        {
          arabic: 'ذَهَبَ',
          transliteration: 'dhahaba',
          partOfSpeech: 'verb',
          meanings: ['gehen'],
          root: 'ذهب',
        },
      ],
      lemmaIndexesByVerse: [[0]],
    });
  });

  it('distinguishes a noun from a verb with the same stem by the ending', () => {
    const lexicon = compileLexicon(createVerses(DHAHABUN, DHAHABA), createSource([VERB, NOUN]));

    expect(lexicon.lemmaIndexesByVerse).toEqual([[1, 0]]);
  });

  it('prefers the longer of two matching stems', () => {
    const source = createSource([NOUN, { ...VERB, stems: ['dhahaba'] }]);

    const lexicon = compileLexicon(createVerses(DHAHABUN, DHAHABA), source);

    expect(lexicon.lemmaIndexesByVerse).toEqual([[0, 1]]);
  });

  it('applies an override only at its position', () => {
    const source = createSource([VERB, NOUN_WITHOUT_STEMS], [NOUN_OVERRIDE]);

    const lexicon = compileLexicon(createVerses(DHAHABA, DHAHABA), source);

    expect(lexicon.lemmaIndexesByVerse).toEqual([[0, 1]]);
  });

  it.each([
    {
      defect: 'a word without an entry',
      verses: createVerses(DHAHABA, DHAHABUN),
      source: createSource([VERB]),
      message: 'word "dhahabun" at 1:1:2 has no entry',
    },
    {
      defect: 'a lemma without a word',
      verses: createVerses(DHAHABA),
      source: createSource([VERB, NOUN_WITHOUT_STEMS]),
      message: 'dhal.yaml: record 1, field lemmas.1: lemma "dhahab" matches no word',
    },
    {
      defect: 'a stem without a word',
      verses: createVerses(DHAHABA),
      source: createSource([{ ...VERB, stems: ['dhahab', 'yadhhab'] }]),
      message: 'field lemmas.0.stems.1: stem "yadhhab (verbal)" matches no word',
    },
    {
      defect: 'a stem that two lemmas claim',
      verses: createVerses(DHAHABUN),
      source: createSource([NOUN, { ...NOUN, partOfSpeech: 'adjective' }]),
      message: 'stem "dhahab (nominal)" is already used',
    },
    {
      defect: 'a duplicate lemma',
      verses: createVerses(DHAHABUN),
      source: createSource([NOUN, NOUN_WITHOUT_STEMS]),
      message: 'lemma "dhahab (noun, root ذهب)" is already used',
    },
    {
      defect: 'an override whose position holds another word',
      verses: createVerses(DHAHABA, DHAHABUN),
      source: createSource([VERB, NOUN_WITHOUT_STEMS], [NOUN_OVERRIDE]),
      message: 'the word at 1:1:2 is not "dhahaba"',
    },
    {
      defect: 'an override whose position does not exist',
      verses: createVerses(DHAHABA),
      source: createSource([VERB, NOUN_WITHOUT_STEMS], [NOUN_OVERRIDE]),
      message: 'the word at 1:1:2 is not "dhahaba"',
    },
    {
      defect: 'a redundant override',
      verses: createVerses(DHAHABA, DHAHABA),
      source: createSource([NOUN], [NOUN_OVERRIDE]),
      message: 'the stem at 1:1:2 already resolves to this lemma',
    },
    {
      defect: 'an override with an unknown lemma',
      verses: createVerses(DHAHABA, DHAHABA),
      source: createSource([VERB], [NOUN_OVERRIDE]),
      message: 'dhahab (noun, root ذهب) is not in the lexicon',
    },
  ])('rejects $defect', ({ verses, source, message }) => {
    expect(() => compileLexicon(verses, source)).toThrow(message);
  });
});
