import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatVerseLabel, getVerse } from '@/content/quran';
import { isWordInRange } from '@/domain/quran/arabicWords';
import type { WordRangeReference } from '@/domain/quran/types';
import { formatStandaloneVerse } from '@/domain/quran/verseText';
import { useGermanText } from '@/hooks/useGermanText';
import { useAppStore } from '@/store/StoresContext';
import { spacing } from '@/theme';

import { Card } from '../Card';
import { Text } from '../Text';
import { VerseChip } from './VerseChip';
import { VerseWords } from './VerseWords';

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
  const fontSize = useAppStore('settings', state => state.fontSize);
  const verse = getVerse(reference);
  const germanText = useGermanText(verse);
  return (
    <Card variant="verse" style={styles.card}>
      <VerseWords
        verse={verse}
        size={fontSize}
        align="center"
        isHighlighted={position => isWordInRange(position, reference)}
      />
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

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  translation: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
});
