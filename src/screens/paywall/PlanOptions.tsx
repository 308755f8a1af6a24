import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { OptionCard } from '@/components/OptionCard';
import { Text } from '@/components/Text';
import { formatMonthlyEquivalent } from '@/domain/premium/plans';
import { useColors } from '@/theme';

import { styles } from './PaywallScreen.styles';
import type { PlanSelection } from './usePlans';

export function PlanOptions({
  isLoading,
  plans,
  selectedPlan,
  selectPlan,
  reloadPlans,
}: PlanSelection): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  if (isLoading) {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator aria-hidden color={colors.brandText} />
        <Text color="textSecondary">{t('premium.loadingPlans')}</Text>
      </Card>
    );
  }
  if (plans.length === 0) {
    return (
      <Notice
        icon={WifiOff}
        message={t('premium.plansUnavailable')}
        action={{ label: t('common.retry'), onPress: reloadPlans }}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('premium.plansLabel')} style={styles.stack}>
      {plans.map(plan => {
        const price = formatMonthlyEquivalent(plan);
        return (
          <OptionCard
            key={plan.productId}
            label={t(`premium.periods.${plan.period}.name`)}
            description={price === null ? undefined : t('premium.monthlyPrice', { price })}
            isSelected={plan === selectedPlan}
            onPress={() => selectPlan(plan)}
          >
            <Text variant="title4">{plan.formattedPrice}</Text>
          </OptionCard>
        );
      })}
    </View>
  );
}
