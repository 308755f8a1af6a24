import { createThemedStyles, radii, spacing } from '@/theme';

export const useStyles = createThemedStyles(colors => ({
  sky: { padding: spacing.lg, borderRadius: radii.card, boxShadow: `0 0 0 1px ${colors.outline}` },
  crescent: { position: 'absolute', top: spacing.lg, right: spacing.xl },
  titles: { marginRight: 52, marginBottom: spacing.lg },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.nightSurface,
  },
  prayer: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.input - spacing.xs,
  },
  nextPrayer: { backgroundColor: colors.accent },
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1 },
  tileTitle: { marginTop: spacing.md },
}));
