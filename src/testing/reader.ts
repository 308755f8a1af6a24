import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './deviceEvents';
import { renderApp } from './renderApp';

/** A typical verse. With the 100 points of setup.ts, FlashList renders three times as many rows. */
const ROW_HEIGHT = 270;
/** FlashList reports a row once it has been visible for this long. */
const MINIMUM_VIEW_TIME_MS = 250;
/** The Uthmani text orders a shadda and a vowel sign differently than a keyboard does. */
const ARABIC_MATCH_OPTIONS = { normalizer: text => text.normalize() };

const listLayout = jest.requireMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout');
let rowLayoutSpy;

afterEach(() => rowLayoutSpy?.mockRestore());

export async function renderReader(versePath, settings = {}) {
  rowLayoutSpy = jest
    .spyOn(listLayout, 'measureItemLayout')
    .mockReturnValue({ x: 0, y: 0, width: 390, height: ROW_HEIGHT });
  return renderApp({
    path: `quran/${versePath}`,
    prepareStores: stores => stores.settings.getState().updateSettings(settings),
  });
}

export function getByArabicText(text) {
  return screen.getByText(text.normalize(), ARABIC_MATCH_OPTIONS);
}

export function queryAllByArabicText(text) {
  return screen.queryAllByText(text.normalize(), ARABIC_MATCH_OPTIONS);
}

export function queryVerseButton(ayah) {
  return screen.queryByLabelText(`Aktionen für Vers ${ayah}`);
}

export async function scrollToAyah(ayah) {
  await advanceTime(MINIMUM_VIEW_TIME_MS);
  fireEvent.scroll(screen.getAllByLabelText(/^Aktionen für Vers/)[0], {
    nativeEvent: {
      contentOffset: { x: 0, y: (ayah - 1) * ROW_HEIGHT },
      contentSize: { width: 390, height: 300 * ROW_HEIGHT },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  await advanceTime(MINIMUM_VIEW_TIME_MS);
}
