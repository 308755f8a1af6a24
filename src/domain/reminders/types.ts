import type { PrayerEvent } from '../prayer/types';

/** The screens that a tapped reminder opens. Each has its own Android notification channel. */
export const REMINDER_SCREENS = ['prayerTimes', 'today'] as const;

export type ReminderScreen = (typeof REMINDER_SCREENS)[number];

interface ReminderMessage {
  title: string;
  body: string;
}

export interface Reminder extends ReminderMessage {
  /** The same in every plan that has this reminder at this time. */
  id: string;
  time: Date;
  screen: ReminderScreen;
}

export interface ReminderPlan {
  /** In time order. */
  reminders: Reminder[];
  /** The category names in Android's notification settings. */
  channelNames: Record<ReminderScreen, string>;
}

export interface ReminderTexts extends Pick<ReminderPlan, 'channelNames'> {
  formatPrayerMessage(event: PrayerEvent, formattedTime: string): ReminderMessage;
  dailyVerseMessage: ReminderMessage;
  /** Appended to the last reminder: opening the app continues the reminders. */
  continuationNotice: string;
}
