import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { nativeLocationService } from './nativeLocationService';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
const DENIED = { ...GRANTED, status: 'denied', granted: false };

beforeEach(() => {
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 52.52, longitude: 13.405, accuracy: 100 },
    timestamp: 0,
  });
});

it.each(['requestPosition', 'getPositionSilently'])('returns coordinates from %s', async method => {
  expect(await nativeLocationService[method]()).toEqual({
    coordinates: { lat: 52.52, lng: 13.405 },
  });
});

it.each([
  [true, 'denied'],
  [false, 'permanentlyDenied'],
])('reports a refusal with canAskAgain %s as %s', async (canAskAgain, failure) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ ...DENIED, canAskAgain });

  expect(await nativeLocationService.requestPosition()).toEqual({ failure });
});

it('reports disabled location services rather than the permission', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

  expect(await nativeLocationService.requestPosition()).toEqual({ failure: 'servicesOff' });
});

it('times out after 15 seconds without a fix', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = nativeLocationService.requestPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ failure: 'timeout' });
});

it('reports an error of the system as a timeout', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await nativeLocationService.requestPosition()).toEqual({ failure: 'timeout' });
});

it('shows no permission dialog for a silent request', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(DENIED);

  expect(await nativeLocationService.getPositionSilently()).toEqual({ failure: 'denied' });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it("suppresses Android's location accuracy dialog", async () => {
  await nativeLocationService.getPositionSilently();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

it("opens the app's settings for a permanent refusal", async () => {
  await nativeLocationService.openSettings('permanentlyDenied');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it("opens the device's location settings for disabled services only on Android", async () => {
  await nativeLocationService.openSettings('servicesOff');

  expect(Linking.sendIntent.mock.calls).toEqual(
    Platform.select({ android: [['android.settings.LOCATION_SOURCE_SETTINGS']], ios: [] }),
  );
});
