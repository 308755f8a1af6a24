import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { type ColorName, createThemedStyles, radii } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `night` is for buttons on artwork. */
  variant?: 'outlined' | 'plain' | 'night';
  color?: ColorName;
  fill?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color = variant === 'night' ? 'onNight' : 'textPrimary',
  fill,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, styles[variant]]}>
      <Icon icon={icon} color={color} fill={fill} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  outlined: { backgroundColor: colors.surface, borderColor: colors.outline },
  plain: { borderColor: colors.transparent },
  night: { backgroundColor: colors.nightControl, borderColor: colors.nightOutline },
}));
