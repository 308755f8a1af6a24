import { randomUUID } from 'node:crypto';

import { clickButton, clickElement } from '../support/openApp';
import { defineScene } from './defineScene';

const createdAt = '2027-01-08T20:00:00.000Z';
const bookmarks = [
  { kind: 'verse', targetId: '2:255' },
  { kind: 'verse', targetId: '13:28' },
  { kind: 'verse', targetId: '2:153', note: 'Vor der Prüfung noch einmal lesen.' },
  { kind: 'dua', targetId: 'musa-ease' },
  { kind: 'topic', targetId: 'root-of-mercy' },
  { kind: 'topic', targetId: 'withdrawn-topic' },
].map(bookmark => ({ ...bookmark, id: randomUUID(), createdAt }));
const lists = [
  { name: 'Studium', itemIds: [bookmarks[2].id, bookmarks[3].id] },
  { name: 'Zum Auswendiglernen', itemIds: [] },
].map(list => ({ ...list, id: randomUUID(), createdAt }));
const withCollection = { path: 'collection', stored: { collection: { bookmarks, lists } } };

async function chooseBookmarkAction(page, action) {
  await clickButton(page, 'Aktionen für Al-Baqara 2:153');
  await clickButton(page, action);
}

async function openList(page, name) {
  await clickElement(page, 'tab', 'Listen');
  await clickButton(page, name);
}

async function importBackup(page, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Sicherung einlesen');
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

defineScene('collection-empty', { path: 'collection' });
defineScene('collection', withCollection);
defineScene('collection-topics', withCollection, page => clickElement(page, 'tab', 'Themen'));
defineScene('collection-actions', withCollection, page =>
  clickButton(page, 'Aktionen für Al-Baqara 2:153'),
);
defineScene('collection-note', withCollection, page =>
  chooseBookmarkAction(page, 'Notiz bearbeiten'),
);
defineScene('collection-add-to-list', withCollection, page =>
  chooseBookmarkAction(page, 'Zur Liste hinzufügen'),
);
defineScene('collection-undo', withCollection, page =>
  chooseBookmarkAction(page, 'Lesezeichen löschen'),
);
defineScene('lists-empty', { path: 'collection' }, page => clickElement(page, 'tab', 'Listen'));
defineScene('lists', withCollection, page => clickElement(page, 'tab', 'Listen'));
defineScene('list', withCollection, page => openList(page, 'Studium'));
defineScene('list-empty', withCollection, page => openList(page, 'Zum Auswendiglernen'));
defineScene('list-invalid-name', { path: 'collection' }, async page => {
  await clickButton(page, 'Neue Liste');
  await clickButton(page, 'Liste anlegen');
});
defineScene('list-delete', withCollection, async page => {
  await openList(page, 'Studium');
  await clickButton(page, 'Liste bearbeiten');
  await clickButton(page, 'Liste löschen');
});
defineScene('backup', { path: 'backup' });
defineScene('backup-rejected', { path: 'backup' }, page => importBackup(page, '{}'));
defineScene('backup-imported', { path: 'backup' }, page =>
  importBackup(
    page,
    JSON.stringify({
      format: 'versweise-backup',
      version: 1,
      bookmarks,
      lists,
      readingPosition: null,
      topicProgress: [],
    }),
  ),
);
