import { clickButton, clickElement } from '../support/openApp';
import { createBerlinData } from '../support/storedData';
import { defineScene } from './defineScene';

const stored = createBerlinData();
const withReminders = createBerlinData({
  notify: { fajr: true, dhuhr: true, asr: false, maghrib: true, isha: true },
  reminderTime: '20:30',
});
const inTromso = createBerlinData({
  lat: 69.65,
  lng: 18.96,
  cityName: 'Tromsø',
  countryCode: 'NO',
  method: 'MWL',
  hasChosenMethod: false,
});
const inIstanbul = createBerlinData({
  lat: 41.01,
  lng: 28.95,
  cityName: 'Istanbul',
  countryCode: 'TR',
  timeZone: 'Europe/Istanbul',
});

async function submitInput(page, text) {
  await page.getByRole('textbox').fill(text);
  await clickButton(page, 'Übernehmen');
}

async function tapCounter(page, clickCount) {
  await page.getByRole('button', { name: 'Zählen,' }).click({ clickCount });
}

defineScene('tools', { path: 'tools', stored, isMain: true });
defineScene('tools-ramadan', { path: 'tools', stored, now: '2027-02-20T16:30:00+01:00' });
defineScene('tools-without-location', { path: 'tools' });
defineScene('prayer-times', {
  path: 'prayer-times',
  stored: withReminders,
  devCommands: { notifications: 'granted' },
  isMain: true,
});
defineScene('prayer-times-ramadan', {
  path: 'prayer-times',
  stored,
  now: '2027-02-20T16:30:00+01:00',
});
defineScene('prayer-times-polar', {
  path: 'prayer-times',
  stored: inTromso,
  now: '2027-06-21T12:00:00+02:00',
});
defineScene('prayer-times-abroad', { path: 'prayer-times', stored: inIstanbul });
defineScene('prayer-times-without-location', { path: 'prayer-times' });
defineScene(
  'prayer-times-denied',
  { path: 'prayer-times', devCommands: { location: 'permanentlyDenied' } },
  page => clickButton(page, 'Standort verwenden'),
);
defineScene('prayer-method', { path: 'prayer-times', stored }, page =>
  clickButton(page, 'Methode'),
);
defineScene('prayer-month', {
  path: 'prayer-times/month',
  stored,
  now: '2027-02-03T12:00:00+01:00',
});
defineScene('prayer-calculation', { path: 'prayer-times/calculation', stored });
defineScene('prayer-offset-invalid', { path: 'prayer-times/calculation', stored }, async page => {
  await clickButton(page, 'Fadschr');
  await submitInput(page, '90');
});
defineScene('city-search', { path: 'city' });
defineScene('city-results', { path: 'city' }, page => page.getByRole('searchbox').fill('Neustadt'));
defineScene('city-not-found', { path: 'city' }, page => page.getByRole('searchbox').fill('Xyzzy'));
defineScene('qibla', {
  path: 'qibla',
  stored,
  devCommands: { heading: 'disturbed' },
  isMain: true,
});
defineScene('qibla-aligned', { path: 'qibla', stored, devCommands: { heading: 'Berlin qibla' } });
defineScene('qibla-without-sensor', {
  path: 'qibla',
  stored,
  devCommands: { heading: 'no sensor' },
});
defineScene('tasbih', { path: 'tasbih', isMain: true }, page => tapCounter(page, 21));
defineScene('tasbih-target-reached', { path: 'tasbih' }, page => tapCounter(page, 33));
defineScene('tasbih-reset', { path: 'tasbih' }, page => clickButton(page, 'Zähler zurücksetzen'));
defineScene('tasbih-target-invalid', { path: 'tasbih' }, async page => {
  await clickElement(page, 'tab', 'Eigenes');
  await submitInput(page, '0');
});
defineScene('reminders', {
  path: 'reminders',
  stored: withReminders,
  devCommands: { notifications: 'inexact' },
});
defineScene(
  'reminders-refused',
  { path: 'reminders', devCommands: { notifications: 'refused' } },
  page => clickElement(page, 'switch', 'Täglich erinnern'),
);
