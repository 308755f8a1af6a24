import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { BackButton } from './BackButton';
import { HeaderBar } from './HeaderBar';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** An IconButton at the right edge. */
  action?: ReactNode;
  isOnNight?: boolean;
}

/** The header of a stacked screen: back button, centred title and an optional action. */
export function ScreenHeader({
  title,
  subtitle,
  action,
  isOnNight = false,
}: ScreenHeaderProps): ReactElement {
  return (
    <HeaderBar>
      <BackButton variant={isOnNight ? 'night' : 'outlined'} />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="title4"
          align="center"
          color={isOnNight ? 'onNight' : 'textPrimary'}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            align="center"
            color={isOnNight ? 'onNightMuted' : 'textTertiary'}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, marginHorizontal: -spacing.sm },
  action: { minWidth: MIN_TOUCH_SIZE },
});
