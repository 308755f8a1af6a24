import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  sky: { flex: 1 },
  bearingOnly: { marginTop: '30%', marginBottom: spacing.xl },
  compass: { overflow: 'hidden', alignSelf: 'center', aspectRatio: 1, marginVertical: spacing.xs },
});
