import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import type { SelectionProps } from './selection';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'textPrimary' : 'textTertiary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.input,
    backgroundColor: colors.controlTrack,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 3,
    borderColor: colors.controlTrack,
  },
  selected: { backgroundColor: colors.controlThumb },
}));
