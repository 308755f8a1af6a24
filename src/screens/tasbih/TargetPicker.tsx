import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';
import { InputSheet } from '@/components/sheet/InputSheet';
import { Text } from '@/components/Text';
import { MAX_TARGET, MIN_TARGET, parseTarget, PRESET_TARGETS } from '@/domain/tasbih/tasbihSession';
import { useAppStore } from '@/store/StoresContext';

export function TargetPicker(): ReactElement {
  const { t } = useTranslation();
  const target = useAppStore('tasbih', state => state.target);
  const setTarget = useAppStore('tasbih', state => state.setTarget);
  const [isEnteringTarget, setIsEnteringTarget] = useState(false);
  return (
    <>
      <Text variant="label" color="textTertiary">
        {t('tasbih.target')}
      </Text>
      <SegmentedControl<number | 'custom'>
        label={t('tasbih.target')}
        options={[
          ...PRESET_TARGETS.map(value => ({ value, label: String(value) })),
          { value: 'custom', label: t('tasbih.custom.option') },
        ]}
        value={PRESET_TARGETS.find(preset => preset === target) ?? 'custom'}
        onChange={value => (value === 'custom' ? setIsEnteringTarget(true) : setTarget(value))}
      />
      {isEnteringTarget && (
        <InputSheet
          title={t('tasbih.custom.title')}
          label={t('tasbih.custom.label')}
          hint={t('tasbih.custom.hint')}
          errorMessage={t('tasbih.custom.invalid', { min: MIN_TARGET, max: MAX_TARGET })}
          defaultValue={String(target)}
          keyboardType="number-pad"
          parseValue={parseTarget}
          onSubmit={setTarget}
          onClose={() => setIsEnteringTarget(false)}
        />
      )}
    </>
  );
}
