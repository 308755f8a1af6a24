import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Hadith } from '@/domain/today/types';

import { useStyles } from './TodayScreen.styles';

interface HadithCardProps {
  label: string;
  hadith: Hadith;
}

export function HadithCard({ label, hadith }: HadithCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.textCard}>
      <Text role="heading" variant="label" color="textTertiary">
        {label}
      </Text>
      <Text variant="translation">{hadith.textGerman}</Text>
      <View>
        <Text variant="caption" color="textTertiary">
          {t('today.hadith.narrator', { narrator: hadith.narrator })}
        </Text>
        <Text variant="captionStrong" color="textSecondary">
          {t(hadith.isExcerpt ? 'today.hadith.excerptSource' : 'today.hadith.source', {
            collection: t(`today.hadith.collections.${hadith.collection}`),
            number: hadith.number,
            grading: t(`today.hadith.gradings.${hadith.grading}`),
          })}
        </Text>
      </View>
    </Card>
  );
}
