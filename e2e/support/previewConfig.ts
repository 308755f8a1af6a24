import path from 'node:path';

import { defineConfig } from '@playwright/test';
import which from 'which';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);

/** Serves the output of `npm run export:preview` to the installed Chromium. */
export const previewConfig = defineConfig({
  fullyParallel: true,
  reporter: 'dot',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  outputDir: path.join(REPOSITORY_ROOT, 'build/playwright', String(PREVIEW_PORT)),
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    locale: 'de-DE',
    timezoneId: 'Europe/Berlin',
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: [
    {
      command: `npx sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`,
      cwd: REPOSITORY_ROOT,
      port: PREVIEW_PORT,
      reuseExistingServer: 'PREVIEW_PORT' in process.env,
    },
  ],
});
