import { StyleSheet } from 'react-native';

import { contentColumn, spacing } from '@/theme';

export const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  dhikr: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  tapArea: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  ring: {
    flexGrow: 1,
    minHeight: 190,
    maxHeight: 380,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressedRing: { transform: [{ scale: 0.98 }] },
});
