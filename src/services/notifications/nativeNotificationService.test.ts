import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, NativeModules, Platform } from 'react-native';

import { createNativeNotificationService } from './nativeNotificationService';

// Only the native module is replaced, so notifee's own validation checks every argument.
jest.mock('@notifee/react-native', () => {
  require('react-native').NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const channelNames = { prayerTimes: 'Gebetszeiten', today: 'Tagesvers' };
const pendingById = new Map();
let service;

function createSettings(authorization = 'AUTHORIZED', alarm = 'ENABLED') {
  return {
    authorizationStatus: AuthorizationStatus[authorization],
    android: { alarm: AndroidNotificationSetting[alarm] },
  };
}

/** Each reminder has its time on 2027-01-15 as its ID. */
function applyReminders(...times) {
  const reminders = times.map(time => ({
    id: time,
    time: new Date(`2027-01-15T${time}Z`),
    screen: 'prayerTimes',
    title: 'Dhuhr',
    body: 'Es ist Zeit.',
  }));
  return service.applyPlan({ reminders, channelNames });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(new Date('2027-01-15T09:00Z'));
  pendingById.clear();
  Object.assign(nativeModule, {
    ANDROID_API_LEVEL: 34,
    getNotificationSettings: jest.fn(async () => createSettings()),
    requestPermission: jest.fn(),
    openNotificationSettings: jest.fn(),
    openAlarmPermissionSettings: jest.fn(),
    createChannels: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getTriggerNotifications: async () => [...pendingById.values()],
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      pendingById.set(notification.id, { notification, trigger });
    }),
    cancelTriggerNotification: async id => pendingById.delete(id),
    cancelAllNotificationsWithIds: async ids => ids.forEach(id => pendingById.delete(id)),
    cancelTriggerNotifications: async () => pendingById.clear(),
  });
  jest.spyOn(notifee, 'onForegroundEvent');
  jest.spyOn(notifee, 'onBackgroundEvent');
  service = createNativeNotificationService();
});

describe('status', () => {
  it('allows 64 pending notifications on iOS and 50 on Android', () => {
    expect(service.maxPendingCount).toBe(Platform.select({ ios: 64, android: 50 }));
  });

  it.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('maps the answer %s to hasPermission %s', async (authorization, expected) => {
    nativeModule.requestPermission.mockResolvedValue(createSettings(authorization));

    expect((await service.requestPermission()).hasPermission).toBe(expected);
  });

  it('reports a missing exact-alarm permission only on Android', async () => {
    nativeModule.getNotificationSettings.mockResolvedValue(
      createSettings('AUTHORIZED', 'DISABLED'),
    );

    expect((await service.getStatus()).canScheduleExactAlarms).toBe(Platform.OS === 'ios');
  });

  it("opens the platform's notification settings", async () => {
    await service.openNotificationSettings();

    expect(
      Platform.select({
        ios: Linking.openSettings,
        android: nativeModule.openNotificationSettings,
      }),
    ).toHaveBeenCalledTimes(1);
  });

  it('opens the exact-alarm settings on Android', async () => {
    await service.openExactAlarmSettings();

    expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalledTimes(
      Platform.select({ ios: 0, android: 1 }),
    );
  });
});

