import type { ContentApi } from '@/api/ContentApi';

import type { AppConfig } from './appConfig';
import type { BackupFileService } from './backupFiles/BackupFileService';
import type { BillingService } from './billing/BillingService';
import type { ClockService } from './clock/ClockService';
import type { HapticsService } from './haptics/HapticsService';
import type { HeadingService } from './heading/HeadingService';
import type { LocationService } from './location/LocationService';
import type { NotificationService } from './notifications/NotificationService';
import type { SharingService } from './sharing/SharingService';
import type { StorageService } from './storage/StorageService';

/** Everything that the app takes from outside. Each entry point passes its own set. */
export interface Services {
  api: ContentApi;
  appInfo: Pick<AppConfig, 'version' | 'publisher'>;
  backupFiles: BackupFileService;
  billing: BillingService;
  clock: ClockService;
  createUuid: () => string;
  haptics: HapticsService;
  heading: HeadingService;
  location: LocationService;
  notifications: NotificationService;
  sharing: SharingService;
  storage: StorageService;
}
