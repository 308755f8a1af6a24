import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 60;

interface SwipeAreaProps {
  children: ReactNode;
  /** 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (step: 1 | -1) => void;
}

export function SwipeArea({ children, onSwipe }: SwipeAreaProps): ReactElement {
  const gesture = Gesture.Pan()
    .withTestId('card-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < SWIPE_DISTANCE) return;
      onSwipe(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
    </GestureDetector>
  );
}
