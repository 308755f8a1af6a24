import { expect } from '@playwright/test';

import { clickButton, clickElement, openApp } from '../support/openApp';
import { test } from './serverFixtures';

test('a new user finishes the day and reads with the server off', async ({
  page,
  stoppedServerUrl,
}) => {
  await openApp(page, {
    now: '2027-01-02T09:41:00+01:00',
    settings: { hasCompletedOnboarding: false },
    apiUrl: stoppedServerUrl,
  });

  await test.step('complete onboarding without a location', async () => {
    await clickButton(page, 'Weiter');
    await expect(page.getByRole('heading', { name: 'kein Gelehrter' })).toBeVisible();
    await clickButton(page, 'Weiter');
    await clickButton(page, 'Ohne Standort weiter');
  });

  await test.step('read the daily verse with its explanation and source', async () => {
    await expect(page.getByText('Gedenkt Meiner, so gedenke Ich eurer.')).toBeVisible();
    await expect(page.getByText('Gedenken kann ein Gebet sein')).toBeVisible();
    await expect(page.getByText('Tafsir al-Dschalalain')).toBeVisible();
  });

  await test.step('finish the day', async () => {
    await clickButton(page, 'Tag abschließen');
    await clickButton(page, 'Amin');
    await expect(page.getByText('Tag abgeschlossen')).toBeVisible();
  });

  await test.step('read the first surah in Arabic and German', async () => {
    await clickElement(page, 'tab', 'Koran');
    await clickButton(page, 'Al-Fatiha');
    await expect(page.locator('[lang=ar]', { hasText: 'نَعْبُدُ' })).toBeVisible();
    await expect(page.getByText('Dir allein dienen wir')).toBeVisible();
  });
});
