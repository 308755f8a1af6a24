import { getElementAt } from '../getElementAt';
import { addDaysToIsoDate } from './epochDay';
import { calculatePrayerDay } from './prayerTimes';
import { type PrayerConfig, type PrayerEvent, PRAYERS } from './types';
import { formatZonedIsoDate } from './zonedTime';

/** At high latitudes, Maghrib and Isha can follow midnight and Fajr can precede it. */
const ADJACENT_DAY_COUNT = 2;

/** Lists in time order the prayers of the days around `now`, and of `extraDayCount` more days. */
export function listPrayerEvents(
  config: PrayerConfig,
  now: Date,
  extraDayCount = 0,
): PrayerEvent[] {
  const currentIsoDate = formatZonedIsoDate(now, config.timeZone);
  const lastDayOffset = ADJACENT_DAY_COUNT + extraDayCount;
  const events: PrayerEvent[] = [];
  for (let dayOffset = -ADJACENT_DAY_COUNT; dayOffset <= lastDayOffset; dayOffset++) {
    const day = calculatePrayerDay(config, addDaysToIsoDate(currentIsoDate, dayOffset));
    events.push(...PRAYERS.map(prayer => ({ prayer, time: day.times[prayer], day })));
  }
  return events.sort((first, second) => first.time.getTime() - second.time.getTime());
}

/** Returns the prayers with `previous.time <= now < next.time`. Sunrise is not a prayer. */
export function findAdjacentPrayers(
  config: PrayerConfig,
  now: Date,
): { previous: PrayerEvent; next: PrayerEvent } {
  const events = listPrayerEvents(config, now);
  const nextIndex = events.findIndex(event => event.time > now);
  return { previous: getElementAt(events, nextIndex - 1), next: getElementAt(events, nextIndex) };
}
