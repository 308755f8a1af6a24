import { useEffect } from 'react';

import { useAnalytics } from '@/hooks/useAnalytics';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/store/StoresContext';

/** Starts the requests that follow a launch. None of them blocks a screen. */
export function useLaunchTasks(): void {
  const { billing } = useServices();
  const trackEvent = useAnalytics();
  const syncTopics = useAppStore('topics', state => state.syncTopics);
  const refreshEntitlement = useAppStore('entitlement', state => state.refreshEntitlement);
  const synchronizeStores = useAppStore('persistence', state => state.synchronizeStores);

  useEffect(() => {
    void syncTopics();
    trackEvent('app_opened');
  }, [syncTopics, trackEvent]);

  // Retries failed reads and writes, for example after the user has freed disk space.
  useForegroundEffect(synchronizeStores);
  useForegroundEffect(refreshEntitlement);
  useEffect(() => billing.subscribe(refreshEntitlement), [billing, refreshEntitlement]);
}
