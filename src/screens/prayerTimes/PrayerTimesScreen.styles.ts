import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

export const useStyles = createThemedStyles(colors => ({
  header: { marginBottom: spacing.sm },
  grow: { flex: 1 },
  hero: {
    minHeight: 206,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.xxl,
    paddingBottom: 44,
  },
  arc: { position: 'absolute', top: 0, bottom: spacing.lg, left: spacing.md, right: spacing.md },
  dayPager: { padding: spacing.sm },
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  nextRow: { backgroundColor: colors.brandSurface },
  name: { flex: 1, marginLeft: spacing.sm },
  bell: { minWidth: MIN_TOUCH_SIZE },
}));
