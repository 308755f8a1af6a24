import { contentColumn, createThemedStyles, radii, spacing } from '@/theme';

export const useStyles = createThemedStyles(colors => ({
  banner: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  leftCell: { flex: 1, paddingRight: spacing.md / 2, paddingBottom: spacing.md },
  rightCell: { flex: 1, paddingLeft: spacing.md / 2, paddingBottom: spacing.md },
  tile: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  cover: { minHeight: 98, justifyContent: 'center', borderRadius: 0 },
  coverBadges: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    gap: spacing.xs,
  },
  newBadge: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  lock: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.nightSurface },
  texts: { flexGrow: 1, gap: 2, padding: spacing.md },
  title: { flexGrow: 1, lineHeight: 20 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
