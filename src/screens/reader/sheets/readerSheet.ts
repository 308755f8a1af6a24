import type { Verse } from '@/domain/quran/types';

export interface SelectedWord {
  verse: Verse;
  position: number;
}

/** The sheet that is open in the Reader. */
export type ReaderSheet =
  | { type: 'layout' | 'jump' | 'introduction' }
  | { type: 'actions' | 'explanation' | 'lists' | 'note'; verse: Verse }
  | ({ type: 'word' } & SelectedWord);
