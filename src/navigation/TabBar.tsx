import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { contentColumn, createThemedStyles, radii, spacing, useColors } from '@/theme';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  function selectTab({ key, name }: Route<string>): void {
    // The focused tab's list scrolls to the top on this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          const color = focused ? 'brandText' : 'textTertiary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={focused}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <View aria-hidden style={[styles.icon, focused && styles.focusedIcon]}>
                {tabBarIcon?.({ focused, color: colors[color], size: 22 })}
              </View>
              {/* Five labels share the width, so they keep their size, as in the system's tab bar. */}
              <Text variant="small" color={color} allowFontScaling={false}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  icon: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  focusedIcon: { backgroundColor: colors.brandSurface },
}));
