import { AppState } from 'react-native';

import { nativeClockService as clock } from './nativeClockService';

let listener, unsubscribe, emitAppState;

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-09T23:59:45+01:00'));
  AppState.addEventListener.mockImplementation((_type, handler) => {
    emitAppState = handler;
    return { remove: () => (emitAppState = () => {}) };
  });
  listener = jest.fn(() => clock.getNow().toISOString());
  unsubscribe = clock.subscribe(listener);
});

afterEach(() => unsubscribe());

it("returns the device's time zone", () => {
  expect(clock.getTimeZone()).toBe('Europe/Berlin');
});

it('ticks at the start of every minute', () => {
  jest.advanceTimersByTime(120_000);

  expect(listener.mock.results.map(result => result.value)).toEqual([
    '2027-01-09T23:00:00.000Z',
    '2027-01-09T23:01:00.000Z',
  ]);
});

it('does not tick in the background', () => {
  emitAppState('background');
  jest.advanceTimersByTime(120_000);

  expect(listener).not.toHaveBeenCalled();
});

it('ticks on return to the foreground and at the next minute', () => {
  emitAppState('background');

  emitAppState('active');
  jest.advanceTimersByTime(15_000);

  expect(listener).toHaveBeenCalledTimes(2);
});

it('does not tick after unsubscribing', () => {
  unsubscribe();

  emitAppState('active');
  jest.advanceTimersByTime(120_000);

  expect(listener).not.toHaveBeenCalled();
});
