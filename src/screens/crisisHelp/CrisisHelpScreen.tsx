import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CrisisSupport } from '@/components/crisis/CrisisSupport';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function CrisisHelpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('crisis.title')} />
      <CrisisSupport />
    </Screen>
  );
}
