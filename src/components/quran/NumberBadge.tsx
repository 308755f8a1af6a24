import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { EightPointStar } from '../art/EightPointStar';
import { Text } from '../Text';

const BASE_SIZE = 38;

export function NumberBadge({ number }: { number: number }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <EightPointStar size={BASE_SIZE * fontScale} fill="brandSurface" stroke="brandOutline">
      <Text variant="small" color="brandText">
        {number}
      </Text>
    </EightPointStar>
  );
}
