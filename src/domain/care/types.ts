import type { VerseReference } from '../quran/types';

/**
 * The alternatives for one word, folded, with a space at each word boundary: " angst " matches
 * that word alone, and "angst " also matches compounds that end in it.
 */
export type Term = string[];

/** Terms that match adjacent tokens, in order. */
export type Sequence = Term[];

/** Sequences that must all occur in the query, in any order. */
export type Phrase = Sequence[];

export interface PhraseList {
  phrases: Phrase[];
  /** Tokens inside these sequences match no phrase. The rest of the query still can. */
  exceptions: Sequence[];
}

export interface CrisisRules extends PhraseList {
  /** Folded texts that match anywhere in the query, with up to one edit. */
  fuzzyTexts: string[];
  /** Beginnings of crisis phrases that are sensitive before their last word is started. */
  openings: Phrase[];
  /** Folded complete words that are also the prefix of a crisis word, such as "selbst". */
  ordinaryWords: string[];
}

export interface LifeSituation {
  id: string;
  title: string;
  verses: VerseReference[];
  /** True shows the link to the crisis notice above the verses. */
  linksToHelp: boolean;
}

export interface SituationRule {
  situation: LifeSituation;
  /** A feeling without its cause, which ranks below every other matching situation. */
  isGeneral: boolean;
  /** Match only in a personal query, or among neutral words. */
  keywords: Term;
  phrases: Phrase[];
}

export interface SituationContext {
  personalWords: Term;
  neutralWords: Term;
  exceptions: Sequence[];
  /** Marks a query as a quotation, a story or a doctrinal subject. */
  scripture: PhraseList;
}

export interface CareContent {
  fillerWords: string[];
  crisisVerses: VerseReference[];
  crisis: CrisisRules;
  ruling: PhraseList;
  situationRules: SituationRule[];
  situationContext: SituationContext;
}

export interface QueryAssessment {
  isCrisis: boolean;
  /** True for a half-typed crisis query, and for a complete one. */
  isPossibleCrisisPrefix: boolean;
  /** True when that prefix spans several words, as in "ich will mich tö". */
  isUnfinishedCrisisPhrase: boolean;
  situation: LifeSituation | null;
  asksForRuling: boolean;
}
