import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusBarBackdrop } from '@/components/art/StatusBarBackdrop';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { PaywallHeader } from './PaywallHeader';
import { styles } from './PaywallScreen.styles';
import { PlanOptions } from './PlanOptions';
import { PremiumBenefits } from './PremiumBenefits';
import { usePlans } from './usePlans';
import { usePurchaseFlow } from './usePurchaseFlow';

export function Paywall(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const trackEvent = useAnalytics();
  const planSelection = usePlans();
  const { activeRequest, notice, buyPlan, restorePurchases } = usePurchaseFlow();
  const plan = planSelection.selectedPlan;

  useEffect(() => trackEvent('paywall_viewed'), [trackEvent]);

  return (
    <Screen hasNightHeader>
      <ScrollContent header={<PaywallHeader />}>
        <PremiumBenefits />
        <PlanOptions {...planSelection} />
        <View style={styles.links}>
          <TextButton
            variant="captionStrong"
            label={t(
              activeRequest === 'restoring' ? 'premium.restoring' : 'premium.restorePurchases',
            )}
            disabled={activeRequest !== null}
            onPress={restorePurchases}
          />
          <TextButton
            role="link"
            variant="captionStrong"
            label={t('premium.terms')}
            onPress={() => navigation.navigate('Terms')}
          />
          <TextButton
            role="link"
            variant="captionStrong"
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </View>
      </ScrollContent>
      <Footer>
        <View style={styles.stack}>
          {notice && <Notice {...notice} />}
          {plan && (
            <>
              <Button
                variant="accent"
                label={t(
                  activeRequest === 'buying'
                    ? 'premium.buying'
                    : `premium.periods.${plan.period}.subscribe`,
                )}
                isBusy={activeRequest === 'buying'}
                disabled={activeRequest === 'restoring'}
                onPress={() => buyPlan(plan.productId)}
              />
              <Text variant="caption" color="textTertiary" align="center">
                {t(`premium.periods.${plan.period}.renewal`, { price: plan.formattedPrice })}
              </Text>
            </>
          )}
        </View>
      </Footer>
      <StatusBarBackdrop />
    </Screen>
  );
}
