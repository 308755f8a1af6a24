import { randomUUID } from 'expo-crypto';

import { createContentApi } from '@/api/createContentApi';

import { getAppConfig } from './appConfig';
import { nativeBackupFileService } from './backupFiles/nativeBackupFileService';
import { nativeClockService } from './clock/nativeClockService';
import type { Services } from './Services';
import { nativeSharingService } from './sharing/nativeSharingService';
import { nativeStorageService } from './storage/nativeStorageService';

export const nativeServices: Services = {
  api: createContentApi(getAppConfig().apiUrl),
  backupFiles: nativeBackupFileService,
  clock: nativeClockService,
  createUuid: randomUUID,
  sharing: nativeSharingService,
  storage: nativeStorageService,
};
