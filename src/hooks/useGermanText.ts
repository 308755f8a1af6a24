import type { Verse } from '@/domain/quran/types';
import { getGermanText } from '@/domain/quran/verseText';
import { useAppStore } from '@/store/StoresContext';

/** Returns the verse in the translation that the user chose. */
export function useGermanText(verse: Verse): string {
  return useAppStore('settings', state => getGermanText(verse, state.translation));
}
