import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NoticeProps } from '@/components/Notice';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useToast } from '@/hooks/useToast';
import { useStores } from '@/store/StoresContext';

interface PurchaseFlow {
  activeRequest: 'buying' | 'restoring' | null;
  /** Explains why the last request did not unlock premium. */
  notice: NoticeProps | null;
  buyPlan(productId: string): Promise<void>;
  restorePurchases(): Promise<void>;
}

export function usePurchaseFlow(): PurchaseFlow {
  const { t } = useTranslation();
  const { entitlement } = useStores();
  const showToast = useToast();
  const trackEvent = useAnalytics();
  const [activeRequest, setActiveRequest] = useState<PurchaseFlow['activeRequest']>(null);
  const [notice, setNotice] = useState<NoticeProps | null>(null);

  async function buyPlan(productId: string): Promise<void> {
    setActiveRequest('buying');
    const outcome = await entitlement.getState().buyPlan(productId);
    setActiveRequest(null);
    if (outcome === 'purchased') {
      trackEvent('purchase_completed');
      showToast(t('premium.activated'));
    } else {
      setNotice({
        tone: outcome === 'failed' ? 'error' : 'info',
        message: t(`premium.purchase.${outcome}`),
      });
    }
  }

  async function restorePurchases(): Promise<void> {
    setActiveRequest('restoring');
    const outcome = await entitlement.getState().restorePurchases();
    setActiveRequest(null);
    if (outcome === 'restored') {
      showToast(t('premium.activated'));
    } else {
      setNotice({
        tone: outcome === 'failed' ? 'error' : 'info',
        message: t(`premium.restore.${outcome}`),
      });
    }
  }

  return { activeRequest, notice: activeRequest ? null : notice, buyPlan, restorePurchases };
}
