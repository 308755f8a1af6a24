import { useCallback } from 'react';

import type { AnalyticsEvent } from '@/api/ContentApi';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/store/StoresContext';

/** Returns a function that sends an event, but only after the user has turned analytics on. */
export function useAnalytics(): (name: AnalyticsEvent['name']) => void {
  const { api } = useServices();
  const { settings } = useStores();
  return useCallback(
    name => {
      const { isAnalyticsEnabled, installId } = settings.getState();
      // A failed event is dropped, because a queue would store usage data on the device.
      if (isAnalyticsEnabled) api.sendEvent({ installId, name }).catch(() => {});
    },
    [api, settings],
  );
}
