import type { ReactElement } from 'react';
import { type GestureResponderEvent, Text as NativeText } from 'react-native';

import { splitArabicWords } from '@/domain/quran/arabicWords';
import type { Verse } from '@/domain/quran/types';
import { createThemedStyles } from '@/theme';

import { ArabicText, type ArabicTextProps } from '../ArabicText';

export interface TappableVerseProps extends Pick<ArabicTextProps, 'size' | 'align'> {
  verse: Verse;
  selectedPosition: number | null;
  onWordPress: (position: number, event: GestureResponderEvent) => void;
  /** A word takes the touch from its parent, so it has to forward the long press. */
  onLongPress?: () => void;
}

/** The running Arabic text of a verse. Words can be tapped, and pause signs cannot. */
export function TappableVerse({
  verse,
  selectedPosition,
  onWordPress,
  onLongPress,
  ...textProps
}: TappableVerseProps): ReactElement {
  const styles = useStyles();
  return (
    <ArabicText {...textProps}>
      {splitArabicWords(verse).flatMap(({ position, text, leadingSign, trailingSign }) => [
        position === 1 ? leadingSign : ' ',
        <NativeText
          key={position}
          onPress={event => onWordPress(position, event)}
          onLongPress={onLongPress}
          style={position === selectedPosition && styles.selectedWord}
        >
          {text}
        </NativeText>,
        trailingSign,
      ])}
    </ArabicText>
  );
}

const useStyles = createThemedStyles(colors => ({
  selectedWord: { color: colors.brandText, backgroundColor: colors.brandSurface },
}));
