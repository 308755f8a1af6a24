import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

/** Replaces the library's background, which has an English accessibility label. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles(colors => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.outlineStrong}, 0 -6px 24px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
