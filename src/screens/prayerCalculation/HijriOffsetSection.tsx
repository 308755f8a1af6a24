import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { MAX_HIJRI_OFFSET_DAYS } from '@/domain/prayer/prayerSettings';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useHijriDateLabel } from '@/hooks/useHijriDateLabel';
import { useAppStore } from '@/store/StoresContext';

import { formatSignedNumber } from './formatSignedNumber';

/** Needs no location, like the Hijri date on Today. */
export function HijriOffsetSection(): ReactElement {
  const { t } = useTranslation();
  const { hijriOffsetDays, setHijriOffsetDays } = useAppStore('prayerSettings', state => state);
  const hijriDateLabel = useHijriDateLabel(useCurrentDate());
  return (
    <>
      <SectionLabel>{t('calculation.hijri.section')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon={MoonStar}
          title={t('calculation.hijri.label')}
          subtitle={hijriDateLabel ?? undefined}
        >
          <Stepper
            label={t('calculation.hijri.label')}
            value={hijriOffsetDays}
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
    </>
  );
}
