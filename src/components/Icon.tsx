import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, useColors } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({
  icon: Glyph,
  size = 22,
  color = 'textPrimary',
  fill = 'transparent',
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={colors[fill]} />
    </View>
  );
}
