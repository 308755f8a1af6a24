import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

import { useToast } from './useToast';

interface Sharing {
  copyText(text: string): void;
  shareText(text: string): void;
  openUrl(url: string): void;
}

/** The sharing service, with a toast for a finished copy and for every failure. */
export function useSharing(): Sharing {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useToast();
  return {
    copyText(text) {
      sharing.copyText(text).then(
        () => showToast(t('common.copied')),
        () => showToast(t('common.copyFailed')),
      );
    },
    shareText(text) {
      sharing.shareText(text).catch(() => showToast(t('common.shareFailed')));
    },
    openUrl(url) {
      sharing.openUrl(url).catch(() => showToast(t('common.openFailed')));
    },
  };
}
