import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { type ColorName, createThemedStyles, radii } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outlined: 'textPrimary',
  plain: 'textPrimary',
  tinted: 'brandText',
  night: 'onNight',
} as const;

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `night` is for buttons on artwork. */
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  fill?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color = ICON_COLORS[variant],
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
  tinted: { backgroundColor: colors.brandSurface, borderColor: colors.brandSurface },
  night: { backgroundColor: colors.nightControl, borderColor: colors.nightOutline },
}));
