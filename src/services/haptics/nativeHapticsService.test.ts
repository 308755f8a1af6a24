import { impactAsync } from 'expo-haptics';

import { nativeHapticsService } from './nativeHapticsService';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

beforeEach(() => {
  impactAsync.mockReset();
});

it('plays one heavy impact', async () => {
  await nativeHapticsService.playVibration();

  expect(impactAsync.mock.calls).toEqual([['heavy']]);
});

it('resolves on a device that cannot vibrate', async () => {
  impactAsync.mockRejectedValue(new Error('Haptic.impactAsync is not available'));

  await expect(nativeHapticsService.playVibration()).resolves.toBeUndefined();
});
