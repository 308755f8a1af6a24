import { expect } from '@playwright/test';

import { createDefaultSettings } from '@/domain/settings';
import { createStandInServer } from '@dev/standInServer/createStandInServer';

const standInServer = createStandInServer().listen(0).unref();
const INSTALL_ID = '5f0c1f0e-3b1a-4c55-9d57-0a6a3c1e8b11';

/**
 * Opens the preview at a path. `stored` holds the data of each store by name, or the raw text of a
 * damaged value. `devCommands` names one command of the dev panel per group.
 */
export async function openApp(
  page,
  {
    path = '',
    now = '2027-01-09T09:41:00+01:00',
    settings = {},
    stored = {},
    apiBehavior = 'ok',
    apiUrl = `http://localhost:${standInServer.address().port}/${apiBehavior}`,
    devCommands = {},
  } = {},
) {
  const storedSettings = {
    ...createDefaultSettings(INSTALL_ID),
    hasCompletedOnboarding: true,
    ...settings,
  };
  const entries = Object.entries({ settings: storedSettings, ...stored }).map(([name, data]) => [
    `versweise.${name}`,
    typeof data === 'string' ? data : JSON.stringify({ version: 1, data }),
  ]);
  await page.addInitScript(
    ([storageEntries, options]) => {
      globalThis.previewOptions = options;
      // A reload keeps what the app has stored since.
      if (localStorage.length > 0) return;
      for (const [key, value] of storageEntries) localStorage.setItem(key, value);
    },
    [entries, { apiUrl, devCommands }],
  );
  await page.clock.setSystemTime(now);
  await page.goto(`/${path}`);
  await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible();
}

export async function runDevCommand(page, group, command) {
  await page.evaluate(args => globalThis.runDevCommand(...args), [group, command]);
}

export async function clickElement(page, role, name) {
  await page.getByRole(role, { name }).last().click();
}

export async function clickButton(page, name) {
  await clickElement(page, 'button', name);
}
