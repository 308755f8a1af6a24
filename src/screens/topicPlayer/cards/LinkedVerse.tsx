import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { VerseChip } from '@/components/quran/VerseChip';
import { Text } from '@/components/Text';
import { getVerse } from '@/content/quran';
import type { VerseReference } from '@/domain/quran/types';
import { formatStandaloneVerse } from '@/domain/quran/verseText';
import { useGermanText } from '@/hooks/useGermanText';

import { styles } from '../TopicPlayerScreen.styles';

export function LinkedVerse({ surah, ayah }: VerseReference): ReactElement {
  const germanText = useGermanText(getVerse({ surah, ayah }));
  return (
    <Card style={styles.linkedVerse}>
      <View style={styles.chips}>
        <VerseChip surah={surah} ayah={ayah} />
      </View>
      <Text color="textSecondary" numberOfLines={4}>
        {formatStandaloneVerse(germanText)}
      </Text>
    </Card>
  );
}
