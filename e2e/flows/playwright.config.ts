import { defineConfig } from '@playwright/test';

import { previewConfig } from '../support/previewConfig';

export default defineConfig(previewConfig, {
  testMatch: '*.flow.ts',
  use: { screenshot: 'only-on-failure' },
});
