import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CrisisHelpLink } from '@/components/crisis/CrisisHelpLink';
import { LinkRow } from '@/components/LinkRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { useSharing } from '@/hooks/useSharing';

import { TextPage } from './TextPage';

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useSharing();
  return (
    <TextPage
      title={t('disclaimer.title')}
      sections={t('disclaimer.sections', { returnObjects: true })}
    >
      <CrisisHelpLink />
      <SectionLabel>{t('disclaimer.creditsTitle')}</SectionLabel>
      <ListGroup>
        {t('disclaimer.credits', { returnObjects: true }).map(({ title, text, url }) => (
          <LinkRow key={title} title={title} subtitle={text} onPress={() => openUrl(url)} />
        ))}
      </ListGroup>
    </TextPage>
  );
}
