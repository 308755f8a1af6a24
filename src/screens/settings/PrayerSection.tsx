import Bell from 'lucide-react-native/icons/bell';
import Calculator from 'lucide-react-native/icons/calculator';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/LinkRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { getEffectiveMethod } from '@/domain/prayer/methods';
import { countReminders } from '@/domain/prayer/prayerSettings';
import { useLocationName } from '@/hooks/usePrayerConfig';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppStore } from '@/store/StoresContext';

export function PrayerSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const locationName = useLocationName();
  const method = useAppStore('prayerSettings', state =>
    getEffectiveMethod(state.method, state.countryCode),
  );
  const reminderCount = useAppStore('prayerSettings', countReminders);
  return (
    <>
      <SectionLabel>{t('settings.prayer')}</SectionLabel>
      <ListGroup>
        <LinkRow
          icon={MapPin}
          title={t('location.title')}
          value={locationName}
          onPress={() => navigation.navigate('CitySearch')}
        />
        <LinkRow
          icon={Calculator}
          title={t('calculation.title')}
          value={t(`prayer.methods.${method}`)}
          onPress={() => navigation.navigate('PrayerCalculation')}
        />
        <LinkRow
          icon={Bell}
          title={t('reminders.title')}
          value={t('reminders.summary', { count: reminderCount })}
          onPress={() => navigation.navigate('Reminders')}
        />
      </ListGroup>
    </>
  );
}
