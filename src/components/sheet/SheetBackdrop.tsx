import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '@/theme';

interface SheetBackdropProps {
  /** -1 while the sheet is closed and 0 while it is open. */
  animatedIndex: SharedValue<number>;
  dimsScreen: boolean;
  onPress: () => void;
}

export function SheetBackdrop({
  animatedIndex,
  dimsScreen,
  onPress,
}: SheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const maxOpacity = dimsScreen ? 0.45 : 0.04;
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, maxOpacity], 'clamp'),
  }));
  return (
    <Pressable
      role="button"
      aria-label={t('common.close')}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[{ flex: 1, backgroundColor: colors.backdrop }, fade]} />
    </Pressable>
  );
}
