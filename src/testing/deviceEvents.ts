import { act } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

function captureListeners(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

const appStateListeners = captureListeners(AppState);
const backListeners = captureListeners(BackHandler);

export async function changeAppState(status) {
  await act(async () => [...appStateListeners].forEach(listener => listener(status)));
}

/** Like Android, calls the latest listener first and stops at the one that handles the press. */
export async function pressHardwareBack() {
  await act(async () => [...backListeners].reverse().some(listener => listener()));
}

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
