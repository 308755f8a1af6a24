import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, spacing, useColors } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { face: 'brand', edge: 'brandEdge', content: 'onBrand' },
  secondary: { face: 'controlTrack', edge: 'outlineStrong', content: 'textPrimary' },
  accent: { face: 'accent', edge: 'accentEdge', content: 'onAccent' },
  danger: { face: 'danger', edge: 'dangerEdge', content: 'onBrand' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isBusy = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { face, edge, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor: colors[face], borderColor: colors[edge] }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon icon={icon} size={20} color={content} />}
      <Text variant="title4" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderBottomWidth: 4,
  },
  label: { flexShrink: 1 },
});
