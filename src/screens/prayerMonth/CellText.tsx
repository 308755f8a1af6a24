import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/Text';

/** One line of text that shrinks to the width of its column. */
export function CellText({ style, ...textProps }: TextProps): ReactElement {
  // iOS scales only the font, so text with a fixed line height may never fit.
  return (
    <Text
      {...textProps}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[style, { lineHeight: undefined }]}
    />
  );
}
