import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { spacing } from '@/theme';

import { Card } from '../Card';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

interface ExplanationCardProps {
  title: string;
  text: string;
  sourceName: string;
}

export function ExplanationCard({ title, text, sourceName }: ExplanationCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="title4">
        {title}
      </Text>
      <Text color="textSecondary">{text}</Text>
      <View style={styles.footer}>
        <Text variant="caption" color="textTertiary" style={styles.source}>
          {t('common.basedOn', { sourceName })}
        </Text>
        <TextButton
          role="link"
          label={t('common.disclaimerShortLink')}
          variant="captionStrong"
          onPress={() => navigation.navigate('Disclaimer')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  source: { flex: 1 },
});
