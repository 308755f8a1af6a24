import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { OptionCard } from '../OptionCard';
import type { SelectionProps } from '../selection';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends SelectionProps<Value> {
  onClose: () => void;
}

/** A picker that applies a choice at once and closes. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(option => (
          <OptionCard
            key={option.label}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
