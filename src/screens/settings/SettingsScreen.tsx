import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';

import { AboutSection } from './AboutSection';
import { DataSection } from './DataSection';
import { PrayerSection } from './PrayerSection';
import { PremiumSection } from './PremiumSection';
import { ReadingSection } from './ReadingSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollContent>
        <ReadingSection />
        <PrayerSection />
        <DataSection />
        <PremiumSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
