import { randomUUID } from 'expo-crypto';

import { readAppConfig } from './appConfig';
import { nativeBackupFileService } from './backupFiles/nativeBackupFileService';
import { nativeClockService } from './clock/nativeClockService';
import { nativeHapticsService } from './haptics/nativeHapticsService';
import { nativeHeadingService } from './heading/nativeHeadingService';
import { nativeLocationService } from './location/nativeLocationService';
import type { Services } from './Services';
import { nativeSharingService } from './sharing/nativeSharingService';
import { nativeStorageService } from './storage/nativeStorageService';

/** The native services whose modules are part of the Expo SDK. */
export const deviceServices: Omit<Services, 'api' | 'billing' | 'notifications'> = {
  appInfo: readAppConfig(),
  backupFiles: nativeBackupFileService,
  clock: nativeClockService,
  createUuid: randomUUID,
  haptics: nativeHapticsService,
  heading: nativeHeadingService,
  location: nativeLocationService,
  sharing: nativeSharingService,
  storage: nativeStorageService,
};
