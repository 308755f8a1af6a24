import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While enabled on the focused screen, Android's back button calls `onPress` and nothing else. */
export function useHardwareBack(onPress: () => void, isEnabled = true): void {
  const isActive = useIsFocused() && isEnabled;
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
