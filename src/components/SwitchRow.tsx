import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radii } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Omit<ListRowProps, 'children' | 'value'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

const THUMB_TRAVEL = 20;

/** The whole row is the switch, because the platform's own is smaller than a touch target. */
export function SwitchRow({ isOn, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps}>
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      </ListRow>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { width: 50, padding: 2, borderRadius: radii.pill, backgroundColor: colors.outlineStrong },
  activeTrack: { backgroundColor: colors.brand },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.onBrand },
}));
