import { createThemedStyles, radii, spacing } from '@/theme';

export const useStyles = createThemedStyles(colors => ({
  artwork: { alignItems: 'center', justifyContent: 'center' },
  crescent: { position: 'absolute', top: '19%', right: '11%' },
  texts: { gap: spacing.sm, paddingTop: spacing.xl, paddingHorizontal: spacing.sm },
  failure: { gap: spacing.md },
  steps: { flexDirection: 'row', justifyContent: 'center', gap: 6, marginBottom: spacing.lg },
  step: { width: 26, height: 6, borderRadius: radii.pill, backgroundColor: colors.outlineStrong },
  activeStep: { backgroundColor: colors.brand },
}));
