import { createThemedStyles, spacing } from '@/theme';

export const useStyles = createThemedStyles(colors => ({
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
  banner: { gap: spacing.md, padding: spacing.lg },
  selectedLemma: { backgroundColor: colors.brandSurface },
  occurrence: { paddingVertical: spacing.md },
  occurrenceHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  highlight: {
    color: colors.onAccent,
    backgroundColor: colors.searchHighlight,
    borderRadius: spacing.sm,
  },
}));
