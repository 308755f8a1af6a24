import type { ReminderPlan, ReminderScreen } from '@/domain/reminders/types';

export interface NotificationStatus {
  /** Also false before the first request, which Android does not distinguish from a refusal. */
  hasPermission: boolean;
  /** False on Android without the exact-alarm permission. Reminders may then arrive late. */
  canScheduleExactAlarms: boolean;
}

export interface NotificationService {
  /** The number of pending notifications that the system retains. */
  readonly maxPendingCount: number;
  getStatus(): Promise<NotificationStatus>;
  /** Shows the system's dialog if the system still allows that. */
  requestPermission(): Promise<NotificationStatus>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /**
   * Replaces the pending reminders; without permission, it only removes them. When calls overlap,
   * the last plan takes effect. Rejects when the system refuses a reminder.
   */
  applyPlan(plan: ReminderPlan): Promise<void>;
  /**
   * Reports each tapped reminder once to the latest `listener`, including a tap that launched the
   * app or preceded the subscription. Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (screen: ReminderScreen) => void): () => void;
}
