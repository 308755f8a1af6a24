import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { TextButton } from '../TextButton';

export function CrisisHelpLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <TextButton
      role="link"
      icon={HeartHandshake}
      label={t('crisis.title')}
      onPress={() => navigation.navigate('CrisisHelp')}
    />
  );
}
