import { z } from 'zod';

import { REMINDER_SCREENS, type ReminderScreen } from '@/domain/reminders/types';

const tappedNotificationSchema = z.object({
  id: z.string(),
  data: z.object({ screen: z.enum(REMINDER_SCREENS) }),
});

/** Reports each tapped notification once, and buffers the last tap until there is a listener. */
export class TapDispatcher {
  private listener: ((screen: ReminderScreen) => void) | null = null;
  private bufferedScreen: ReminderScreen | null = null;
  /** A tap that launches the app arrives both as an event and as the initial notification. */
  private readonly dispatchedIds = new Set<string>();

  dispatchTap(notification: unknown): void {
    const tapped = tappedNotificationSchema.safeParse(notification).data;
    if (!tapped || this.dispatchedIds.has(tapped.id)) return;

    this.dispatchedIds.add(tapped.id);
    if (this.listener) this.listener(tapped.data.screen);
    else this.bufferedScreen = tapped.data.screen;
  }

  subscribe(listener: (screen: ReminderScreen) => void): () => void {
    this.listener = listener;
    if (this.bufferedScreen) listener(this.bufferedScreen);
    this.bufferedScreen = null;
    return () => {
      if (this.listener === listener) this.listener = null;
    };
  }
}
