import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColorName, contentColumn, spacing, useColors } from '@/theme';

interface FooterProps {
  children: ReactNode;
  background?: ColorName;
}

/** Controls pinned above the home indicator. */
export function Footer({ children, background = 'transparent' }: FooterProps): ReactElement {
  const colors = useColors();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View style={{ backgroundColor: colors[background], paddingBottom }}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
