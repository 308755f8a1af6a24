const MIN_STEM_LENGTH = 3;
/** In each list, the ending that leaves the shortest stem comes first. */
const NOUN_ENDINGS = [/ern$/, /(?<=s)se[ns]?$/, /e[nrs]$/, /[es]$/, /(?<=e[lr]?|u)n$/, /(?<=e)r$/];
const ADJECTIVE_ENDINGS = [/e[mnrs]?$/];
const VERB_ENDINGS = [/ete(n|t|st)?$/, /te(n|t|st)?$/, /es?t$/, /st$/, /en$/, /[ent]$/, /$/];
const VERB_PREFIX =
  /^(|be|emp|ent|er|ge|ver|zer|ab|an|auf|aus|bei|ein|fort|(her|hin)(ab|an|auf|aus|ein|vor)?|mit|nach|nieder|uber|um|unter|vor|weg|wider|zu|zuruck|zusammen)$/;
/** Frequent words that would pass for the infinitive of "warten" and "seit". */
const NON_INFINITIVES = ['waren', 'seien'];

/** All words are folded. A word such as "glauben" is in both sets. */
export interface WordClasses {
  nouns: Set<string>;
  lowercaseWords: Set<string>;
  /** The stems of each verb, the infinitive's first. */
  irregularVerbs: string[][];
}

function listStems(word: string, endings: RegExp[]): string[] {
  return endings
    .filter(ending => ending.test(word))
    .map(ending => word.replace(ending, ''))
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
  { nouns, lowercaseWords, irregularVerbs }: WordClasses,
): string | undefined {
  const stems = listStems(word, VERB_ENDINGS).flatMap(stem => [removeParticiplePrefix(stem), stem]);
  const candidates = [...stems.flatMap(stem => listInfinitiveStems(stem, irregularVerbs)), ...stems]
    .map(stem => (/(e[lr]|[aou])$/.test(stem) ? `${stem}n` : `${stem}en`))
    .filter(candidate => !NON_INFINITIVES.includes(candidate));
  // Some infinitives occur only as a noun: "zum Waschen".
  return (
    candidates.find(candidate => lowercaseWords.has(candidate)) ??
    candidates.find(candidate => nouns.has(candidate))
  );
}

/**
 * Returns one base form per part of speech that the word occurs as. A base form has to occur in
 * the texts too, which keeps "Nacht" apart from "nach".
 */
export function listBaseForms(word: string, wordClasses: WordClasses): string[] {
  const { nouns, lowercaseWords } = wordClasses;
  const baseForms = new Set<string>();
  if (nouns.has(word)) {
    baseForms.add(listStems(word, NOUN_ENDINGS).find(stem => nouns.has(stem)) ?? word);
  }
  if (lowercaseWords.has(word) || !nouns.has(word)) {
    const [adjectiveStem] = listStems(word, ADJECTIVE_ENDINGS);
    baseForms.add(findInfinitive(word, wordClasses) ?? adjectiveStem ?? word);
  }
  return [...baseForms];
}
