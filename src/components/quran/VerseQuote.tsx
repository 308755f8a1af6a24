import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';

import { formatVerseLabel, getVerse } from '@/content/quran';
import { isWordInRange, splitArabicWords } from '@/domain/quran/arabicWords';
import type { WordRangeReference } from '@/domain/quran/types';
import { formatStandaloneVerse } from '@/domain/quran/verseText';
import { useGermanText } from '@/hooks/useGermanText';
import { useAppStore } from '@/store/StoresContext';
import { createThemedStyles, spacing } from '@/theme';

import { ArabicText } from '../ArabicText';
import { Card } from '../Card';
import { Text } from '../Text';
import { VerseChip } from './VerseChip';

interface VerseQuoteProps {
  /** Its word range, if any, is highlighted. */
  reference: WordRangeReference;
  showsTranslation?: boolean;
  linksToReader?: boolean;
}

/** A whole verse on a cream card. */
export function VerseQuote({
  reference,
  showsTranslation = true,
  linksToReader = true,
}: VerseQuoteProps): ReactElement {
  const styles = useStyles();
  const fontSize = useAppStore('settings', state => state.fontSize);
  const verse = getVerse(reference);
  const germanText = useGermanText(verse);
  return (
    <Card variant="verse" style={styles.card}>
      <ArabicText size={fontSize} align="center">
        {splitArabicWords(verse).flatMap(({ position, text, leadingSign, trailingSign }) => [
          position === 1 ? leadingSign : ' ',
          <NativeText key={position} style={isWordInRange(position, reference) && styles.highlight}>
            {text}
          </NativeText>,
          trailingSign,
        ])}
      </ArabicText>
      {showsTranslation && (
        <View style={styles.translation}>
          <Text variant="bodyStrong" align="center">
            {formatStandaloneVerse(germanText)}
          </Text>
          {linksToReader ? (
            <VerseChip surah={verse.surah} ayah={verse.ayah} />
          ) : (
            <Text variant="caption" color="textTertiary">
              {formatVerseLabel(verse)}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingVertical: spacing.md },
  highlight: {
    color: colors.brandText,
    backgroundColor: colors.brandSurface,
    borderRadius: spacing.sm,
  },
  translation: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
}));
