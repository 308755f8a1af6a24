const MIN_STEM_LENGTH = 3;
const NOUN_ENDINGS = ['ern', 'sen', 'ses', 'en', 'er', 'es', 'se', 'e', 'n', 'r', 's'];
const ADJECTIVE_ENDINGS = ['en', 'er', 'es', 'em', 'e'];
const VERB_ENDINGS = ['', ...'e en n t et st est te ten tet test ete eten etet etest'.split(' ')];
const VERB_PREFIX =
  /^(|be|emp|ent|er|ge|ver|zer|ab|an|auf|aus|bei|ein|fort|(her|hin)(ab|an|auf|aus|ein|vor)?|mit|nach|nieder|uber|um|unter|vor|weg|wider|zu|zuruck|zusammen)$/;

/** All words are folded. A word such as "glauben" is in both sets. */
export interface Lexicon {
  nouns: Set<string>;
  lowercaseWords: Set<string>;
  /** The stems of each verb, the infinitive's first. */
  irregularVerbs: string[][];
}

function listStems(word: string, endings: string[]): string[] {
  return endings
    .filter(ending => word.endsWith(ending))
    .map(ending => word.slice(0, word.length - ending.length))
    .filter(stem => stem.length >= MIN_STEM_LENGTH);
}

/** "aufgenomm" yields "aufnomm". */
function removeParticiplePrefix(stem: string): string {
  const offset = stem.indexOf('ge');
  const hasPrefix = offset >= 0 && VERB_PREFIX.test(stem.slice(0, offset));
  return hasPrefix && stem.length - offset - 2 >= MIN_STEM_LENGTH ? stem.replace('ge', '') : stem;
}

/** "vergib" yields "vergeb". */
function listInfinitiveStems(stem: string, irregularVerbs: string[][]): string[] {
  return irregularVerbs.flatMap(verbStems =>
    verbStems
      .filter(verbStem => stem.endsWith(verbStem))
      .map(verbStem => stem.slice(0, -verbStem.length))
      .filter(prefix => VERB_PREFIX.test(prefix))
      .map(prefix => `${prefix}${verbStems[0]}`),
  );
}

function findInfinitive(
  word: string,
  { lowercaseWords, irregularVerbs }: Lexicon,
): string | undefined {
  const stems = listStems(word, VERB_ENDINGS).flatMap(stem => [removeParticiplePrefix(stem), stem]);
  return [...stems.flatMap(stem => listInfinitiveStems(stem, irregularVerbs)), ...stems]
    .map(stem => (/(e[lr]|[aou])$/.test(stem) ? `${stem}n` : `${stem}en`))
    .find(infinitive => lowercaseWords.has(infinitive));
}

/**
 * Returns one base form per part of speech that the word occurs as. A base form has to occur in
 * the texts too, which keeps "Nacht" apart from "nach".
 */
export function listBaseForms(word: string, lexicon: Lexicon): string[] {
  const { nouns, lowercaseWords } = lexicon;
  const baseForms = new Set<string>();
  if (nouns.has(word)) {
    baseForms.add(listStems(word, NOUN_ENDINGS).find(stem => nouns.has(stem)) ?? word);
  }
  if (lowercaseWords.has(word) || !nouns.has(word)) {
    const [adjectiveStem] = listStems(word, ADJECTIVE_ENDINGS);
    baseForms.add(findInfinitive(word, lexicon) ?? adjectiveStem ?? word);
  }
  return [...baseForms];
}
