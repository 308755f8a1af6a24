import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { separateRootLetters } from '@/domain/lexicon/rootLetters';
import type { Root } from '@/domain/lexicon/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { spacing } from '@/theme';

import { ArabicText } from '../ArabicText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';

export function RootSummary({ root }: { root: Root }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <Card variant="verse" style={styles.card}>
        <View style={styles.texts}>
          <Text variant="label" color="accentText">
            {t('word.root')}
          </Text>
          <Text variant="bodyStrong">{root.meaning}</Text>
        </View>
        <ArabicText size={26} color="brandText">
          {separateRootLetters(root.letters)}
        </ArabicText>
      </Card>
      <Button
        label={t('word.showOccurrences', { count: root.occurrenceCount })}
        onPress={() => navigation.push('Root', { letters: root.letters })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