describe('applyPlan', () => {
  it('schedules a reminder with its text, time and screen', async () => {
    await applyReminders('11:17');

    expect(pendingById.get('11:17')).toMatchObject({
      notification: {
        title: 'Dhuhr',
        body: 'Es ist Zeit.',
        data: { screen: 'prayerTimes' },
        [Platform.OS]: Platform.select({
          ios: { sound: 'default' },
          android: { channelId: 'prayerTimes', pressAction: { launchActivity: 'default' } },
        }),
      },
      trigger: { type: TriggerType.TIMESTAMP, timestamp: Date.parse('2027-01-15T11:17Z') },
    });
  });

  it('creates a named channel per screen on Android', async () => {
    await applyReminders('11:17');

    const channels = nativeModule.createChannels.mock.calls.flat(2);
    expect(Object.fromEntries(channels.map(({ id, name }) => [id, name]))).toEqual(
      Platform.select({ ios: {}, android: channelNames }),
    );
  });

  it.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('uses with exact alarms %s the alarm type %s', async (alarm, expectedType) => {
    const settings = createSettings('AUTHORIZED', alarm);
    jest.spyOn(notifee, 'getNotificationSettings').mockResolvedValueOnce(settings);

    await applyReminders('11:17');

    expect(pendingById.get('11:17').trigger.alarmManager.type).toBe(AlarmType[expectedType]);
  });

  it("replaces one city's reminders with another's", async () => {
    await applyReminders('11:17', '13:06');

    await applyReminders('11:43', '13:39');

    expect([...pendingById.keys()]).toEqual(['11:43', '13:39']);
  });

  it('removes every reminder for an empty plan', async () => {
    await applyReminders('11:17');

    await applyReminders();

    expect(pendingById.size).toBe(0);
  });

  it('leaves nothing scheduled without permission', async () => {
    await applyReminders('11:17');
    nativeModule.getNotificationSettings.mockResolvedValue(createSettings('DENIED'));

    await applyReminders('11:17', '13:06');

    expect(pendingById.size).toBe(0);
  });

  it('skips a reminder whose time has passed since planning', async () => {
    await applyReminders('09:00', '11:17');

    expect([...pendingById.keys()]).toEqual(['11:17']);
  });

  it.each([
    ['11:27', ['11:17', '13:06']],
    ['12:27', ['13:06']],
  ])('keeps an undelivered reminder for an hour: at %s, %j are pending', async (time, expected) => {
    await applyReminders('11:17');
    jest.setSystemTime(new Date(`2027-01-15T${time}Z`));

    await applyReminders('13:06');

    expect([...pendingById.keys()]).toEqual(expected);
  });

  it('schedules only the last of several queued plans', async () => {
    await Promise.all([applyReminders('11:17'), applyReminders('11:30'), applyReminders('11:43')]);

    const calls = nativeModule.createTriggerNotification.mock.calls;
    expect(calls.map(([notification]) => notification.id)).toEqual(['11:43']);
  });

  it('ends with a plan that arrives while another is being applied', async () => {
    let secondCall;
    nativeModule.getNotificationSettings.mockImplementationOnce(async () => {
      secondCall = applyReminders('11:43');
      return createSettings();
    });

    await applyReminders('11:17', '13:06', '15:22');
    await secondCall;

    expect([...pendingById.keys()]).toEqual(['11:43']);
  });

  it('applies the next plan after one was rejected', async () => {
    nativeModule.createTriggerNotification.mockRejectedValueOnce(new Error('simulated error'));
    await expect(applyReminders('11:17')).rejects.toThrow('simulated error');

    await applyReminders('11:43');

    expect([...pendingById.keys()]).toEqual(['11:43']);
  });
});

describe('subscribeToTaps', () => {
  const notification = { id: 'dailyVerse-1', data: { screen: 'today' } };
  const pressEvent = { type: EventType.PRESS, detail: { notification } };

  function emitEvent(registrationName, event) {
    const [observer] = notifee[registrationName].mock.lastCall;
    return observer(event);
  }

  async function recordTaps() {
    const screens = [];
    service.subscribeToTaps(screen => screens.push(screen));
    await jest.advanceTimersByTimeAsync(0);
    return screens;
  }

  it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a tap from %s', async name => {
    const screens = await recordTaps();

    await emitEvent(name, pressEvent);

    expect(screens).toEqual(['today']);
  });

  it('reports the tap that launched the app', async () => {
    nativeModule.getInitialNotification.mockResolvedValue({ notification });

    expect(await recordTaps()).toEqual(['today']);
  });

  it('reports a launching tap once although it also arrives as an event', async () => {
    nativeModule.getInitialNotification.mockResolvedValue({ notification });
    const screens = await recordTaps();

    await emitEvent('onForegroundEvent', pressEvent);

    expect(screens).toEqual(['today']);
  });

  it('keeps a tap for the next listener while there is none', async () => {
    const unsubscribe = service.subscribeToTaps(jest.fn());
    unsubscribe();

    await emitEvent('onBackgroundEvent', pressEvent);

    expect(await recordTaps()).toEqual(['today']);
  });

  it.each([
    ['a delivery', { ...pressEvent, type: EventType.DELIVERED }],
    ['a dismissal', { ...pressEvent, type: EventType.DISMISSED }],
    ['a tap without a screen', { ...pressEvent, detail: { notification: { id: 'other' } } }],
  ])('ignores %s', async (_description, event) => {
    const screens = await recordTaps();

    await emitEvent('onForegroundEvent', event);

    expect(screens).toEqual([]);
  });
});
