import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/theme';

export function Crescent({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={style}>
      <Svg width={40} height={40}>
        <Path d="M17 1.2A19 19 0 1 0 37 28.5A17.5 17.5 0 0 1 17 1.2Z" fill={colors.accent} />
      </Svg>
    </View>
  );
}
