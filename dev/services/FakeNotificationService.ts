import type { Reminder, ReminderPlan, ReminderScreen } from '@/domain/reminders/types';
import type {
  NotificationService,
  NotificationStatus,
} from '@/services/notifications/NotificationService';
import { TapDispatcher } from '@/services/notifications/TapDispatcher';

export class FakeNotificationService implements NotificationService {
  maxPendingCount = 64;
  hasPermission = false;
  /** The user's answer to the permission dialog. */
  grantsPermission = true;
  canScheduleExactAlarms = true;
  failsScheduling = false;
  pendingReminders: Reminder[] = [];
  readonly openedSettings: ('notifications' | 'exactAlarms')[] = [];
  private readonly tapDispatcher = new TapDispatcher();
  private tapCount = 0;

  async getStatus(): Promise<NotificationStatus> {
    const { hasPermission, canScheduleExactAlarms } = this;
    return { hasPermission, canScheduleExactAlarms };
  }

  async requestPermission(): Promise<NotificationStatus> {
    this.hasPermission ||= this.grantsPermission;
    return this.getStatus();
  }

  async openNotificationSettings(): Promise<void> {
    this.openedSettings.push('notifications');
  }

  async openExactAlarmSettings(): Promise<void> {
    this.openedSettings.push('exactAlarms');
  }

  async applyPlan({ reminders }: ReminderPlan): Promise<void> {
    if (this.failsScheduling) throw new Error(`simulated error for ${reminders.length} reminders`);
    this.pendingReminders = this.hasPermission ? reminders : [];
  }

  subscribeToTaps(listener: (screen: ReminderScreen) => void): () => void {
    return this.tapDispatcher.subscribe(listener);
  }

  /** A tap before the app has subscribed stands for a cold start. */
  tapReminder(screen: ReminderScreen): void {
    this.tapCount++;
    this.tapDispatcher.dispatchTap({ id: `tap-${this.tapCount}`, data: { screen } });
  }
}
