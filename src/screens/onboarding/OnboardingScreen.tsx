import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SwipeArea } from '@/components/SwipeArea';
import { Text } from '@/components/Text';
import { getElementAt } from '@/domain/getElementAt';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useAppStore } from '@/store/StoresContext';

import { LocationActions } from './LocationActions';
import { OnboardingArtwork } from './OnboardingArtwork';
import { useStyles } from './OnboardingScreen.styles';

const PANELS = [
  { name: 'purpose', icon: BookOpen },
  { name: 'disclaimer', icon: GraduationCap },
  { name: 'location', icon: MapPin },
] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  const [panelIndex, setPanelIndex] = useState(0);
  const panel = getElementAt(PANELS, panelIndex);

  useHardwareBack(() => showAdjacentPanel(-1), panelIndex > 0);

  function showAdjacentPanel(step: number): void {
    if (PANELS[panelIndex + step]) setPanelIndex(panelIndex + step);
  }

  return (
    <Screen hasNightHeader>
      <SwipeArea onSwipe={showAdjacentPanel}>
        <ScrollContent header={<OnboardingArtwork icon={panel.icon} />}>
          <View aria-live="polite" style={styles.texts}>
            <Text variant="label" color="brandText" align="center">
              {t(`onboarding.${panel.name}.label`)}
            </Text>
            <Text role="heading" variant="title1" align="center">
              {t(`onboarding.${panel.name}.title`)}
            </Text>
            <Text color="textSecondary" align="center">
              {t(`onboarding.${panel.name}.message`)}
            </Text>
          </View>
        </ScrollContent>
      </SwipeArea>
      <Footer>
        <View
          accessible
          role="img"
          aria-label={t('onboarding.step', { step: panelIndex + 1, stepCount: PANELS.length })}
          style={styles.steps}
        >
          {PANELS.map(({ name }) => (
            <View key={name} style={[styles.step, name === panel.name && styles.activeStep]} />
          ))}
        </View>
        {panel.name === 'location' ? (
          <LocationActions onComplete={() => updateSettings({ hasCompletedOnboarding: true })} />
        ) : (
          <Button label={t('common.continue')} onPress={() => showAdjacentPanel(1)} />
        )}
      </Footer>
    </Screen>
  );
}
