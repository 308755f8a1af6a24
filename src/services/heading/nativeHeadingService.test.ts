import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { nativeHeadingService } from './nativeHeadingService';

jest.mock('expo-sensors', () => {
  function createSensor() {
    const listeners = new Set();
    return {
      isAvailableAsync: jest.fn(),
      setUpdateInterval: jest.fn(),
      addListener(listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      getListenerCount: () => listeners.size,
      emitMeasurement: measurement => listeners.forEach(listener => listener(measurement)),
    };
  }
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

// A device that lies face up reports -1 g in Core Motion and +1 g in Android's SensorEvent.
const FACE_UP = { x: 0, y: 0, z: Platform.select({ ios: -1, android: 1 }), timestamp: 0 };
const FIELD_FACING_EAST = { x: -14, y: 0, z: -48, timestamp: 0 };

it.each([
  [true, true, true],
  [false, true, false],
  [true, false, false],
])(
  'maps magnetometer %s and accelerometer %s to availability %s',
  async (hasMagnetometer, hasAccelerometer, expected) => {
    Magnetometer.isAvailableAsync.mockResolvedValue(hasMagnetometer);
    Accelerometer.isAvailableAsync.mockResolvedValue(hasAccelerometer);

    expect(await nativeHeadingService.isAvailable()).toBe(expected);
  },
);

describe('subscribe', () => {
  const listener = jest.fn();
  let unsubscribe;

  beforeEach(() => {
    listener.mockClear();
    unsubscribe = nativeHeadingService.subscribe(listener);
  });

  afterEach(() => unsubscribe());

  it("derives the heading with the platform's axis signs", () => {
    Accelerometer.emitMeasurement(FACE_UP);
    Magnetometer.emitMeasurement(FIELD_FACING_EAST);

    expect(listener.mock.calls).toEqual([
      [{ magneticHeading: 90, strengthMicrotesla: expect.closeTo(50), isLevel: true }],
    ]);
  });

  it('reports nothing before the first acceleration', () => {
    Magnetometer.emitMeasurement(FIELD_FACING_EAST);

    expect(listener).not.toHaveBeenCalled();
  });

  it('requests a measurement every 40 ms', () => {
    expect(Accelerometer.setUpdateInterval).toHaveBeenLastCalledWith(40);
    expect(Magnetometer.setUpdateInterval).toHaveBeenLastCalledWith(40);
  });

  it('releases both sensors', () => {
    unsubscribe();

    expect([Accelerometer.getListenerCount(), Magnetometer.getListenerCount()]).toEqual([0, 0]);
  });
});
