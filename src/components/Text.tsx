import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, typography, useColors } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const LEFT_TO_RIGHT_MARK = '\u200E';
const STARTS_WITH_ARABIC = /^[^a-zA-ZÀ-ž]*[\u0600-\u06FF]/;

/** German text. It runs left to right, also when its first word is Arabic. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  align = 'left',
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  // Android ignores writingDirection and takes the direction from the first letter.
  const needsDirectionMark = typeof children === 'string' && STARTS_WITH_ARABIC.test(children);
  return (
    <NativeText
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, writingDirection: 'ltr' },
        style,
      ]}
    >
      {needsDirectionMark ? LEFT_TO_RIGHT_MARK + children : children}
    </NativeText>
  );
}
