import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { Dua } from '@/domain/duas/types';
import { useSharing } from '@/hooks/useSharing';

import { styles } from './DuaDetailScreen.styles';

export function DuaSource({ dua }: { dua: Dua }): ReactElement {
  const { t } = useTranslation();
  const { copyText, shareText } = useSharing();
  const quotation = [dua.title, dua.arabic, dua.transliteration, dua.german, dua.sourceNote].join(
    '\n\n',
  );
  return (
    <Card style={styles.sourceRow}>
      <View style={styles.source}>
        <Text variant="label" color="textTertiary">
          {t('duas.source')}
        </Text>
        <Text variant="bodyStrong">{dua.sourceNote}</Text>
      </View>
      <IconButton icon={Copy} label={t('common.copy')} onPress={() => copyText(quotation)} />
      <IconButton icon={Share2} label={t('common.share')} onPress={() => shareText(quotation)} />
    </Card>
  );
}
