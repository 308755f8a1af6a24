import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, useColors } from '@/theme';

export function Divider({ color = 'outline' }: { color?: ColorName }): ReactElement {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors[color] }} />;
}
