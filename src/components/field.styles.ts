import { createThemedStyles, fonts, radii, spacing } from '@/theme';

export const useFieldStyles = createThemedStyles(colors => ({
  frame: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.brandText },
  invalidFrame: { borderColor: colors.dangerText },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 110,
    maxHeight: 160,
    paddingRight: spacing.md,
    verticalAlign: 'top',
  },
}));
