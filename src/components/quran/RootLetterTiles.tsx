import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LATIN_CONSONANTS } from '@/domain/quran/arabicLetters';
import { createThemedStyles, radii, spacing } from '@/theme';

import { ArabicText } from '../ArabicText';
import { Text } from '../Text';

/** One cream tile per root letter, from right to left. */
export function RootLetterTiles({ letters }: { letters: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {[...letters].map((letter, index) => (
        <View key={index} style={styles.tile}>
          <ArabicText size={30} color="brandEdge" align="center">
            {letter}
          </ArabicText>
          <Text variant="bodyStrong" color="onAccent">
            {LATIN_CONSONANTS[letter]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row-reverse', justifyContent: 'center', gap: spacing.sm },
  tile: {
    width: 72,
    flexShrink: 1,
    alignItems: 'center',
    paddingBottom: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderBottomWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.cream,
  },
}));
