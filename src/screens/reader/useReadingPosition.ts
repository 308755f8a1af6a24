import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { VerseReference } from '@/domain/quran/types';
import { useAppStore } from '@/store/StoresContext';

/** Stores `initialVerse` as the reading position, and returns a function that stores a later one. */
export function useReadingPosition(initialVerse: VerseReference): (verse: VerseReference) => void {
  const setPosition = useAppStore('reading', state => state.setPosition);
  const currentVerseRef = useRef(initialVerse);

  // Another Reader higher in the stack overwrites the position, so every focus stores it again.
  useFocusEffect(useCallback(() => setPosition(currentVerseRef.current), [setPosition]));

  return verse => {
    currentVerseRef.current = verse;
    setPosition(verse);
  };
}
