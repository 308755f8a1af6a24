import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useContentPadding } from '@/hooks/useContentPadding';
import { spacing } from '@/theme';

interface ScrollContentProps {
  children: ReactNode;
  /** Full-width artwork that scrolls with the content. */
  header?: ReactNode;
}

export function ScrollContent({ children, header }: ScrollContentProps): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
      {header}
      <View style={[styles.content, contentPadding]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
