import CircleCheck from 'lucide-react-native/icons/circle-check';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useServices } from '@/services/ServicesContext';

import { styles } from './DuaDetailScreen.styles';

export function RepeatCounter({ repeatCount }: { repeatCount: number }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [spokenCount, setSpokenCount] = useState(0);
  const isComplete = spokenCount === repeatCount;

  function incrementCount(): void {
    if (isComplete) return;
    setSpokenCount(spokenCount + 1);
    if (spokenCount + 1 === repeatCount) void haptics.playVibration();
  }

  return (
    <View aria-live="polite" style={styles.counter}>
      <Button
        icon={isComplete ? CircleCheck : Repeat}
        variant={isComplete ? 'accent' : 'primary'}
        label={t(isComplete ? 'duas.counterComplete' : 'duas.counter', {
          spokenCount,
          repeatCount,
        })}
        onPress={incrementCount}
      />
    </View>
  );
}
