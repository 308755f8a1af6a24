import { expect } from '@playwright/test';

import { defineScene } from './defineScene';

const at = '2027-01-08T20:00:00.000Z';
const searchHistory = {
  entries: [
    { query: 'Geduld', type: 'keyword', at },
    { query: 'Baqara 255', type: 'reference', at },
    { query: 'bismillah', type: 'transliteration', at },
  ],
};

function defineQueryScene(name, query, launchOptions = {}) {
  defineScene(name, { path: 'search', ...launchOptions }, async page => {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByText('Suche nach Bedeutung')).toBeHidden();
  });
}

defineScene('search', { path: 'search', stored: { searchHistory } });
defineQueryScene('search-keyword', 'Geduld Gebet', { isMain: true });
defineQueryScene('search-meaning', 'schöne Geduld');
defineQueryScene('search-surah', 'Licht');
defineQueryScene('search-transliteration', 'elhamdülillah');
defineQueryScene('search-arabic', 'آمنوا بالله ورسوله');
defineQueryScene('search-root', 's-l-m');
defineQueryScene('search-situation', 'meine Mutter ist gestorben');
defineQueryScene('search-ruling', 'Darf man Wein trinken');
defineQueryScene('search-crisis', 'ich will nicht mehr leben');
defineQueryScene('search-out-of-range', '2:300');
defineQueryScene('search-no-results', 'Xylophon', { apiBehavior: 'error' });
defineQueryScene('search-too-long', 'Geduld '.repeat(40));
defineScene('crisis-help', { path: 'help' });
