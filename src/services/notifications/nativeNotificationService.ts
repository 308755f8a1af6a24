import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
  type Trigger,
  TriggerType,
} from '@notifee/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { Linking, Platform } from 'react-native';

import { type Reminder, REMINDER_SCREENS, type ReminderPlan } from '@/domain/reminders/types';

import type { NotificationService, NotificationStatus } from './NotificationService';
import { serializeCalls } from './serializeCalls';
import { TapDispatcher } from './TapDispatcher';

/** notifee throws on a timestamp that has passed by the time it is validated. */
const MIN_LEAD_TIME_MS = 1000;

function convertToStatus({
  authorizationStatus,
  android,
}: NotificationSettings): NotificationStatus {
  return {
    hasPermission: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    canScheduleExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

/** Android delivers an inexact alarm up to an hour late. Cancelling it would lose the reminder. */
function isAwaitingDelivery(trigger: Trigger): boolean {
  if (trigger.type !== TriggerType.TIMESTAMP) return false;
  const delayMs = Date.now() - trigger.timestamp;
  return delayMs >= 0 && delayMs < millisecondsInHour;
}

async function cancelUnplannedReminders(reminders: Reminder[]): Promise<void> {
  const plannedIds = new Set(reminders.map(reminder => reminder.id));
  for (const { notification, trigger } of await notifee.getTriggerNotifications()) {
    if (!notification.id || plannedIds.has(notification.id) || isAwaitingDelivery(trigger))
      continue;
    await notifee.cancelTriggerNotification(notification.id);
  }
}

/** Replaces a pending notification with the same ID. */
async function scheduleReminder(reminder: Reminder, alarmType: AlarmType): Promise<void> {
  const { id, time, screen, title, body } = reminder;
  if (time.getTime() - Date.now() < MIN_LEAD_TIME_MS) return;

  const style = { type: AndroidStyle.BIGTEXT, text: body } as const;
  // Without a press action, a tap does not open the app on Android.
  const android = {
    channelId: screen,
    smallIcon: 'notification_icon',
    pressAction: { id: 'default' },
    style,
  };
  await notifee.createTriggerNotification(
    { id, title, body, data: { screen }, android, ios: { sound: 'default' } },
    { type: TriggerType.TIMESTAMP, timestamp: time.getTime(), alarmManager: { type: alarmType } },
  );
}

async function applyPlan({ reminders, channelNames }: ReminderPlan): Promise<void> {
  const status = convertToStatus(await notifee.getNotificationSettings());
  if (!status.hasPermission || reminders.length === 0) return notifee.cancelTriggerNotifications();

  const channel = { importance: AndroidImportance.HIGH, sound: 'default' };
  await notifee.createChannels(
    REMINDER_SCREENS.map(screen => ({ ...channel, id: screen, name: channelNames[screen] })),
  );
  await cancelUnplannedReminders(reminders);
  // Without the exact-alarm permission, notifee drops an exact trigger and reports no error.
  const alarmType = status.canScheduleExactAlarms
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const reminder of reminders) await scheduleReminder(reminder, alarmType);
}

/** To be called once, at module scope: notifee needs its background handler before any event. */
export function createNativeNotificationService(): NotificationService {
  const tapDispatcher = new TapDispatcher();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) tapDispatcher.dispatchTap(detail.notification);
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    maxPendingCount: Platform.OS === 'ios' ? 64 : 50,
    getStatus: async () => convertToStatus(await notifee.getNotificationSettings()),
    requestPermission: async () => convertToStatus(await notifee.requestPermission()),
    // notifee's method does nothing on iOS.
    openNotificationSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    applyPlan: serializeCalls(applyPlan),

    subscribeToTaps(listener) {
      void notifee
        .getInitialNotification()
        .then(initial => tapDispatcher.dispatchTap(initial?.notification));
      return tapDispatcher.subscribe(listener);
    },
  };
}
