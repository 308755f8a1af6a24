import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DuaPhrase } from '@/components/DuaPhrase';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { getDua } from '@/content/duas';

import { useStyles } from './TodayScreen.styles';

interface ClosingDuaSheetProps {
  duaId: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ClosingDuaSheet({ duaId, onConfirm, onClose }: ClosingDuaSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dua = getDua(duaId);
  return (
    <Sheet title={t('today.closing.title')} showsTitle={false} onClose={onClose}>
      <View style={styles.duaIcon}>
        <Icon icon={MoonStar} size={24} color="accent" />
      </View>
      <View>
        <Text role="heading" variant="title2" align="center">
          {t('today.closing.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('today.closing.subtitle')}
        </Text>
      </View>
      <Card variant="verse" style={styles.textCard}>
        <DuaPhrase phrase={dua} isCentered />
        <Text variant="caption" color="textTertiary" align="center">
          {dua.sourceNote}
        </Text>
      </Card>
      <Button label={t('today.closing.amin')} onPress={onConfirm} />
    </Sheet>
  );
}
