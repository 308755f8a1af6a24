import { act, screen } from '@testing-library/react-native';

function getAllTexts() {
  return screen.getAllByText(/./, { includeHiddenElements: true });
}

/** Lists the texts, on any mounted screen, that `action` renders. A render replaces their props. */
export async function listRerenderedTexts(action) {
  const previousProps = new Set(getAllTexts().map(text => text.props));
  await act(async () => action());
  return getAllTexts()
    .filter(text => !previousProps.has(text.props))
    .map(text => text.props.children);
}
