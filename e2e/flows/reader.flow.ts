import { expect, test } from '@playwright/test';

import { clickButton, openApp } from '../support/openApp';

/** The padding between the Reader's header and the toolbar of a verse at the top of the list. */
const MAX_TOP_DISTANCE_PX = 32;

function getVerseButton(page, ayah) {
  return page.getByRole('button', { name: `Aktionen für Vers ${ayah}`, exact: true });
}

async function measureDistanceBelowHeader(page, ayah) {
  const header = await page.getByRole('button', { name: 'zu einem Vers springen' }).boundingBox();
  const verseButton = await getVerseButton(page, ayah).boundingBox();
  return verseButton.y - (header.y + header.height);
}

test('the bookmark 2:282 opens at the top of the Reader after a reload at size 32', async ({
  page,
}) => {
  await openApp(page, { path: 'quran', settings: { fontSize: 32 } });
  await clickButton(page, 'Al-Baqara');
  await clickButton(page, 'zu einem Vers springen');
  await page.getByLabel('Versnummer').fill('282');
  await clickButton(page, 'Vers öffnen');
  await getVerseButton(page, 282).click();
  await clickButton(page, 'Lesezeichen setzen');
  await page.getByText('Zu deiner Sammlung hinzugefügt').waitFor();

  await page.goto('/');
  await clickButton(page, 'Meine Sammlung');
  await page.getByText('Al-Baqara 2:282').click();

  await expect(async () => {
    const distance = await measureDistanceBelowHeader(page, 282);
    expect(distance).toBeGreaterThanOrEqual(0);
    expect(distance).toBeLessThanOrEqual(MAX_TOP_DISTANCE_PX);
  }).toPass({ timeout: 15_000 });
});

test('scrolling the Reader updates "Weiterlesen"', async ({ page }) => {
  await openApp(page, { path: 'quran' });
  await clickButton(page, 'Al-Baqara');
  await getVerseButton(page, 1).hover();

  await page.mouse.wheel(0, await measureDistanceBelowHeader(page, 3));
  // The list reports its position after a delay, while the Quran tab stays mounted underneath.
  await page.getByText('Al-Baqara, Vers 3').waitFor({ state: 'attached' });
  await clickButton(page, 'Zurück');

  await expect(page.getByRole('button', { name: 'Weiterlesen' })).toContainText(
    'Al-Baqara, Vers 3',
  );
});
