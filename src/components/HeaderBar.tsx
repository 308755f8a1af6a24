import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, spacing } from '@/theme';

/** A row of controls directly below the status bar. */
export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
