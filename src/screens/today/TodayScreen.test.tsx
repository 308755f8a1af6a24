import { screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/interactions';
import { renderApp, restartApp } from '@/testing/renderApp';

it('acceptance check 4: a finished day stays complete after a restart, with one record', async () => {
  const services = await renderApp();
  await pressButton('Tag abschließen');
  await pressButton('Amin');

  await restartApp(services);

  expect(screen.getByText('Tag abgeschlossen')).toBeOnTheScreen();
  expect(
    JSON.parse(services.storage.values.get('versweise.dayCompletions')).data.completions,
  ).toHaveLength(1);
});
