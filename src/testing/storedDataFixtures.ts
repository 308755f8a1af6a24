import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeServices } from './createFakeServices';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../store/fixtures');

const fixtures = readdirSync(FIXTURE_DIRECTORY).map(fileName => ({
  fileName,
  key: fileName.replace(/\.v\d+\.json$/, ''),
  text: readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8'),
}));

export const BACKUP_FIXTURES = fixtures.filter(({ key }) => key === 'backup');
export const STORAGE_FIXTURES = fixtures.filter(({ key }) => key !== 'backup');

/** Returns services whose storage holds the latest fixture of every key. */
export function createServicesWithFixtures(now?) {
  const services = createFakeServices(now);
  STORAGE_FIXTURES.forEach(({ key, text }) => services.storage.values.set(key, text));
  return services;
}
