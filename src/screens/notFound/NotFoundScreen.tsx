import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundView } from '@/components/NotFoundView';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return <NotFoundView title={t('notFound.title')} message={t('notFound.message')} />;
}
