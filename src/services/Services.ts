import type { ContentApi } from '@/api/ContentApi';

import type { BackupFileService } from './backupFiles/BackupFileService';
import type { ClockService } from './clock/ClockService';
import type { SharingService } from './sharing/SharingService';
import type { StorageService } from './storage/StorageService';

/** Everything that the app takes from the device. Each entry point passes its own set. */
export interface Services {
  api: ContentApi;
  backupFiles: BackupFileService;
  clock: ClockService;
  createUuid: () => string;
  sharing: SharingService;
  storage: StorageService;
}
