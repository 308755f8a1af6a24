import { findCityNear, searchCities } from '@/content/cities';
import { createFakeServices } from '@/testing/createFakeServices';
import { loadStore } from '@/testing/loadStore';

import { createPrayerSettingsStore } from './prayerSettingsStore';

jest.mock('@/content/cities', () => {
  const cities = jest.requireActual('@/content/cities');
  return { ...cities, findCityNear: jest.fn(cities.findCityNear) };
});

const [ISTANBUL] = searchCities('Istanbul');
const COLOGNE_COORDINATES = { lat: 50.94, lng: 6.96 };

let services;
let getState;
let flushWrites;

async function launchStore() {
  const loaded = await loadStore(createPrayerSettingsStore, services);
  getState = loaded.store.getState;
  flushWrites = loaded.flushWrites;
}

beforeEach(async () => {
  services = createFakeServices();
  await launchStore();
});

it('starts without a location, and with MWL as a method that nobody chose', () => {
  expect(getState()).toMatchObject({ locationMode: 'none', method: 'MWL', hasChosenMethod: false });
});

it('records the choice of the default method', () => {
  getState().setMethod('MWL');

  expect(getState().hasChosenMethod).toBe(true);
});

it('keeps every setting across a restart', async () => {
  getState().setCity(ISTANBUL);
  getState().setMethod('DiyanetGermany');
  getState().setAsrMadhab('hanafi');
  getState().setOffsetMinutes('isha', -5);
  getState().setHijriOffsetDays(2);
  getState().setNotify('fajr', true);
  getState().setReminderTime('07:30');
  await flushWrites();

  await launchStore();

  expect(getState()).toMatchObject({
    locationMode: 'manual',
    cityName: 'Istanbul',
    countryCode: 'TR',
    timeZone: 'Europe/Istanbul',
    method: 'DiyanetGermany',
    asrMadhab: 'hanafi',
    offsetMinutes: { fajr: 0, isha: -5 },
    hijriOffsetDays: 2,
    notify: { fajr: true, isha: false },
    reminderTime: '07:30',
  });
});

it.each([
  ['setOffsetMinutes', ['fajr', 31]],
  ['setHijriOffsetDays', [-3]],
  ['setReminderTime', ['25:00']],
])('rejects %s with %j and keeps the previous value', (actionName, parameters) => {
  const previousState = getState();

  expect(() => getState()[actionName](...parameters)).toThrow();
  expect(getState()).toBe(previousState);
});

describe('requestGpsLocation', () => {
  it("stores the position with its city's name and the device's time zone", async () => {
    services.clock.timeZone = 'Europe/London';

    await getState().requestGpsLocation();

    expect(getState()).toMatchObject({
      locationMode: 'gps',
      lat: 52.52,
      lng: 13.405,
      cityName: 'Berlin',
      countryCode: 'DE',
      timeZone: 'Europe/London',
    });
  });

  it('stores no name for a position far from every listed city', async () => {
    services.location.coordinates = { lat: 69.65, lng: 18.96 };

    await getState().requestGpsLocation();

    expect(getState()).toMatchObject({ lat: 69.65, cityName: null, countryCode: null });
  });

  it.each(['denied', 'permanentlyDenied', 'servicesOff', 'timeout'])(
    'returns the failure %s and keeps the previous city',
    async failure => {
      getState().setCity(ISTANBUL);
      services.location.failure = failure;

      expect(await getState().requestGpsLocation()).toBe(failure);
      expect(getState()).toMatchObject({ locationMode: 'manual', cityName: 'Istanbul' });
    },
  );

  it('keeps a city that is chosen while the request is pending', async () => {
    const request = getState().requestGpsLocation();

    getState().setCity(ISTANBUL);
    await request;

    expect(getState().cityName).toBe('Istanbul');
  });
});

describe('refreshGpsLocation', () => {
  beforeEach(() => getState().requestGpsLocation());

  it('follows a move to another city without asking for permission again', async () => {
    services.location.coordinates = COLOGNE_COORDINATES;

    await getState().refreshGpsLocation();

    expect(getState().cityName).toBe('Köln');
    expect(services.location.permissionRequestCount).toBe(1);
  });

  it('does not load the city list after a move of 1 km', async () => {
    findCityNear.mockClear();
    services.location.coordinates = { lat: 52.529, lng: 13.405 };

    await getState().refreshGpsLocation();

    expect(findCityNear).not.toHaveBeenCalled();
  });

  it("follows a change of the device's time zone at the same position", async () => {
    services.clock.timeZone = 'Europe/London';

    await getState().refreshGpsLocation();

    expect(getState().timeZone).toBe('Europe/London');
  });

  it('keeps the position after a failure', async () => {
    services.location.failure = 'servicesOff';

    await getState().refreshGpsLocation();

    expect(getState()).toMatchObject({ locationMode: 'gps', cityName: 'Berlin' });
  });

  it('reads no position for a manual city', async () => {
    const getPositionSilently = jest.spyOn(services.location, 'getPositionSilently');
    getState().setCity(ISTANBUL);

    await getState().refreshGpsLocation();

    expect(getPositionSilently).not.toHaveBeenCalled();
  });

  it('keeps a city that is chosen while the refresh is pending', async () => {
    const refresh = getState().refreshGpsLocation();

    getState().setCity(ISTANBUL);
    await refresh;

    expect(getState().locationMode).toBe('manual');
  });
});
