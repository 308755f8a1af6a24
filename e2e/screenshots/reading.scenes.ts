import { clickButton, clickElement } from '../support/openApp';
import { defineScene } from './defineScene';

const reading = { position: { surah: 18, ayah: 24, updatedAt: '2027-01-08T20:00:00.000Z' } };

defineScene('quran', { path: 'quran', stored: { reading }, isMain: true });
defineScene('quran-juz', { path: 'quran' }, page => clickElement(page, 'tab', 'Dschuz'));
defineScene('reader', { path: 'quran/112', isMain: true });
defineScene('reader-longest-verse', { path: 'quran/2/282', settings: { fontSize: 32 } });
defineScene('reader-smallest-font', { path: 'quran/2/255', settings: { fontSize: 14 } });
defineScene('reader-inline-notes', { path: 'quran/103/3', settings: { showsInlineNotes: true } });
defineScene('reader-actions', { path: 'quran/2/153' }, page =>
  clickButton(page, 'Aktionen für Vers 153'),
);
defineScene('reader-explanation', { path: 'quran/103', isMain: true }, page =>
  clickButton(page, 'Erklärung'),
);
defineScene('reader-introduction', { path: 'quran/18' }, page =>
  clickButton(page, 'Über diese Sure'),
);
defineScene('reader-layout', { path: 'quran/1' }, page => clickButton(page, 'Ansicht'));
defineScene('reader-jump-invalid', { path: 'quran/2' }, async page => {
  await clickButton(page, 'zu einem Vers springen');
  await page.getByLabel('Versnummer').fill('300');
  await clickButton(page, 'Vers öffnen');
});
defineScene('reader-word', { path: 'quran/103/3', settings: { showsWordByWord: true } }, page =>
  clickButton(page, 'Geduld'),
);
defineScene('reader-not-found', { path: 'quran/2/300' });
defineScene('root', { path: 'roots/صبر', isMain: true });
defineScene('root-filtered', { path: 'roots/رحم' }, page =>
  clickElement(page, 'checkbox', 'Barmherzigkeit'),
);
defineScene('not-found', { path: 'unknown/page' });
