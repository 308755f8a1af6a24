import { createThemedStyles, radii, spacing } from '@/theme';

export const useStyles = createThemedStyles(colors => ({
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
  grow: { flex: 1 },
  continuePanel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  continueArrow: {
    padding: 10,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.nightOutline,
    backgroundColor: colors.nightControl,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderBottomWidth: 0,
  },
}));
