import { planReminders } from '@/domain/reminders/planReminders';
import type { ReminderTexts } from '@/domain/reminders/types';
import { i18n } from '@/i18n';
import { formatTimeName } from '@/i18n/formatTimeName';
import type { Services } from '@/services/Services';
import type { Stores } from '@/store/createStores';
import { PRAYER_SETTINGS_KEY } from '@/store/prayerSettingsStore';

const { t } = i18n;

/** The city's name tells a traveller where the time applies, and in which time zone. */
function createReminderTexts(cityName: string | null): ReminderTexts {
  return {
    formatPrayerMessage: ({ prayer, day }, time) => ({
      title: formatTimeName(t, prayer, day),
      body: cityName
        ? t('reminders.prayerBodyInCity', { time, cityName })
        : t('reminders.prayerBody', { time }),
    }),
    dailyVerseMessage: { title: t('today.verse.label'), body: t('reminders.verseBody') },
    continuationNotice: t('reminders.continuation'),
    channelNames: { prayerTimes: t('prayer.title'), today: t('today.verse.label') },
  };
}

/** Replaces the pending reminders with those that the current settings call for. */
export async function scheduleReminders(
  { clock, notifications }: Services,
  stores: Stores,
): Promise<void> {
  // Settings that failed to load are the defaults, whose plan would cancel every reminder.
  if (!stores.persistence.getState().isLoaded(PRAYER_SETTINGS_KEY)) return;

  const settings = stores.prayerSettings.getState();
  const plan = planReminders({
    now: clock.getNow(),
    settings,
    maxCount: notifications.maxPendingCount,
    texts: createReminderTexts(settings.cityName),
  });
  await notifications.applyPlan(plan);
}
