import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

import { useAppNavigation } from './useAppNavigation';

/** Opens the screen of a tapped reminder. */
export function useReminderTaps(): void {
  const { notifications } = useServices();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      notifications.subscribeToTaps(screen => {
        navigation.popTo('Tabs', { screen: 'Today' });
        if (screen === 'prayerTimes') navigation.navigate('PrayerTimes');
      }),
    [navigation, notifications],
  );
}
