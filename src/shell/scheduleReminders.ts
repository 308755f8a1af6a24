import { planReminders } from '@/domain/reminders/planReminders';
import type { ReminderTexts } from '@/domain/reminders/types';
import { i18n } from '@/i18n';
import { formatTimeName } from '@/i18n/formatTimeName';
import type { Services } from '@/services/Services';
import type { Stores } from '@/store/createStores';
import { PRAYER_SETTINGS_KEY } from '@/store/prayerSettingsStore';

const { t } = i18n;

const REMINDER_TEXTS: ReminderTexts = {
  formatPrayerMessage: ({ prayer, day }, time) => ({
    title: formatTimeName(t, prayer, day),
    body: t('reminders.prayerBody', { time }),
  }),
  dailyVerseMessage: { title: t('today.verse.label'), body: t('reminders.verseBody') },
  continuationNotice: t('reminders.continuation'),
  channelNames: { prayerTimes: t('prayer.title'), today: t('today.verse.label') },
};

/** Replaces the pending reminders with those that the current settings call for. */
export async function scheduleReminders(
  { clock, notifications }: Services,
  stores: Stores,
): Promise<void> {
  // Settings that failed to load are the defaults, whose plan would cancel every reminder.
  if (!stores.persistence.getState().isLoaded(PRAYER_SETTINGS_KEY)) return;

  const plan = planReminders({
    now: clock.getNow(),
    settings: stores.prayerSettings.getState(),
    maxCount: notifications.maxPendingCount,
    texts: REMINDER_TEXTS,
  });
  await notifications.applyPlan(plan);
}
