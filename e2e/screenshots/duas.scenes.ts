import { clickButton, clickElement } from '../support/openApp';
import { defineScene } from './defineScene';

async function filterDuas(page, query) {
  await clickButton(page, 'Duas durchsuchen');
  await page.getByRole('searchbox').fill(query);
}

defineScene('duas', { path: 'duas', isMain: true }, page =>
  clickElement(page, 'radio', 'Im Gebet'),
);
defineScene('duas-locked', { path: 'duas' }, page => clickElement(page, 'radio', 'Reise'));
defineScene('duas-filter', { path: 'duas' }, page => filterDuas(page, 'Eltern'));
defineScene('duas-filter-empty', { path: 'duas' }, page => filterDuas(page, 'Fahrrad'));
defineScene('dua-detail', { path: 'duas/ettahiyyatu' });
defineScene('dua-counter', { path: 'duas' }, async page => {
  await clickButton(page, 'Nacheinander lesen');
  while (!(await page.getByText('Zählen:').isVisible()))
    await clickButton(page, 'Nächstes Bittgebet');
  await clickButton(page, 'Zählen:');
});
