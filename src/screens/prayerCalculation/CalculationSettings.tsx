import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { PickerRow } from '@/components/PickerRow';
import { MethodRow } from '@/components/prayer/MethodRow';
import { TIME_ICONS } from '@/components/prayer/timeIcons';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionLabel } from '@/components/SectionLabel';
import { ASR_MADHABS, type PrayerConfig, PRAYERS } from '@/domain/prayer/types';
import { useStores } from '@/store/StoresContext';

import { HijriOffsetSection } from './HijriOffsetSection';
import { OffsetRow } from './OffsetRow';

export function CalculationSettings({ config }: { config: PrayerConfig }): ReactElement {
  const { t } = useTranslation();
  const { setAsrMadhab } = useStores().prayerSettings.getState();
  return (
    <Screen>
      <ScreenHeader title={t('calculation.title')} />
      <ScrollContent>
        <ListGroup>
          <MethodRow config={config} />
          <PickerRow
            icon={TIME_ICONS.asr}
            label={t('calculation.asr')}
            options={ASR_MADHABS.map(value => ({
              value,
              ...t(`calculation.madhabs.${value}`, { returnObjects: true }),
            }))}
            value={config.asrMadhab}
            onChange={setAsrMadhab}
          />
        </ListGroup>
        <SectionLabel>{t('calculation.offset.section')}</SectionLabel>
        <ListGroup>
          {PRAYERS.map(prayer => (
            <OffsetRow key={prayer} prayer={prayer} />
          ))}
        </ListGroup>
        <HijriOffsetSection />
      </ScrollContent>
    </Screen>
  );
}
