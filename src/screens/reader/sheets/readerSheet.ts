import type { Verse } from '@/domain/quran/types';

export interface SelectedWord {
  verse: Verse;
  position: number;
  /** Where the tap that opened the sheet landed on the screen. */
  tapPageY?: number;
}

/** The sheet that is open in the Reader. */
export type ReaderSheet =
  | { type: 'layout' | 'jump' | 'introduction' }
  | { type: 'actions' | 'explanation' | 'lists' | 'note'; verse: Verse }
  | ({ type: 'word' } & SelectedWord);
