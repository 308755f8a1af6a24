import { assertUniqueValues } from '../assertions';
import { ContentError } from '../readContentFile';
import type { StemClass } from './affixes';
import type { LemmaRecord, LemmaReference } from './lexiconSchemas';
import type { StemCandidate } from './listStemCandidates';
import type { LexiconSource, Located } from './readLexiconSource';

export type LemmaEntry = Located<LemmaRecord> & { root: string | null };
export type StemEntry = Located<{ key: string; lemmaIndex: number }>;
export type OverrideEntry = Located<{ position: string; word: string; lemmaIndex: number }>;

export interface LexiconIndex {
  lemmas: LemmaEntry[];
  stemsByKey: Map<string, StemEntry>;
  overridesByPosition: Map<string, OverrideEntry>;
}

export function formatStemKey({ stem, stemClass }: StemCandidate): string {
  return `${stem} (${stemClass})`;
}

function formatLemmaKey({ root, transliteration, partOfSpeech }: LemmaReference): string {
  return `${transliteration} (${partOfSpeech}, root ${root})`;
}

function getStemClass({ partOfSpeech, root }: LemmaEntry): StemClass {
  switch (partOfSpeech) {
    case 'verb':
      return 'verbal';
    case 'noun':
    case 'adjective':
    case 'properNoun':
      return 'nominal';
    case 'preposition':
      // A preposition with a root, such as qabl, is a noun by origin and takes case endings.
      return root === null ? 'uninflected' : 'nominal';
    default:
      return 'uninflected';
  }
}

function indexStems(lemmas: LemmaEntry[]): Map<string, StemEntry> {
  const stems = lemmas.flatMap((lemma, lemmaIndex) =>
    lemma.stems.map((stem, stemIndex) => ({
      location: `${lemma.location}.stems.${stemIndex}`,
      key: formatStemKey({ stem, stemClass: getStemClass(lemma) }),
      lemmaIndex,
    })),
  );
  assertUniqueValues(
    'stem',
    stems.map(({ location, key }) => ({ location, value: key })),
  );
  return new Map(stems.map(stem => [stem.key, stem]));
}

function indexOverrides(
  records: LexiconSource['overrideRecords'],
  lemmas: LemmaEntry[],
): Map<string, OverrideEntry> {
  const lemmaKeys = lemmas.map(formatLemmaKey);
  const overrides = records.flatMap(({ location, word, lemma, positions }) => {
    const lemmaKey = formatLemmaKey(lemma);
    const lemmaIndex = lemmaKeys.indexOf(lemmaKey);
    if (lemmaIndex === -1) {
      throw new ContentError(`${location}, field lemma: ${lemmaKey} is not in the lexicon`);
    }
    return positions.map((position, positionIndex) => ({
      location: `${location}, field positions.${positionIndex}`,
      position,
      word,
      lemmaIndex,
    }));
  });
  assertUniqueValues(
    'position',
    overrides.map(({ location, position }) => ({ location, value: position })),
  );
  return new Map(overrides.map(override => [override.position, override]));
}

/** Builds the lookup tables. Throws `ContentError` on a duplicate root, lemma, stem or position. */
export function buildLexiconIndex({ rootRecords, overrideRecords }: LexiconSource): LexiconIndex {
  assertUniqueValues(
    'root',
    rootRecords.flatMap(({ location, root }) => (root === null ? [] : { location, value: root })),
  );

  const lemmas = rootRecords.flatMap(record =>
    record.lemmas.map((lemma, index) => ({
      ...lemma,
      root: record.root,
      location: `${record.location}, field lemmas.${index}`,
    })),
  );
  assertUniqueValues(
    'lemma',
    lemmas.map(lemma => ({ location: lemma.location, value: formatLemmaKey(lemma) })),
  );

  return {
    lemmas,
    stemsByKey: indexStems(lemmas),
    overridesByPosition: indexOverrides(overrideRecords, lemmas),
  };
}
