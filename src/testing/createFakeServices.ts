import { randomUUID } from 'node:crypto';

import { FakeBackupFileService } from '@dev/services/FakeBackupFileService';
import { FakeBillingService } from '@dev/services/FakeBillingService';
import { FakeClockService } from '@dev/services/FakeClockService';
import { FakeContentApi } from '@dev/services/FakeContentApi';
import { FakeHapticsService } from '@dev/services/FakeHapticsService';
import { FakeHeadingService } from '@dev/services/FakeHeadingService';
import { FakeLocationService } from '@dev/services/FakeLocationService';
import { FakeNotificationService } from '@dev/services/FakeNotificationService';
import { FakeSharingService } from '@dev/services/FakeSharingService';
import { FakeStorageService } from '@dev/services/FakeStorageService';

export function createFakeServices(now = '2027-01-09T09:41:00+01:00') {
  const clock = new FakeClockService(now);
  return {
    api: new FakeContentApi(),
    appInfo: { version: '1.0.0' },
    backupFiles: new FakeBackupFileService(),
    billing: new FakeBillingService(clock),
    clock,
    createUuid: randomUUID,
    haptics: new FakeHapticsService(),
    heading: new FakeHeadingService(),
    location: new FakeLocationService(),
    notifications: new FakeNotificationService(),
    sharing: new FakeSharingService(),
    storage: new FakeStorageService(),
  };
}
