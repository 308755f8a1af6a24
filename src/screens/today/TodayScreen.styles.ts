import { contentColumn, createThemedStyles, radii, spacing } from '@/theme';

const VERSE_CARD_OVERLAP = 52;

export const useStyles = createThemedStyles(colors => ({
  header: { paddingBottom: VERSE_CARD_OVERLAP + spacing.lg },
  nextPrayer: {
    ...contentColumn,
    alignItems: 'flex-start',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  nextPrayerTime: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  grow: { flex: 1 },
  verseCard: { marginTop: -VERSE_CARD_OVERLAP, gap: spacing.xs, paddingVertical: spacing.sm },
  verseCardHeader: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  centered: { alignItems: 'center' },
  textCard: { gap: spacing.sm },
  duaIcon: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.nightRaised,
  },
  completion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    backgroundColor: colors.brandSurface,
  },
}));
