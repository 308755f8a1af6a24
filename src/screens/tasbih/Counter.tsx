import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/store/StoresContext';

import { BeadRing } from './BeadRing';
import { styles } from './TasbihScreen.styles';

export function Counter(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { count, target, incrementCount } = useAppStore('tasbih', state => state);
  const hasReachedTarget = count >= target;

  function countTap(): void {
    if (incrementCount().hasJustReachedTarget) haptics.playVibration();
  }

  return (
    <Pressable
      role="button"
      aria-label={t('tasbih.counter', { tapCount: count, target })}
      onPress={countTap}
      style={styles.tapArea}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.ring, pressed && styles.pressedRing]}>
            <BeadRing count={count} target={target} />
            <Text
              variant={count < 1000 ? 'display' : 'headline'}
              color="onBrand"
              allowFontScaling={false}
            >
              {count}
            </Text>
            <Text variant="title4" color="onBrand">
              {t('tasbih.ofTarget', { target })}
            </Text>
          </View>
          <Text
            variant={hasReachedTarget ? 'bodyStrong' : 'body'}
            color={hasReachedTarget ? 'brandText' : 'textSecondary'}
            align="center"
          >
            {t(hasReachedTarget ? 'tasbih.targetReached' : 'tasbih.instruction')}
          </Text>
        </>
      )}
    </Pressable>
  );
}
