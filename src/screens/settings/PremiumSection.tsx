import { format } from 'date-fns/format';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/LinkRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useIsPremiumActive } from '@/hooks/useIsPremiumActive';
import { useSharing } from '@/hooks/useSharing';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/store/StoresContext';

export function PremiumSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { billing } = useServices();
  const { openUrl } = useSharing();
  const isPremiumActive = useIsPremiumActive();
  const entitlement = useAppStore('entitlement', state => state.entitlement);
  const periodEnd =
    entitlement?.expiresAt &&
    t(entitlement.willRenew ? 'premium.renewsOn' : 'premium.validUntil', {
      date: format(entitlement.expiresAt, 'dd.MM.yyyy'),
    });
  return (
    <>
      <SectionLabel>{t('premium.section')}</SectionLabel>
      <ListGroup>
        {isPremiumActive ? (
          <ListRow icon={Sparkles} title={t('premium.active')} subtitle={periodEnd} />
        ) : (
          <LinkRow
            icon={Sparkles}
            title={t('premium.name')}
            subtitle={t('premium.summary')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        <LinkRow
          icon={ExternalLink}
          title={t('premium.manage')}
          onPress={() => openUrl(billing.getManagementUrl(entitlement?.productId))}
        />
      </ListGroup>
    </>
  );
}
