import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGpsRequest } from '@/hooks/useGpsRequest';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ScrollContent } from '../ScrollContent';

interface LocationRequiredViewProps {
  title: string;
  /** The part of the tool that needs no location. */
  children?: ReactNode;
}

/** The whole screen for a tool that has no location yet. */
export function LocationRequiredView({ title, children }: LocationRequiredViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isPending, notice, requestLocation } = useGpsRequest();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>
        <EmptyState
          icon={MapPin}
          title={t('location.requiredTitle')}
          message={t('location.requiredMessage')}
        >
          {notice && <Notice {...notice} />}
          <Button
            label={t('location.chooseCity')}
            onPress={() => navigation.navigate('CitySearch')}
          />
          <Button
            variant="secondary"
            icon={LocateFixed}
            label={t('location.useGps')}
            isBusy={isPending}
            onPress={requestLocation}
          />
        </EmptyState>
        {children}
      </ScrollContent>
    </Screen>
  );
}
