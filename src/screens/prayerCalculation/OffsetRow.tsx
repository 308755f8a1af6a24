import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/LinkRow';
import { TIME_ICONS } from '@/components/prayer/timeIcons';
import { InputSheet, PUNCTUATED_NUMBER_KEYBOARD } from '@/components/sheet/InputSheet';
import { MAX_OFFSET_MINUTES, parseOffsetMinutes } from '@/domain/prayer/prayerSettings';
import type { Prayer } from '@/domain/prayer/types';
import { useAppStore } from '@/store/StoresContext';

import { formatSignedNumber } from './formatSignedNumber';

export function OffsetRow({ prayer }: { prayer: Prayer }): ReactElement {
  const { t } = useTranslation();
  const offset = useAppStore('prayerSettings', state => state.offsetMinutes[prayer]);
  const setOffsetMinutes = useAppStore('prayerSettings', state => state.setOffsetMinutes);
  const [isOpen, setIsOpen] = useState(false);
  const prayerName = t(`prayer.names.${prayer}`);
  return (
    <>
      <LinkRow
        icon={TIME_ICONS[prayer]}
        title={prayerName}
        value={t('calculation.offset.value', { minutes: formatSignedNumber(offset) })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <InputSheet
          title={t('calculation.offset.title', { prayerName })}
          label={t('calculation.offset.label')}
          hint={t('calculation.offset.hint')}
          errorMessage={t('calculation.offset.invalid', { limit: MAX_OFFSET_MINUTES })}
          defaultValue={String(offset)}
          keyboardType={PUNCTUATED_NUMBER_KEYBOARD}
          parseValue={parseOffsetMinutes}
          onSubmit={minutes => setOffsetMinutes(prayer, minutes)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
