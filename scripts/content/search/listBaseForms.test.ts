import { listBaseForms } from './listBaseForms';

const WORD_CLASSES = {
  nouns: new Set(['kind', 'kindern', 'gebet', 'nacht', 'herr', 'herren']),
  lowercaseWords: new Set(['glauben', 'glaubten', 'geben', 'vergeben', 'aufnehmen', 'nach']),
  irregularVerbs: [
    ['geb', 'gib', 'gab'],
    ['nehm', 'nimm', 'nahm', 'nomm'],
  ],
};

it.each([
  ['kindern', 'kind'],
  ['herren', 'herr'],
  ['glaubt', 'glauben'],
  ['geglaubt', 'glauben'],
  ['vergibt', 'vergeben'],
  ['aufgenommen', 'aufnehmen'],
  ['dankbarer', 'dankbar'],
])('reduces %s to %s', (word, expected) => {
  expect(listBaseForms(word, WORD_CLASSES)).toEqual([expected]);
});

it.each(['gebet', 'nacht'])('does not take the noun %s for a verb form', word => {
  expect(listBaseForms(word, WORD_CLASSES)).toEqual([word]);
});
