import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

import { Icon } from './Icon';

export function IconTile({ icon }: { icon: LucideIcon }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon icon={icon} color="brandText" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.brandSurface,
  },
}));
