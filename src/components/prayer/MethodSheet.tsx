import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getEffectiveMethod, listAvailableMethods } from '@/domain/prayer/methods';
import { calculatePrayerDay } from '@/domain/prayer/prayerTimes';
import type { PrayerConfig } from '@/domain/prayer/types';
import { formatZonedTime } from '@/domain/prayer/zonedTime';
import { useZonedToday } from '@/hooks/useClockValue';
import { useLocationName } from '@/hooks/usePrayerConfig';
import { useAppStore } from '@/store/StoresContext';
import { spacing } from '@/theme';

import { Button } from '../Button';
import { OptionCard } from '../OptionCard';
import { Sheet } from '../sheet/Sheet';
import { Text } from '../Text';

/** The methods differ mainly in these two times. */
const COMPARED_PRAYERS = ['fajr', 'isha'] as const;

interface MethodSheetProps {
  config: PrayerConfig;
  onClose: () => void;
}

export function MethodSheet({ config, onClose }: MethodSheetProps): ReactElement {
  const { t } = useTranslation();
  const locationName = useLocationName();
  const setMethod = useAppStore('prayerSettings', state => state.setMethod);
  const today = useZonedToday(config.timeZone);
  const [selectedMethod, setSelectedMethod] = useState(
    getEffectiveMethod(config.method, config.countryCode),
  );

  function applyMethod(): void {
    setMethod(selectedMethod);
    onClose();
  }

  return (
    <Sheet
      title={t('calculation.methodQuestion')}
      subtitle={t('calculation.methodHint')}
      onClose={onClose}
    >
      <View style={styles.columns}>
        <Text variant="small" color="textTertiary" style={styles.location}>
          {t('calculation.todayIn', { locationName })}
        </Text>
        {COMPARED_PRAYERS.map(prayer => (
          <Text key={prayer} variant="small" color="textTertiary" align="right" style={styles.time}>
            {t(`prayer.names.${prayer}`)}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('calculation.method')} style={styles.options}>
        {listAvailableMethods(config.countryCode).map(method => {
          const { times } = calculatePrayerDay({ ...config, method }, today);
          return (
            <OptionCard
              key={method}
              label={t(`prayer.methods.${method}`)}
              description={
                method === 'DiyanetGermany' ? t('calculation.diyanetDescription') : undefined
              }
              isSelected={method === selectedMethod}
              onPress={() => setSelectedMethod(method)}
            >
              {COMPARED_PRAYERS.map(prayer => (
                <Text key={prayer} align="right" style={styles.time}>
                  {formatZonedTime(times[prayer], config.timeZone)}
                </Text>
              ))}
            </OptionCard>
          );
        })}
      </View>
      <Button label={t('common.apply')} onPress={applyMethod} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    marginBottom: -spacing.xs,
  },
  location: { flex: 1 },
  time: { minWidth: 42 },
  options: { gap: 6 },
});
