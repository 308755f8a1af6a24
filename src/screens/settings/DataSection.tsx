import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/LinkRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionLabel>{t('settings.data')}</SectionLabel>
      <ListGroup>
        <LinkRow
          icon={Archive}
          title={t('backup.title')}
          subtitle={t('settings.backupHint')}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListGroup>
    </>
  );
}
