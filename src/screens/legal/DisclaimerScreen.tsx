import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/LinkRow';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionLabel } from '@/components/SectionLabel';
import { useSharing } from '@/hooks/useSharing';

import { TextSections } from './TextSections';

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useSharing();
  return (
    <Screen>
      <ScreenHeader title={t('disclaimer.title')} />
      <ScrollContent>
        <TextSections sections={t('disclaimer.sections', { returnObjects: true })} />
        <SectionLabel>{t('disclaimer.creditsTitle')}</SectionLabel>
        <ListGroup>
          {t('disclaimer.credits', { returnObjects: true }).map(({ title, text, url }) => (
            <LinkRow key={title} title={title} subtitle={text} onPress={() => openUrl(url)} />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
