import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PickerRow } from '@/components/PickerRow';
import { MethodRow } from '@/components/prayer/MethodRow';
import { TIME_ICONS } from '@/components/prayer/timeIcons';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionLabel } from '@/components/SectionLabel';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { formatIsoDate } from '@/domain/calendar/dates';
import { MAX_HIJRI_OFFSET_DAYS } from '@/domain/prayer/prayerSettings';
import { ASR_MADHABS, type PrayerConfig, PRAYERS } from '@/domain/prayer/types';
import { useClockValue } from '@/hooks/useClockValue';
import { useHijriDateLabel } from '@/hooks/useHijriDateLabel';
import { useStores } from '@/store/StoresContext';

import { formatSignedNumber } from './formatSignedNumber';
import { OffsetRow } from './OffsetRow';

export function CalculationSettings({ config }: { config: PrayerConfig }): ReactElement {
  const { t } = useTranslation();
  const { setAsrMadhab, setHijriOffsetDays } = useStores().prayerSettings.getState();
  const hijriDateLabel = useHijriDateLabel(useClockValue(formatIsoDate));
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
        <SectionLabel>{t('calculation.hijri.section')}</SectionLabel>
        <ListGroup>
          <ListRow
            icon={MoonStar}
            title={t('calculation.hijri.label')}
            subtitle={hijriDateLabel ?? undefined}
          >
            <Stepper
              label={t('calculation.hijri.label')}
              value={config.hijriOffsetDays}
              min={-MAX_HIJRI_OFFSET_DAYS}
              max={MAX_HIJRI_OFFSET_DAYS}
              formatValue={formatSignedNumber}
              onChange={setHijriOffsetDays}
            />
          </ListRow>
        </ListGroup>
        <Text variant="caption" color="textTertiary">
          {t('calculation.hijri.hint')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
