import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createContentApi } from '@/api/createContentApi';
import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/Services';

import { API_PORT, STAND_IN_PORT } from './ports';
import { browserBackupFileService } from './preview/browserBackupFileService';
import { FakeBillingService } from './services/FakeBillingService';
import { FakeHapticsService } from './services/FakeHapticsService';
import { FakeHeadingService } from './services/FakeHeadingService';
import { FakeLocationService } from './services/FakeLocationService';
import { FakeNotificationService } from './services/FakeNotificationService';
import { ShiftedClockService } from './services/ShiftedClockService';

export const IS_BROWSER = Platform.OS === 'web';

/** The computer that runs `npm run dev`. */
const devHost = IS_BROWSER
  ? window.location.hostname
  : Constants.expoConfig?.hostUri?.split(':')[0];
export const API_URL = `http://${devHost}:${API_PORT}`;
export const STAND_IN_URL = `http://${devHost}:${STAND_IN_PORT}`;

const clock = new ShiftedClockService();

/** Expo Go has neither the billing module nor notifee. */
export const standIns = {
  api: createContentApi(API_URL),
  billing: new FakeBillingService(clock),
  clock,
  notifications: new FakeNotificationService(),
};

export const browserStandIns = {
  backupFiles: browserBackupFileService,
  haptics: new FakeHapticsService(),
  heading: new FakeHeadingService(),
  location: new FakeLocationService(),
};

export const devServices: Services = {
  ...deviceServices,
  ...standIns,
  ...(IS_BROWSER && browserStandIns),
};

export function setApiUrl(apiUrl: string): void {
  Object.assign(standIns.api, createContentApi(apiUrl));
}
