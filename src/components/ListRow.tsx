import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown at the right, or below the title when both do not fit. */
  value?: string;
  icon?: LucideIcon;
  /** The control or indicator at the right edge. */
  children?: ReactNode;
}

/** The layout of a row in a ListGroup. LinkRow and SwitchRow make it pressable. */
export function ListRow({ title, subtitle, value, icon, children }: ListRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color="brandText" />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant="rowTitle">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textTertiary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && <Text color="textTertiary">{value}</Text>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  titles: { flexShrink: 1 },
});
