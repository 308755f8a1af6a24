import { screen, userEvent } from '@testing-library/react-native';

import { pressButton, pressElement } from '@/testing/interactions';
import { getByArabicText, queryVerseButton, renderReader } from '@/testing/reader';
import { renderApp } from '@/testing/renderApp';

async function renderRoot(letters) {
  await renderApp({ path: `roots/${encodeURIComponent(letters)}` });
}

it('opens from the word sheet with the letters, the core meaning and the count', async () => {
  await renderReader('103');
  await userEvent.press(getByArabicText('بِٱلصَّبْرِ'));

  await pressButton('Alle 103 Stellen ansehen');

  expect(screen.getByRole('heading', { name: 'Wurzel ṣ-b-r' })).toBeOnTheScreen();
  expect(screen.getByText('aushalten, sich zurückhalten')).toBeOnTheScreen();
  expect(screen.getByText('103 Stellen im Koran')).toBeOnTheScreen();
});

it('expands the word family with its counts', async () => {
  await renderRoot('صبر');

  await pressButton('4 weitere Wörter');

  expect(screen.getAllByRole('checkbox')).toHaveLength(7);
  expect(screen.getByText('ṣabbār · 4-mal')).toBeOnTheScreen();
});

it('filters the occurrences by a family member', async () => {
  await renderRoot('صبر');

  await pressElement('checkbox', 'ṣabr · 15-mal');

  expect(screen.getByText('15 Stellen im Koran')).toBeOnTheScreen();
  expect(screen.queryByText('Al-Baqara 2:61')).toBeNull();
});

it('removes the filter on a second press', async () => {
  await renderRoot('صبر');
  await pressElement('checkbox', 'ṣabr · 15-mal');

  await pressElement('checkbox', 'ṣabr · 15-mal');

  expect(screen.getByText('103 Stellen im Koran')).toBeOnTheScreen();
});

it('highlights the word in an occurrence', async () => {
  await renderRoot('صمد');

  expect(getByArabicText('ٱلصَّمَدُ')).toHaveStyle({ backgroundColor: expect.any(String) });
});

it('opens an occurrence in the Reader', async () => {
  await renderRoot('صبر');

  await pressButton('Al-Baqara 2:45');

  expect(queryVerseButton(45)).toBeOnTheScreen();
});

it('renders only the first occurrences of the most frequent root', async () => {
  await renderRoot('ءله');

  expect(screen.getByText('2.851 Stellen im Koran')).toBeOnTheScreen();
  expect(screen.getAllByText(/ \d+:\d+$/).length).toBeLessThan(20);
});
