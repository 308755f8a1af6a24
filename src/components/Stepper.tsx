import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** The name of the value, for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  formatValue = String,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="title4" align="center" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 38 },
});
