import { Appearance, TextInput } from 'react-native';

import { setApiUrl } from '../devServices';
import { runDevCommand } from '../panel/devControls';

declare global {
  /** Set by Playwright before the app starts. */
  var previewOptions: { apiUrl: string; devCommands: Record<string, string> } | undefined;
}

export function setUpBrowser(): void {
  // react-native-web lacks these two methods.
  Object.assign(Appearance, { setColorScheme: () => {} });
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  // Unlike a phone, a browser scrolls a container with hidden overflow to reveal the focus.
  const sheetStyle = document.createElement('style');
  sheetStyle.textContent = '[role=dialog], [role=dialog] > div { overflow: clip !important }';
  document.head.append(sheetStyle);

  Object.assign(globalThis, { runDevCommand });
  if (!globalThis.previewOptions) return;
  const { apiUrl, devCommands } = globalThis.previewOptions;
  setApiUrl(apiUrl);
  Object.entries(devCommands).forEach(([group, command]) => runDevCommand(group, command));
}
