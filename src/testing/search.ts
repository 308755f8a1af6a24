import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from './createFakeServices';
import { advanceTime } from './deviceEvents';
import { enterText } from './interactions';
import { renderApp } from './renderApp';

const SEARCH_FIELD_LABEL = 'Im Koran suchen';
const DEBOUNCE_DELAY_MS = 500;

/** Without `semanticResult`, the server is unreachable. */
export async function renderSearch({ semanticResult = null, settings = {} } = {}) {
  const services = createFakeServices();
  services.api.semanticResult = semanticResult;
  return renderApp({
    services,
    path: 'search',
    prepareStores: stores => stores.settings.getState().updateSettings(settings),
  });
}

export async function enterQuery(query) {
  await enterText(SEARCH_FIELD_LABEL, query);
}

export async function enterQueryAndWait(query) {
  await enterQuery(query);
  await advanceTime(DEBOUNCE_DELAY_MS);
}

export async function submitQuery(query) {
  await enterQuery(query);
  await act(async () => fireEvent(screen.getByLabelText(SEARCH_FIELD_LABEL), 'submitEditing'));
}

/** The list recycles its rows, so this is the visible order only for a screen's first query. */
export function listResultTitles() {
  return screen.queryAllByText(/^\D+ \d+:\d+$/).map(element => element.props.children);
}
