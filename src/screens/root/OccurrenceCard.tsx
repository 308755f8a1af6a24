import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';

import { ArabicText } from '@/components/ArabicText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatVerseLabel, getVerse } from '@/content/quran';
import type { WordLocation } from '@/domain/lexicon/types';
import { getWordContext } from '@/domain/lexicon/wordContext';
import { useGermanText } from '@/hooks/useGermanText';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useStyles } from './RootScreen.styles';

export function OccurrenceCard({ surah, ayah, position }: WordLocation): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const verse = getVerse({ surah, ayah });
  const { before, word, after, germanExcerpt } = getWordContext(
    verse,
    position,
    useGermanText(verse),
  );
  return (
    <Card style={styles.occurrence} onPress={() => navigation.push('Reader', { surah, ayah })}>
      <View style={styles.occurrenceHeader}>
        <Text variant="bodyStrong">{formatVerseLabel(verse)}</Text>
        <Icon icon={ChevronRight} size={18} color="textTertiary" />
      </View>
      <ArabicText size={22}>
        {before} <NativeText style={styles.highlight}>{word}</NativeText> {after}
      </ArabicText>
      <Text color="textSecondary">{germanExcerpt}</Text>
    </Card>
  );
}
