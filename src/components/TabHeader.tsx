import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { HeaderBar } from './HeaderBar';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function TabHeader({ title, subtitle, action }: TabHeaderProps): ReactElement {
  return (
    <HeaderBar>
      <View style={styles.titles}>
        <Text role="heading" variant="title1">
          {title}
        </Text>
        {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
      </View>
      {action}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1, paddingBottom: spacing.xs } });
