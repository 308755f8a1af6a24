import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum touch size, and pressed and disabled states. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
