import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

interface ContentPadding {
  paddingTop: number;
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Padding that centres scrolling content on a tablet and keeps it clear of the home indicator. */
export function useContentPadding(): ContentPadding {
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg + Math.max(0, (width - MAX_CONTENT_WIDTH) / 2),
    paddingBottom: spacing.lg + (isAboveTabBar ? 0 : insets.bottom),
  };
}
