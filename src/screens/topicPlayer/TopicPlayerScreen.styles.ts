import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme';

export const styles = StyleSheet.create({
  grow: { flex: 1 },
  segments: { flex: 1, flexDirection: 'row', gap: 6 },
  heading: { gap: spacing.xs, marginTop: spacing.md },
  ornament: { alignItems: 'center', paddingVertical: spacing.xl },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  linkedVerse: { paddingTop: spacing.sm },
  options: { gap: spacing.sm },
  footer: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  feedback: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
