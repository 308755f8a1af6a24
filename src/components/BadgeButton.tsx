import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from './Badge';
import { Touchable } from './Touchable';

interface BadgeButtonProps extends BadgeProps {
  onPress: () => void;
  'aria-label'?: string;
}

export function BadgeButton({
  label,
  icon,
  tone,
  ...touchableProps
}: BadgeButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps} style={styles.button}>
      <Badge label={label} icon={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center' } });
