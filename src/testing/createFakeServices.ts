import { randomUUID } from 'node:crypto';

import { FakeBackupFileService } from '@dev/services/FakeBackupFileService';
import { FakeClockService } from '@dev/services/FakeClockService';
import { FakeContentApi } from '@dev/services/FakeContentApi';
import { FakeSharingService } from '@dev/services/FakeSharingService';
import { FakeStorageService } from '@dev/services/FakeStorageService';

export function createFakeServices(now = '2027-01-09T09:41:00+01:00') {
  return {
    api: new FakeContentApi(),
    backupFiles: new FakeBackupFileService(),
    clock: new FakeClockService(now),
    createUuid: randomUUID,
    sharing: new FakeSharingService(),
    storage: new FakeStorageService(),
  };
}
