import { parseISO } from 'date-fns/parseISO';

import { formatIsoDate } from '../calendar/dates';
import { addDaysToIsoDate } from '../prayer/epochDay';
import { listPrayerEvents } from '../prayer/prayerEvents';
import { type PrayerSettings, selectPrayerConfig } from '../prayer/prayerSettings';
import { PRAYERS } from '../prayer/types';
import { formatZonedTime } from '../prayer/zonedTime';
import type { Reminder, ReminderPlan, ReminderTexts } from './types';

interface PlanOptions {
  now: Date;
  settings: PrayerSettings;
  /** The number of pending notifications that the system retains. */
  maxCount: number;
  texts: ReminderTexts;
}

function listPrayerReminders({ now, settings, maxCount, texts }: PlanOptions): Reminder[] {
  const config = selectPrayerConfig(settings);
  const enabledCount = PRAYERS.filter(prayer => settings.notify[prayer]).length;
  if (config === null || enabledCount === 0) return [];

  return listPrayerEvents(config, now, Math.ceil(maxCount / enabledCount))
    .filter(event => settings.notify[event.prayer])
    .map(event => ({
      ...texts.formatPrayerMessage(event, formatZonedTime(event.time, config.timeZone)),
      id: `${event.prayer}-${event.time.toISOString()}`,
      time: event.time,
      screen: 'prayerTimes',
    }));
}

/** The daily verse follows the device's date, so its reminder follows the device's clock. */
function listDailyVerseReminders({ now, settings, maxCount, texts }: PlanOptions): Reminder[] {
  const { reminderTime } = settings;
  if (reminderTime === null) return [];

  const currentIsoDate = formatIsoDate(now);
  // Today's time may have passed, which takes one more day.
  return Array.from({ length: maxCount + 1 }, (_, dayIndex) => {
    const time = parseISO(`${addDaysToIsoDate(currentIsoDate, dayIndex)}T${reminderTime}`);
    const id = `dailyVerse-${time.toISOString()}`;
    return { ...texts.dailyVerseMessage, id, time, screen: 'today' };
  });
}

/** Plans the next `maxCount` reminders after `now`. */
export function planReminders(options: PlanOptions): ReminderPlan {
  const { now, maxCount, texts } = options;
  const reminders = [...listPrayerReminders(options), ...listDailyVerseReminders(options)]
    .filter(reminder => reminder.time > now)
    .sort((first, second) => first.time.getTime() - second.time.getTime())
    .slice(0, maxCount);

  const lastReminder = reminders.at(-1);
  if (lastReminder) lastReminder.body += `\n${texts.continuationNotice}`;
  return { reminders, channelNames: texts.channelNames };
}
