import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** When set, the chip is one option of a radio group. Otherwise it is a button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'textPrimary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={17} color={color} />}
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
