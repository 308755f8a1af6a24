import { createThemedStyles, spacing } from '@/theme';

export const useStyles = createThemedStyles(colors => ({
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginBottom: -spacing.sm,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  notices: { gap: spacing.sm, paddingBottom: spacing.xs },
  pending: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  result: { gap: spacing.xs, paddingTop: spacing.md },
  resultHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  rootMeaning: { flex: 1 },
  highlight: {
    color: colors.onAccent,
    backgroundColor: colors.searchHighlight,
    borderRadius: spacing.xs,
  },
}));
