import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { TextButton } from './TextButton';

export function DisclaimerLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <TextButton
      role="link"
      icon={Info}
      label={t('common.disclaimerLink')}
      variant="caption"
      color="textTertiary"
      onPress={() => navigation.navigate('Disclaimer')}
    />
  );
}
