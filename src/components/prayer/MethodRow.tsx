import Calculator from 'lucide-react-native/icons/calculator';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getEffectiveMethod } from '@/domain/prayer/methods';
import type { PrayerConfig } from '@/domain/prayer/types';

import { LinkRow } from '../LinkRow';
import { MethodSheet } from './MethodSheet';

export function MethodRow({ config }: { config: PrayerConfig }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const method = getEffectiveMethod(config.method, config.countryCode);
  return (
    <>
      <LinkRow
        icon={Calculator}
        title={t('calculation.method')}
        value={t(`prayer.methods.${method}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MethodSheet config={config} onClose={() => setIsOpen(false)} />}
    </>
  );
}
