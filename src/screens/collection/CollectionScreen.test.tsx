import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/testing/createFakeServices';
import { pressHardwareBack } from '@/testing/deviceEvents';
import { enterText, pressButton, pressElement } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

/** Opens a collection that holds 2:255, with a note and in the list "Studium". */
function renderCollection() {
  return renderApp({
    path: 'collection',
    prepareStores({ collection }) {
      const { addBookmark, createList, setNote } = collection.getState();
      const { id } = addBookmark('verse', '2:255');
      setNote(id, 'Thronvers');
      createList('Studium', [id]);
    },
  });
}

function renderBookmark(kind, targetId, now?) {
  return renderApp({
    services: createFakeServices(now),
    path: 'collection',
    prepareStores: ({ collection }) => collection.getState().addBookmark(kind, targetId),
  });
}

async function openList(name) {
  await pressElement('tab', 'Listen');
  await pressButton(name);
}

async function selectBookmarkAction(label) {
  await pressButton(/^Aktionen für/);
  await pressButton(label);
}

it('acceptance check 5: a bookmark remains after its list is deleted', async () => {
  await renderApp();
  await pressButton('Lesezeichen setzen');
  await pressButton('Meine Sammlung');
  await pressButton('Neue Liste');
  await enterText('Name der Liste', 'Study');
  await pressButton('Liste anlegen');
  await pressElement('tab', 'Verse');
  await selectBookmarkAction('Zur Liste hinzufügen');
  await pressElement('checkbox', /^Study/);
  await pressButton('Fertig');
  await openList(/1 Eintrag/);

  await pressButton('Liste bearbeiten');
  await pressButton('Liste löschen');
  await screen.findByText('„Study“ löschen?');
  await pressButton('Liste löschen');
  await screen.findByText('Noch keine Liste');
  await pressElement('tab', 'Verse');

  expect(screen.getByRole('button', { name: /^Aktionen für .* 94:6$/ })).toBeOnTheScreen();
});

describe('bookmarks', () => {
  it('restores a deleted bookmark with its note on undo', async () => {
    await renderCollection();
    await selectBookmarkAction('Lesezeichen löschen');
    await screen.findByText('Noch kein Vers gemerkt');

    await pressButton('Rückgängig');

    expect(screen.getByText('Thronvers')).toBeOnTheScreen();
  });

  it('opens a dua from its tab', async () => {
    await renderBookmark('dua', 'astaghfirullah');

    await pressElement('tab', 'Duas');
    await pressButton(/^Astaghfirullah/);

    expect(screen.getByText('Ich bitte Allah um Vergebung.')).toBeOnTheScreen();
  });

  it('deletes a bookmark whose target is gone', async () => {
    await renderBookmark('topic', 'removed-topic');
    await pressElement('tab', 'Themen');

    await pressButton(/^Nicht mehr verfügbar/);
    await pressButton('Lesezeichen löschen');

    expect(screen.getByText('Noch kein Thema gemerkt')).toBeOnTheScreen();
  });

  it('does not mark a topic as removed when the clock is a year back', async () => {
    await renderBookmark('topic', 'you-alone', '2026-01-09T09:41:00+01:00');

    await pressElement('tab', 'Themen');

    expect(screen.getByText('Warum „Dir“ zuerst steht')).toBeOnTheScreen();
  });
});

describe('2,000 bookmarks', () => {
  function fillCollection({ collection }) {
    for (let index = 0; index < 2000; index++)
      collection.getState().addBookmark('verse', `2:${2000 - index}`);
  }

  it('explains why another bookmark is refused', async () => {
    await renderApp({ prepareStores: fillCollection });

    await pressButton('Lesezeichen setzen');

    expect(screen.getByText(/fasst höchstens 2\.000 Lesezeichen/)).toBeOnTheScreen();
  });

  it('renders only the rows near the viewport', async () => {
    await renderApp({ path: 'collection', prepareStores: fillCollection });

    expect(screen.getAllByLabelText(/^Aktionen für/).length).toBeLessThan(30);
  });
});

describe('notes', () => {
  beforeEach(async () => {
    await renderCollection();
    await selectBookmarkAction('Notiz bearbeiten');
  });

  it('shows a saved note on its bookmark', async () => {
    await enterText('Deine Notiz', 'Auswendig lernen');

    await pressButton('Speichern');

    expect(screen.getByText('Auswendig lernen')).toBeOnTheScreen();
  });

  it('refuses 501 characters with a message at the field', async () => {
    await enterText('Deine Notiz', 'a'.repeat(501));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Die Notiz hat 501 Zeichen. Kürze sie auf 500.',
    );
    expect(screen.getByRole('button', { name: 'Speichern' })).toBeDisabled();
  });

  it('asks before it discards typed text', async () => {
    await enterText('Deine Notiz', 'Entwurf');

    await pressHardwareBack();
    await pressButton('Änderungen verwerfen');

    expect(screen.getByText('Thronvers')).toBeOnTheScreen();
  });
});

describe('lists', () => {
  beforeEach(renderCollection);

  it('refuses a name that another list has', async () => {
    await pressButton('Neue Liste');
    await enterText('Name der Liste', ' studium ');

    await pressButton('Liste anlegen');

    expect(screen.getByRole('alert')).toHaveTextContent(/schon eine Liste mit diesem Namen/);
  });

  it('clears the error for an empty name once the user types', async () => {
    await pressButton('Neue Liste');
    await pressButton('Liste anlegen');
    await screen.findByText('Gib einen Namen mit 1 bis 40 Zeichen ein.');

    await enterText('Name der Liste', 'R');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('renames a list', async () => {
    await openList(/^Studium/);
    await pressButton('Liste bearbeiten');
    await pressButton('Umbenennen');

    await enterText('Name der Liste', 'Ramadan');
    await pressButton('Speichern');

    expect(screen.getByRole('heading', { name: 'Ramadan' })).toBeOnTheScreen();
  });

  it('keeps a bookmark under its tab after it is removed from a list', async () => {
    await openList(/^Studium/);

    await selectBookmarkAction('Aus Liste entfernen');
    await screen.findByText('Diese Liste ist leer');
    await pressButton('Zurück');
    await pressElement('tab', 'Verse');

    expect(screen.getByText('Al-Baqara 2:255')).toBeOnTheScreen();
  });
});
