import { clickButton } from '../support/openApp';
import { createBerlinData } from '../support/storedData';
import { defineScene } from './defineScene';

const stored = createBerlinData();
const firstLaunch = { settings: { hasCompletedOnboarding: false } };

async function openLocationPanel(page) {
  await clickButton(page, 'Weiter');
  await clickButton(page, 'Weiter');
}

defineScene('onboarding', { ...firstLaunch, isMain: true });
defineScene('onboarding-disclaimer', firstLaunch, page => clickButton(page, 'Weiter'));
defineScene('onboarding-location', firstLaunch, openLocationPanel);
defineScene(
  'onboarding-denied',
  { ...firstLaunch, devCommands: { location: 'denied' } },
  async page => {
    await openLocationPanel(page);
    await clickButton(page, 'Standort verwenden');
  },
);
defineScene('today', { stored, isMain: true });
defineScene('today-without-location', { now: '2027-09-30T09:41:00+02:00' });
defineScene('today-ramadan', { stored, now: '2027-02-20T16:30:00+01:00' });
defineScene('today-dua', { stored }, page => clickButton(page, 'Tag abschließen'));
defineScene('today-word', { stored }, page => page.locator('[lang=ar] span').nth(2).click());
defineScene('today-completed', { stored }, async page => {
  await clickButton(page, 'Tag abschließen');
  await clickButton(page, 'Amin');
  await page.getByText('Sahih al-Buchari').scrollIntoViewIfNeeded();
});
