import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/testing/createFakeServices';
import { changeAppState, pressHardwareBack } from '@/testing/deviceEvents';
import { enterText, pressButton, pressElement } from '@/testing/interactions';
import { renderAppInCity, setClock } from '@/testing/prayerFixtures';
import { renderApp, restartApp } from '@/testing/renderApp';

const path = 'reminders';
const DHUHR_ONLY = { fajr: false, dhuhr: true, asr: false, maghrib: false, isha: false };

function renderWithDhuhrReminder(screenPath, settings?) {
  const services = createFakeServices();
  services.notifications.hasPermission = true;
  return renderAppInCity({
    services,
    path: screenPath,
    settings: { notify: DHUHR_ONLY, ...settings },
  });
}

function listPendingTimes({ pendingReminders }) {
  return pendingReminders.map(({ time }) => time.toLocaleString('sv').slice(0, 16));
}

async function submitReminderTime(text) {
  await pressButton('Uhrzeit');
  await enterText('Uhrzeit', text);
  await pressButton('Übernehmen');
}

describe('switches', () => {
  it('schedules a prayer that is switched on', async () => {
    const { notifications } = await renderAppInCity({ path });

    await pressElement('switch', 'Dhuhr');

    expect(notifications.pendingReminders[0]).toMatchObject({
      title: 'Dhuhr',
      body: 'Die Gebetszeit beginnt in Berlin um 12:14 Uhr.',
      time: new Date('2027-01-09T12:14:00+01:00'),
    });
  });

  it("cancels a prayer that the timetable's bell switches off", async () => {
    const { notifications } = await renderWithDhuhrReminder('prayer-times');

    await pressButton('Erinnerung an Dhuhr ausschalten');

    expect(notifications.pendingReminders).toEqual([]);
  });

  it('disables the prayers without a location', async () => {
    await renderApp({ path });

    expect(screen.getByRole('switch', { name: 'Dhuhr' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Stadt wählen' })).toBeOnTheScreen();
  });

  it('schedules the daily verse at the entered time', async () => {
    const { notifications } = await renderApp({ path });
    await pressElement('switch', 'Täglich erinnern');

    await submitReminderTime('21.30');

    expect(listPendingTimes(notifications)[0]).toBe('2027-01-09 21:30');
  });

  it('rejects an invalid time at the field and keeps the previous one', async () => {
    await renderAppInCity({ path, settings: { reminderTime: '07:15' } });

    await submitReminderTime('25:00');
    expect(screen.getByRole('alert')).toHaveTextContent('Gib eine Uhrzeit von 0:00 bis 23:59 ein.');
    await pressHardwareBack();

    expect(screen.getByText('07:15 Uhr')).toBeOnTheScreen();
  });

  it('restores the time when the daily verse is switched off and on', async () => {
    await renderAppInCity({ path, settings: { reminderTime: '07:15' } });

    await pressElement('switch', 'Täglich erinnern');
    await pressElement('switch', 'Täglich erinnern');

    expect(screen.getByText('07:15 Uhr')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  it('shows a hint and schedules nothing after a refusal', async () => {
    const { notifications } = await renderAppInCity({ path });
    notifications.grantsPermission = false;

    await pressElement('switch', 'Dhuhr');

    expect(screen.getByText(/darf dir keine Mitteilungen senden/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Dhuhr' })).not.toBeChecked();
    expect(notifications.pendingReminders).toEqual([]);
  });

  it.each([
    ['hasPermission', 'notifications'],
    ['canScheduleExactAlarms', 'exactAlarms'],
  ])('offers after the loss of %s the system settings for %s', async (permission, expected) => {
    const { notifications } = await renderWithDhuhrReminder(path);
    notifications[permission] = false;
    await changeAppState('active');

    await pressButton('Geräteeinstellungen öffnen');

    expect(notifications.openedSettings).toEqual([expected]);
  });
});

describe('rescheduling', () => {
  it("replaces Berlin's reminders with Köln's", async () => {
    const { notifications } = await renderWithDhuhrReminder('city');

    await enterText('Stadt suchen', 'Koeln');
    await pressButton('Köln');

    expect(listPendingTimes(notifications).slice(0, 2)).toEqual([
      '2027-01-09 12:40',
      '2027-01-10 12:41',
    ]);
  });

  it('follows a change of method', async () => {
    const { notifications } = await renderWithDhuhrReminder('prayer-times/calculation');

    await pressButton('Methode');
    await pressElement('radio', /^Diyanet/);
    await pressButton('Übernehmen');

    expect(listPendingTimes(notifications)[0]).toBe('2027-01-09 12:18');
  });

  it('follows a change of offset', async () => {
    const { notifications } = await renderWithDhuhrReminder('prayer-times/calculation');

    await pressButton('Dhuhr');
    await enterText('Minuten', '10');
    await pressButton('Übernehmen');

    expect(listPendingTimes(notifications)[0]).toBe('2027-01-09 12:24');
  });

  it('follows a GPS position into another time zone', async () => {
    const services = await renderWithDhuhrReminder(path, { locationMode: 'gps', method: 'Turkey' });
    services.location.coordinates = { lat: 41.01, lng: 28.95 };
    services.clock.timeZone = 'Europe/Istanbul';

    await setClock(services, '2027-01-15T10:00:00+03:00');

    expect(services.notifications.pendingReminders[0].body).toMatch(/um 13:18 Uhr/);
  });

  it('refills the reminders on return to the foreground', async () => {
    const services = await renderWithDhuhrReminder(path, { method: 'DiyanetGermany' });
    await setClock(services, '2027-03-28T10:00:00+02:00');

    await changeAppState('active');

    expect(listPendingTimes(services.notifications)[0]).toBe('2027-03-28 13:17');
  });

  it('keeps the pending reminders when the settings cannot be read', async () => {
    const services = await renderWithDhuhrReminder(path);
    services.storage.failsReads = true;

    await restartApp(services);

    expect(services.notifications.pendingReminders).toHaveLength(64);
  });

  it('reports a failure to schedule', async () => {
    const { notifications } = await renderAppInCity({ path });
    notifications.failsScheduling = true;

    await pressElement('switch', 'Dhuhr');

    expect(screen.getByText(/Erinnerungen ließen sich nicht planen/)).toBeOnTheScreen();
  });
});

describe.each([
  ['prayerTimes', 'Monatsübersicht'],
  ['today', 'Tag abschließen'],
])('a tap on a reminder for %s', (reminderScreen, expectedButtonName) => {
  it('opens its screen in the running app', async () => {
    const { notifications } = await renderAppInCity({ path: 'tools' });
    await pressButton('Tasbih');
    await pressButton('Zähler zurücksetzen');

    await act(async () => notifications.tapReminder(reminderScreen));

    expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
  });

  it('opens its screen at a cold start', async () => {
    const services = createFakeServices();
    services.notifications.tapReminder(reminderScreen);

    await renderAppInCity({ services });

    expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
  });
});
