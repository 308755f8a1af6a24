import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ArabicText } from '@/components/ArabicText';
import { NumberBadge } from '@/components/quran/NumberBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { IndexEntry } from './indexEntries';
import { useStyles } from './QuranScreen.styles';

interface IndexRowProps {
  entry: IndexEntry;
  entryCount: number;
}

export function IndexRow({ entry, entryCount }: IndexRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Reader', entry.start)}
      style={[
        styles.row,
        entry.number === 1 && styles.firstRow,
        entry.number === entryCount && styles.lastRow,
      ]}
    >
      <NumberBadge number={entry.number} />
      <View style={styles.grow}>
        <Text variant="title4">{entry.title}</Text>
        <Text variant="caption" color="textTertiary">
          {entry.subtitle}
        </Text>
      </View>
      <ArabicText size={23} color="brandText">
        {entry.nameArabic}
      </ArabicText>
    </Touchable>
  );
}
