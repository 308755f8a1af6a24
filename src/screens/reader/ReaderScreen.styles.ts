import { contentColumn, createThemedStyles, radii, spacing } from '@/theme';

export const useStyles = createThemedStyles(colors => ({
  title: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  section: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  banner: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  verseRow: { ...contentColumn, borderTopWidth: 1, borderColor: colors.outline },
  verse: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  targetMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 4,
    backgroundColor: colors.accent,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -spacing.xs,
    marginRight: -spacing.md,
  },
  grow: { flex: 1 },
  inlineNote: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  words: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.sm,
    marginBottom: spacing.sm,
  },
  word: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingBottom: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedWord: { borderColor: colors.brand, backgroundColor: colors.brandSurface },
}));
