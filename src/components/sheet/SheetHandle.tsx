import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(colors => ({
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.outlineStrong,
  },
}));
