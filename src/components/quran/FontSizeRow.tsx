import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '@/domain/settings';
import { useAppStore } from '@/store/StoresContext';

import { ListRow } from '../ListRow';
import { Stepper } from '../Stepper';

export function FontSizeRow(): ReactElement {
  const { t } = useTranslation();
  const { fontSize, updateSettings } = useAppStore('settings', state => state);
  return (
    <ListRow icon={ALargeSmall} title={t('reading.fontSize')}>
      <Stepper
        label={t('reading.fontSize')}
        value={fontSize}
        min={MIN_FONT_SIZE}
        max={MAX_FONT_SIZE}
        onChange={value => updateSettings({ fontSize: value })}
      />
    </ListRow>
  );
}
