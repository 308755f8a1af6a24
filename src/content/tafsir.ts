import { getElementAt } from '@/domain/getElementAt';
import {
  SURAH_COUNT,
  type SurahIntroduction,
  type TafsirNote,
  type VerseReference,
} from '@/domain/quran/types';

import { loaders } from './generated/tafsir';
import { loadChunk } from './loadChunk';
import { getSurah } from './quran';

export function getSurahIntroduction(surah: number): SurahIntroduction {
  return getElementAt(require('./generated/introductions.json'), surah - 1);
}

/** Every verse lies in exactly one passage, which the content build guarantees. */
export function getTafsirNote({ surah, ayah }: VerseReference): TafsirNote {
  const notes = loadChunk<TafsirNote[]>(loaders, surah);
  return getElementAt(
    notes,
    notes.findIndex(note => ayah <= note.ayahTo),
  );
}

export function getPreviousTafsirNote({ surah, ayahFrom }: TafsirNote): TafsirNote | null {
  if (ayahFrom > 1) return getTafsirNote({ surah, ayah: ayahFrom - 1 });
  if (surah === 1) return null;
  return getTafsirNote({ surah: surah - 1, ayah: getSurah(surah - 1).verseCount });
}

export function getNextTafsirNote({ surah, ayahTo }: TafsirNote): TafsirNote | null {
  if (ayahTo < getSurah(surah).verseCount) return getTafsirNote({ surah, ayah: ayahTo + 1 });
  if (surah === SURAH_COUNT) return null;
  return getTafsirNote({ surah: surah + 1, ayah: 1 });
}
