import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

/** The actions of a sheet, three to a row. */
export function ActionTiles({ actions }: { actions: Action[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {actions.map(({ label, icon, onPress, isDestructive }) => (
        <Touchable key={label} onPress={onPress} style={styles.tile}>
          <Icon icon={icon} color={isDestructive ? 'dangerText' : 'brandText'} />
          <Text
            variant="captionStrong"
            align="center"
            color={isDestructive ? 'dangerText' : 'textPrimary'}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
}));
