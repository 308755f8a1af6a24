import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Crescent } from '@/components/art/Crescent';
import { NightHeader } from '@/components/art/NightHeader';
import { HeaderBar } from '@/components/HeaderBar';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { styles } from './PaywallScreen.styles';

export function PaywallHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <NightHeader>
      <HeaderBar>
        <IconButton
          icon={X}
          label={t('common.close')}
          variant="night"
          onPress={() => navigation.goBack()}
        />
      </HeaderBar>
      <View style={styles.heading}>
        <Crescent style={styles.crescent} />
        <Text variant="label" color="accent">
          {t('premium.name')}
        </Text>
        <Text role="heading" variant="title1" color="onNight">
          {t('premium.headline')}
        </Text>
      </View>
    </NightHeader>
  );
}
