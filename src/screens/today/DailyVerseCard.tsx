import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { BookmarkButton } from '@/components/collection/BookmarkButton';
import { TappableVerse } from '@/components/quran/TappableVerse';
import { VerseChip } from '@/components/quran/VerseChip';
import { WordSheet } from '@/components/quran/WordSheet';
import { Text } from '@/components/Text';
import type { Verse } from '@/domain/quran/types';
import { formatVerseKey } from '@/domain/quran/verseReference';
import { formatStandaloneVerse } from '@/domain/quran/verseText';
import { useGermanText } from '@/hooks/useGermanText';
import { useAppStore } from '@/store/StoresContext';

import { useStyles } from './TodayScreen.styles';

interface DailyVerseCardProps {
  label: string;
  verse: Verse;
}

export function DailyVerseCard({ label, verse }: DailyVerseCardProps): ReactElement {
  const styles = useStyles();
  const fontSize = useAppStore('settings', state => state.fontSize);
  const germanText = useGermanText(verse);
  const [wordPosition, setWordPosition] = useState<number | null>(null);
  return (
    <Card variant="verse" style={styles.verseCard}>
      <View style={styles.verseCardHeader}>
        <Text role="heading" variant="label" color="accentText" style={styles.grow}>
          {label}
        </Text>
        <BookmarkButton kind="verse" targetId={formatVerseKey(verse)} variant="plain" />
      </View>
      <TappableVerse
        verse={verse}
        size={fontSize}
        align="center"
        selectedPosition={wordPosition}
        onWordPress={position => setWordPosition(position)}
      />
      <Text variant="translationStrong" align="center">
        {formatStandaloneVerse(germanText)}
      </Text>
      <View style={styles.centered}>
        <VerseChip surah={verse.surah} ayah={verse.ayah} />
      </View>
      {wordPosition !== null && (
        <WordSheet
          verse={verse}
          position={wordPosition}
          onPositionChange={setWordPosition}
          onClose={() => setWordPosition(null)}
        />
      )}
    </Card>
  );
}
