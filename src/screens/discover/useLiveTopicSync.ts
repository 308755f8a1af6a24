import { useEffect } from 'react';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/store/StoresContext';

/** Fetches topics when the screen becomes visible, and on every change for as long as it is. */
export function useLiveTopicSync(): void {
  const { api } = useServices();
  const syncTopics = useAppStore('topics', state => state.syncTopics);
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (!isVisible) return;
    void syncTopics();
    return api.subscribeToTopicChanges(syncTopics);
  }, [api, isVisible, syncTopics]);
}
