import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { TRANSLATIONS, type Verse } from '@/domain/quran/types';
import { getGermanText } from '@/domain/quran/verseText';
import { spacing } from '@/theme';

export function TranslationComparison({ verse }: { verse: Verse }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.columns}>
      {TRANSLATIONS.map(translation => (
        <View key={translation} style={styles.column}>
          <Text role="heading" variant="label" color="accentText">
            {t(`translations.${translation}.name`)}
          </Text>
          <Text color="textSecondary">{getGermanText(verse, translation)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg, marginTop: spacing.xs },
  column: { flex: 1, gap: spacing.xs },
});
