import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import { Linking, Platform } from 'react-native';

import type { LocationResult, LocationService } from './LocationService';

const POSITION_TIMEOUT_MS = 15_000;

async function readPosition(
  getPermission: () => Promise<Location.LocationPermissionResponse>,
): Promise<LocationResult> {
  try {
    // iOS reports the permission as denied while location services are off, so this comes first.
    if (!(await Location.hasServicesEnabledAsync())) return { failure: 'servicesOff' };

    const { granted, canAskAgain } = await getPermission();
    if (!granted) return { failure: canAskAgain ? 'denied' : 'permanentlyDenied' };

    const position = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    });
    const { coords } = await pTimeout(position, { milliseconds: POSITION_TIMEOUT_MS });
    return { coordinates: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    // The system also rejects when it gets no fix, which has the same remedy as a timeout.
    return { failure: 'timeout' };
  }
}

export const nativeLocationService: LocationService = {
  requestPosition: () => readPosition(Location.requestForegroundPermissionsAsync),

  getPositionSilently: () => readPosition(Location.getForegroundPermissionsAsync),

  openSettings(failure) {
    // iOS lets an app open only its own settings page.
    return Platform.OS === 'android' && failure === 'servicesOff'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  },
};
