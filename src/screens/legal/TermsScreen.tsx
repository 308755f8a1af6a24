import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextPage } from './TextPage';

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextPage title={t('terms.title')} sections={t('terms.sections', { returnObjects: true })} />
  );
}
