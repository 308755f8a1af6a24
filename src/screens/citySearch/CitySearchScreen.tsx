import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { LinkRow } from '@/components/LinkRow';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SearchHeader } from '@/components/SearchHeader';
import { searchCities } from '@/content/cities';
import type { City } from '@/domain/location/types';
import { useGpsRequest } from '@/hooks/useGpsRequest';
import type { StackScreenProps } from '@/navigation/routes';
import { useAppStore } from '@/store/StoresContext';

export function CitySearchScreen({ navigation }: StackScreenProps<'CitySearch'>): ReactElement {
  const { t } = useTranslation();
  const setCity = useAppStore('prayerSettings', state => state.setCity);
  const { isPending, notice, requestLocation } = useGpsRequest(closeScreen);
  const [query, setQuery] = useState('');
  const searchText = useDeferredValue(query.trim());
  const cities = useMemo(() => (searchText === '' ? null : searchCities(searchText)), [searchText]);

  function closeScreen(): void {
    // A GPS position can arrive after the user has left.
    if (navigation.isFocused()) navigation.goBack();
  }

  function selectCity(city: City): void {
    setCity(city);
    closeScreen();
  }

  return (
    <Screen>
      <SearchHeader
        label={t('location.search')}
        placeholder={t('location.search')}
        value={query}
        onChangeText={setQuery}
      />
      {cities ? (
        <CardList
          data={cities}
          scrollKey={searchText}
          keyExtractor={city => String(city.id)}
          renderItem={({ item: city }) => (
            <ListGroup>
              <LinkRow
                icon={MapPin}
                title={city.name}
                subtitle={city.regionName}
                onPress={() => selectCity(city)}
              />
            </ListGroup>
          )}
          ListEmptyComponent={
            <EmptyState
              icon={MapPinOff}
              title={t('location.notFoundTitle')}
              message={t('location.notFoundMessage')}
            />
          }
        />
      ) : (
        <ScrollContent>
          <Button
            icon={LocateFixed}
            label={t('location.useGps')}
            isBusy={isPending}
            onPress={requestLocation}
          />
          {notice && <Notice {...notice} />}
          <EmptyState
            icon={MapPin}
            title={t('location.searchTitle')}
            message={t('location.searchMessage')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
