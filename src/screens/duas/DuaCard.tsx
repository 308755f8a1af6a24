import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArabicText } from '@/components/ArabicText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Dua } from '@/domain/duas/types';
import { useIsLocked } from '@/hooks/useIsLocked';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { spacing } from '@/theme';

const PREVIEW_WORD_COUNT = 3;

function getOpeningWords(arabic: string): string {
  const words = arabic.split(' ');
  if (words.length <= PREVIEW_WORD_COUNT) return arabic;
  return `${words.slice(0, PREVIEW_WORD_COUNT).join(' ')} …`;
}

export function DuaCard({ dua }: { dua: Dua }): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const isLocked = useIsLocked(dua);
  return (
    <Card style={styles.card} onPress={() => navigation.navigate('DuaDetail', { duaId: dua.id })}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="title4">{dua.title}</Text>
          <Text variant="caption" color="textTertiary">
            {dua.occasion}
          </Text>
        </View>
        {isLocked ? (
          <Badge tone="gold" icon={Lock} label={t('premium.section')} />
        ) : (
          <Icon icon={ChevronRight} size={20} color="textTertiary" />
        )}
      </View>
      <ArabicText size={23} color="brandText">
        {getOpeningWords(dua.arabic)}
      </ArabicText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
