import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ArabicText } from '@/components/ArabicText';
import type { TappableVerseProps } from '@/components/quran/TappableVerse';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { listVerseLemmas } from '@/content/lexicon';
import { getElementAt } from '@/domain/getElementAt';
import { splitArabicWords } from '@/domain/quran/arabicWords';

import { useStyles } from './ReaderScreen.styles';

/** Each word with its first meaning beneath it, flowing from right to left. */
export function WordByWordVerse({
  verse,
  size,
  selectedPosition,
  onWordPress,
  onLongPress,
}: TappableVerseProps): ReactElement {
  const styles = useStyles();
  const lemmas = listVerseLemmas(verse);
  return (
    <View style={styles.words}>
      {splitArabicWords(verse).map(({ position, text }) => (
        <Touchable
          key={position}
          onPress={event => onWordPress(position, event)}
          onLongPress={onLongPress}
          style={[styles.word, position === selectedPosition && styles.selectedWord]}
        >
          <ArabicText
            size={size}
            align="center"
            color={position === selectedPosition ? 'brandText' : 'textPrimary'}
          >
            {text}
          </ArabicText>
          <Text variant="caption" color="textSecondary" align="center">
            {getElementAt(lemmas, position - 1).meanings[0]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
