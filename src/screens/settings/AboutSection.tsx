import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/LinkRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/ServicesContext';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { version } = useServices().appInfo;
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
        <LinkRow
          icon={FileText}
          title={t('terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <LinkRow
          icon={Scale}
          title={t('imprint.title')}
          onPress={() => navigation.navigate('Imprint')}
        />
      </ListGroup>
      <Text variant="caption" color="textTertiary" align="center">
        {t('settings.version', { version })}
      </Text>
    </>
  );
}
