import { addDays } from 'date-fns/addDays';

import type { Coordinates, LocationFailure } from '@/domain/location/types';

import {
  API_URL,
  browserStandIns,
  IS_BROWSER,
  setApiUrl,
  STAND_IN_URL,
  standIns,
} from '../devServices';

/** Commands by name, in groups by service. */
type DevControls = Record<string, Record<string, () => void>>;

const { billing, clock, notifications } = standIns;
const { heading, location } = browserStandIns;

function createCommands<Value extends string>(
  values: readonly Value[],
  applyValue: (value: Value) => void,
): Record<string, () => void> {
  return Object.fromEntries(values.map(value => [value, () => applyValue(value)]));
}

function setPosition(coordinates: Coordinates): void {
  location.coordinates = coordinates;
  location.failure = null;
}

function setHeading(magneticHeading: number, strengthMicrotesla = 49): void {
  heading.hasSensor = true;
  heading.setReading({ magneticHeading, strengthMicrotesla, isLevel: true });
}

const commonControls: DevControls = {
  api: {
    server: () => setApiUrl(API_URL),
    'stand-in': () => setApiUrl(`${STAND_IN_URL}/ok`),
    ...createCommands(['timeout', 'error', 'html', 'wrong-shape'], behavior =>
      setApiUrl(`${STAND_IN_URL}/${behavior}`),
    ),
  },
  billing: {
    ...createCommands(['succeed', 'cancel', 'fail', 'pending', 'hang'], behavior => {
      billing.behavior = behavior;
    }),
    approve: () => billing.approvePendingPurchase(),
    expire: () => billing.expireSubscription(),
  },
  notifications: {
    ...createCommands(['granted', 'refused', 'inexact'], permission => {
      notifications.grantsPermission = permission !== 'refused';
      notifications.hasPermission = permission !== 'refused';
      notifications.canScheduleExactAlarms = permission !== 'inexact';
    }),
    'tap prayer': () => notifications.tapReminder('prayerTimes'),
    'tap verse': () => notifications.tapReminder('today'),
  },
  clock: {
    now: () => clock.setNow(new Date()),
    '+1 day': () => clock.setNow(addDays(clock.getNow(), 1)),
    '+8 days': () => clock.setNow(addDays(clock.getNow(), 8)),
    Ramadan: () => clock.setNow(new Date('2027-02-20T16:30')),
    solstice: () => clock.setNow(new Date('2027-06-21T22:00')),
  },
};

const browserControls: DevControls = {
  location: {
    Berlin: () => setPosition({ lat: 52.52, lng: 13.405 }),
    Köln: () => setPosition({ lat: 50.938, lng: 6.96 }),
    Tromsø: () => setPosition({ lat: 69.65, lng: 18.96 }),
    ...createCommands<LocationFailure>(
      ['denied', 'permanentlyDenied', 'servicesOff', 'timeout'],
      failure => {
        location.failure = failure;
      },
    ),
  },
  heading: {
    north: () => setHeading(0),
    '107°': () => setHeading(107),
    'Berlin qibla': () => setHeading(131.5),
    disturbed: () => setHeading(107, 90),
    tilted: () => heading.setReading({ isLevel: false }),
    'no sensor': () => {
      heading.hasSensor = false;
    },
  },
};

export const devControls: DevControls = { ...commonControls, ...(IS_BROWSER && browserControls) };

export function runDevCommand(group: string, command: string): void {
  const applyCommand = devControls[group]?.[command];
  if (!applyCommand) throw new RangeError(`group "${group}" has no command "${command}"`);
  applyCommand();
}
