import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { ARABIC_LINE_HEIGHT_RATIO, type ColorName, fonts, useColors } from '@/theme';

export interface ArabicTextProps extends NativeTextProps {
  size: number;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function ArabicText({
  size,
  color = 'textPrimary',
  align = 'right',
  style,
  ...textProps
}: ArabicTextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...textProps}
      lang="ar"
      accessibilityLanguage="ar"
      style={[
        {
          fontFamily: fonts.arabic,
          fontSize: size,
          lineHeight: Math.ceil(size * ARABIC_LINE_HEIGHT_RATIO),
          color: colors[color],
          textAlign: align,
          writingDirection: 'rtl',
        },
        style,
      ]}
    />
  );
}
