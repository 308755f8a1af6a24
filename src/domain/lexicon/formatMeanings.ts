import type { Lemma } from './types';

/** Joins the meanings with commas, or with semicolons when one contains a comma ("das, was"). */
export function formatMeanings({ meanings }: Pick<Lemma, 'meanings'>): string {
  return meanings.join(meanings.some(meaning => meaning.includes(',')) ? '; ' : ', ');
}
