import HandHeart from 'lucide-react-native/icons/hand-heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';

import { styles } from './PaywallScreen.styles';

const BENEFITS = [
  { name: 'topics', icon: Sparkles },
  { name: 'duas', icon: HandHeart },
] as const;

export function PremiumBenefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.benefits}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.benefit}>
          <IconTile icon={icon} />
          <View style={styles.grow}>
            <Text variant="title4">{t(`premium.benefits.${name}.title`)}</Text>
            <Text variant="caption" color="textTertiary">
              {t(`premium.benefits.${name}.text`)}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="caption" color="textTertiary">
        {t('premium.freeFeatures')}
      </Text>
    </View>
  );
}
