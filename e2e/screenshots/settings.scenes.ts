import { clickButton } from '../support/openApp';
import { createBerlinData } from '../support/storedData';
import { defineScene } from './defineScene';

defineScene('settings', { path: 'settings', isMain: true });
defineScene('settings-end', { path: 'settings' }, page =>
  page.getByText(/^Versweise \d/).scrollIntoViewIfNeeded(),
);
defineScene('settings-translation', { path: 'settings' }, page => clickButton(page, 'Übersetzung'));
defineScene('disclaimer', { path: 'disclaimer' });
defineScene('disclaimer-credits', { path: 'disclaimer' }, page =>
  page.getByText('Schriften', { exact: true }).scrollIntoViewIfNeeded(),
);
defineScene('privacy', { path: 'privacy' });
defineScene('terms', { path: 'terms' });
defineScene('imprint', { path: 'imprint' });
defineScene('storage-corrupt', { stored: { collection: '{"version":1,"da' } });
defineScene('storage-newer-version', { stored: { collection: '{"version":9,"data":{}}' } });
defineScene('storage-full', {}, async page => {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('simulated full disk');
    };
  });
  await clickButton(page, 'Lesezeichen setzen');
});
defineScene('render-error', {
  path: 'prayer-times',
  stored: createBerlinData({ timeZone: 'Unknown/Zone' }),
});
