import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { EightPointStar } from './art/EightPointStar';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_STAR_SIZE = 150;
const STAR_HEIGHT_RATIO = 0.17;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The next step, usually a Button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const starSize = Math.min(MAX_STAR_SIZE, useSafeAreaFrame().height * STAR_HEIGHT_RATIO);
  return (
    <View style={styles.container}>
      <View style={[styles.artwork, { marginTop: starSize - MAX_STAR_SIZE / 2 }]}>
        <EightPointStar size={starSize} fill="verseSurface" stroke="verseOutline" strokeWidth={1.5}>
          <Icon icon={icon} size={starSize / 3} color="accentEdge" />
        </EightPointStar>
      </View>
      <Text role="heading" variant="title3" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  artwork: { alignItems: 'center', marginBottom: spacing.md },
  message: { marginBottom: spacing.md },
});
