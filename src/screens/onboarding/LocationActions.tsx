import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useGpsRequest } from '@/hooks/useGpsRequest';

import { useStyles } from './OnboardingScreen.styles';

export function LocationActions({ onComplete }: { onComplete: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isPending, notice, requestLocation } = useGpsRequest(onComplete);

  if (notice) {
    return (
      <View style={styles.failure}>
        <Notice message={t('onboarding.location.failed')} />
        <Button label={t('common.continue')} onPress={onComplete} />
      </View>
    );
  }
  return (
    <>
      <Button
        icon={LocateFixed}
        label={t('location.useGps')}
        isBusy={isPending}
        onPress={requestLocation}
      />
      <TextButton label={t('onboarding.location.skip')} onPress={onComplete} />
    </>
  );
}
