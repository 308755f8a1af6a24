import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextPage } from './TextPage';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextPage
      title={t('privacy.title')}
      sections={t('privacy.sections', { returnObjects: true })}
    />
  );
}
