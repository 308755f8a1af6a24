import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { contentColumn, spacing } from '@/theme';

import { Chip } from './Chip';
import type { SelectionProps } from './selection';

/** A horizontally scrolling filter that spans the screen's width. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={contentColumn}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {options.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
