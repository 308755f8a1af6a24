import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, type TextVariant, typography } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  'aria-label'?: string;
  role?: 'button' | 'link';
  icon?: LucideIcon;
  color?: ColorName;
  variant?: TextVariant;
  disabled?: boolean;
}

export function TextButton({
  label,
  icon,
  role = 'button',
  color = 'brandText',
  variant = 'bodyStrong',
  ...touchableProps
}: TextButtonProps): ReactElement {
  return (
    <Touchable role={role} {...touchableProps} style={styles.button}>
      {icon && <Icon icon={icon} size={typography[variant].fontSize + 3} color={color} />}
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
