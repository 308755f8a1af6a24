import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { EightPointStar } from './art/EightPointStar';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The next step, usually a Button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>
        <EightPointStar size={140} fill="verseSurface" stroke="verseOutline" strokeWidth={1.5}>
          <Icon icon={icon} size={44} color="accentEdge" />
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
  artwork: { alignItems: 'center', marginTop: '12%', marginBottom: spacing.md },
  message: { marginBottom: spacing.md },
});
