import Constants from 'expo-constants';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/LinkRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionLabel>{t('settings.about')}</SectionLabel>
      <ListGroup>
        <LinkRow
          icon={Info}
          title={t('disclaimer.title')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
        <LinkRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <Text variant="caption" color="textTertiary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </>
  );
}
