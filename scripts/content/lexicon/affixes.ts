/** Stems of different classes take different affixes, so each class is its own namespace. */
export type StemClass = 'uninflected' | 'verbal' | 'nominal';

/** A word is a sentence prefix, a prefix, a stem, an ending and a suffix; each affix is optional. */
export interface Paradigm {
  stemClass: StemClass;
  prefixes: readonly string[];
  endings: readonly string[];
  suffixes: readonly string[];
  /** The stem must start with a person marker, which is normalized to `y`. */
  hasPersonMarker?: boolean;
}

function parseOptionalAffixes(spaceSeparatedAffixes: string): string[] {
  return ['', ...spaceSeparatedAffixes.split(' ')];
}

/** The interrogative, "and", "so" and the emphatic la-. */
export const SENTENCE_PREFIXES = parseOptionalAffixes('wa fa fawa la wala fala ’a ’awa ’afa');

export const PERSON_MARKER = /^[ytn’](?=[auāū])/;

const PRONOUNS = 'hu hi hā humā himā hum him humu himu hunna hinna ka ki kumā kum kumu kunna nā';
const POSSESSIVE_SUFFIXES = parseOptionalAffixes(`${PRONOUNS} ī iya ya`);
const OBJECT_SUFFIXES = parseOptionalAffixes(`${PRONOUNS} nī ni niya`);
const NOMINAL_ENDINGS = parseOptionalAffixes('u a i un an in ā ay ayi āni ayni ū ī ūna īna');

/** The order decides between candidate stems of equal length. */
export const PARADIGMS: readonly Paradigm[] = [
  {
    stemClass: 'uninflected',
    prefixes: parseOptionalAffixes('bi li ka yā'),
    endings: [''],
    suffixes: parseOptionalAffixes(`${PRONOUNS} ī iya ya nī`),
  },
  // Perfect and imperative.
  {
    stemClass: 'verbal',
    prefixes: [''],
    endings: parseOptionalAffixes(
      'a at ati ā atā ū aw awu na ta ti tu nā tumā tum tumu tumū tunna i ī',
    ),
    suffixes: OBJECT_SUFFIXES,
  },
  // Without the article.
  {
    stemClass: 'nominal',
    prefixes: parseOptionalAffixes('bi li ka yā'),
    endings: NOMINAL_ENDINGS,
    suffixes: POSSESSIVE_SUFFIXES,
  },
  // With the article.
  {
    stemClass: 'nominal',
    prefixes: ['l', 'bil', 'lil', 'kal'],
    endings: NOMINAL_ENDINGS,
    suffixes: [''],
  },
  // Imperfect.
  {
    stemClass: 'verbal',
    prefixes: parseOptionalAffixes('sa li l'),
    endings: parseOptionalAffixes('u a i ā āni ū ūna ī īna na aw awu awna anna unna'),
    suffixes: OBJECT_SUFFIXES,
    hasPersonMarker: true,
  },
];
