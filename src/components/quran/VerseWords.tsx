import type { ReactElement } from 'react';
import { type GestureResponderEvent, Text as NativeText } from 'react-native';

import { splitArabicWords } from '@/domain/quran/arabicWords';
import type { Verse } from '@/domain/quran/types';
import { createThemedStyles, spacing } from '@/theme';

import { ArabicText, type ArabicTextProps } from '../ArabicText';

export interface VerseWordsProps extends Pick<ArabicTextProps, 'size' | 'align'> {
  verse: Verse;
  isHighlighted: (position: number) => boolean;
  onWordPress?: (position: number, event: GestureResponderEvent) => void;
  /** A word takes the touch from its parent, so it has to forward the long press. */
  onLongPress?: () => void;
}

/** The running Arabic text of a verse. Pause signs are neither highlighted nor tappable. */
export function VerseWords({
  verse,
  isHighlighted,
  onWordPress,
  onLongPress,
  ...textProps
}: VerseWordsProps): ReactElement {
  const styles = useStyles();
  return (
    <ArabicText {...textProps}>
      {splitArabicWords(verse).flatMap(({ position, text, leadingSign, trailingSign }) => [
        position === 1 ? leadingSign : ' ',
        <NativeText
          key={position}
          onPress={onWordPress && (event => onWordPress(position, event))}
          onLongPress={onLongPress}
          style={isHighlighted(position) && styles.highlight}
        >
          {text}
        </NativeText>,
        trailingSign,
      ])}
    </ArabicText>
  );
}

const useStyles = createThemedStyles(colors => ({
  highlight: {
    color: colors.brandText,
    backgroundColor: colors.brandSurface,
    borderRadius: spacing.sm,
  },
}));
