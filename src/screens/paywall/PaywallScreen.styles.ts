import { StyleSheet } from 'react-native';

import { contentColumn, spacing } from '@/theme';

export const styles = StyleSheet.create({
  heading: {
    ...contentColumn,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
  crescent: { position: 'absolute', top: -spacing.lg, right: spacing.xxl },
  benefits: { gap: spacing.md, marginTop: spacing.md, marginBottom: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
  stack: { gap: spacing.sm },
  loading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxl },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});
