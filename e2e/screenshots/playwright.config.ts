import { defineConfig } from '@playwright/test';

import { previewConfig } from '../support/previewConfig';

const DEVICES = [
  { name: 'phone', viewport: { width: 390, height: 844 }, metadata: { checksAccessibility: true } },
  { name: 'small', viewport: { width: 320, height: 568 } },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, grep: /@main/ },
];

export default defineConfig(previewConfig, {
  testMatch: '*.scenes.ts',
  // The images are output to look at, not baselines, so every run rewrites them.
  updateSnapshots: 'all',
  snapshotPathTemplate: '../../build/screenshots/{projectName}/{arg}{ext}',
  projects: DEVICES.flatMap(({ name, viewport, ...options }) =>
    ['light', 'dark'].map(colorScheme => ({
      ...options,
      name: `${name}-${colorScheme}`,
      use: { viewport, colorScheme },
    })),
  ),
});
