import type { ReactElement } from 'react';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/theme';

/** A bar that fills its container's width. `progress` runs from 0 to 1. */
export function ProgressBar({ progress }: { progress: number }): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Bar
      progress={progress}
      animated={!isMotionReduced}
      width={null}
      height={6}
      borderWidth={0}
      color={colors.brand}
      unfilledColor={colors.outlineStrong}
    />
  );
}
