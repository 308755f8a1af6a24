import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionCardProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** Shown at the right edge. */
  children?: ReactNode;
}

export function OptionCard({
  label,
  description,
  isSelected,
  onPress,
  role = 'radio',
  children,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'brandText' : 'textTertiary'}
      />
      <View style={styles.texts}>
        <Text variant="rowTitle">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textTertiary">
            {description}
          </Text>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandSurface },
  texts: { flex: 1 },
}));
