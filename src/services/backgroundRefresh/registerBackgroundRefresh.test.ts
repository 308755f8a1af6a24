import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundRefresh } from './registerBackgroundRefresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

beforeEach(() => {
  defineTask.mockReset();
  registerTaskAsync.mockReset();
});

it('defines the task synchronously, as a background launch requires', () => {
  void registerBackgroundRefresh(jest.fn());

  expect(defineTask).toHaveBeenCalledWith('versweise.backgroundRefresh', expect.any(Function));
});

it('registers the task with an interval of 720 minutes', async () => {
  await registerBackgroundRefresh(jest.fn());

  expect(registerTaskAsync).toHaveBeenCalledWith('versweise.backgroundRefresh', {
    minimumInterval: 720,
  });
});

it.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('simulated refresh error'))],
])('reports the result %s to the system', async (resultName, refresh) => {
  await registerBackgroundRefresh(refresh);
  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe(BackgroundTaskResult[resultName]);
});

it('resolves when the system refuses the registration', async () => {
  registerTaskAsync.mockRejectedValue(new Error('simulated registration error'));

  await expect(registerBackgroundRefresh(jest.fn())).resolves.toBeUndefined();
});
