import { contentColumn, createThemedStyles, spacing } from '@/theme';

export const useStyles = createThemedStyles(colors => ({
  header: {
    ...contentColumn,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingVertical: 9,
  },
  todayRow: { backgroundColor: colors.brandSurface },
  ramadanRow: { backgroundColor: colors.accentSurface },
  dayCell: { flex: 1.15 },
  cell: { flex: 1, alignItems: 'center', gap: 2 },
}));
