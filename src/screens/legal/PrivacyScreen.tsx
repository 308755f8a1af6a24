import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';

import { TextSections } from './TextSections';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} />
      <ScrollContent>
        <TextSections sections={t('privacy.sections', { returnObjects: true })} />
      </ScrollContent>
    </Screen>
  );
}
