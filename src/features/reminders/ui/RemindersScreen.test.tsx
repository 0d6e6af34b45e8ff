import { act, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { LUNCH, reminderWith, scheduledTimes } from '@testing/reminders';
import { choose, openTab, pickTime, press, renderApp, settle, typeInto } from '@testing/renderApp';
import { saveReminder } from '../application/reminders';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));

async function openReminders(reminders = [], options = {}) {
  const prepare = (diary) => Promise.all(reminders.map((one) => saveReminder(diary, one)));
  const app = await renderApp({ prepare, ...options });
  await openTab('Settings');
  await press('Reminders');
  return app;
}

test('presets are off until chosen, and the first one asks for the permission', async () => {
  const { scheduler } = await openReminders();
  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(4);
  expect(await scheduler.permission()).toBe('unasked');
  await press('After dinner', 'switch');
  expect(scheduledTimes(scheduler)).toEqual(['19:30']);
  await press('After dinner', 'switch');
  expect(scheduledTimes(scheduler)).toEqual([]);
});

test('a reminder is written, edited and deleted', async () => {
  const { scheduler } = await openReminders([], { uses24Hours: false });
  await press('New reminder');
  await press('Save');
  expect(screen.getByText('Give the reminder a label.')).toBeOnTheScreen();
  await typeInto('Label', 'Night owl');
  await pickTime('Time', '00:05');
  await press('Save');
  await press('Night owl. 12:05 AM, every day. Edit');
  await press('Sunday', 'checkbox');
  await press('Save');
  expect([...scheduler.scheduled.values()].map(({ weekday }) => weekday).join('')).toBe('123456');
  await press('Night owl. 12:05 AM, Mon, Tue, Wed, Thu, Fri, Sat. Edit');
  await press('Delete');
  await press('Delete reminder');
  expect([scheduledTimes(scheduler), screen.queryByText('Night owl')]).toEqual([[], null]);
});

test('twelve slots on six weekdays are refused with the reason, and kept in the form', async () => {
  const { scheduler } = await openReminders();
  await press('New reminder');
  await typeInto('Label', 'Sip');
  await choose('Water');
  await pickTime('From', '10:00');
  await press('Every: less');
  await press('Sunday', 'checkbox');
  await press('Save');
  expect(screen.getByText(/need 72 scheduled notifications.*only 64/)).toBeOnTheScreen();
  expect(scheduledTimes(scheduler)).toEqual([]);
  await press('Sunday', 'checkbox');
  await press('Save');
  expect(scheduledTimes(scheduler)).toHaveLength(12);
});

test('with ten reminders, neither a new one nor a preset can be added', async () => {
  await openReminders([...'abcdefghij'].map((id) => reminderWith(id, { enabled: false })));
  expect(screen.getByRole('button', { name: 'New reminder' })).toBeDisabled();
  await press('Water', 'switch');
  expect(screen.getByText(/^Not saved. There can be 10 reminders at most/)).toBeOnTheScreen();
});

test('a denied permission shows a banner to system settings, until it is given', async () => {
  const { scheduler, jumpTo } = await openReminders([LUNCH]);
  scheduler.setPermission('denied');
  await jumpTo('2026-03-09T12:01:00Z');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(scheduledTimes(scheduler)).toEqual([]);
  scheduler.setPermission('granted');
  await jumpTo('2026-03-09T12:02:00Z');
  expect(screen.queryByText(/Notifications are turned off/)).toBeNull();
  expect(scheduledTimes(scheduler)).toEqual(['13:30']);
});

test('only Android offers its exact alarms, and sets them again afterwards', async () => {
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const { scheduler } = await openReminders([LUNCH]);
  await press('Allow notifications');
  version.mockRestore();
  const schedule = jest.spyOn(scheduler, 'schedule');
  if (screen.queryByText(/up to an hour late/)) await press('Open Alarms & reminders');
  expect([startActivityAsync.mock.calls.flat(), schedule.mock.calls.length]).toEqual(
    Platform.OS === 'android' ? [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM'], 1] : [[], 0],
  );
});

async function tap(scheduler, kind) {
  act(() => scheduler.tap(kind));
  await settle();
}

test.each([
  ['checkin', 'How hungry were you before?'],
  ['note', 'New note'],
  ['water', 'No meals logged yet today.'],
])('a tapped %s reminder opens its screen', async (kind, text) => {
  const { scheduler } = await openReminders();
  await tap(scheduler, kind);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the lock cancels reminders and stops their taps, and a purchase restores them', async () => {
  const { scheduler, jumpTo } = await openReminders([LUNCH]);
  await press('Allow notifications');
  await jumpTo('2026-03-17T12:00:00Z');
  expect(screen.getByText(/Reminders are paused/)).toBeOnTheScreen();
  expect(scheduledTimes(scheduler)).toEqual([]);

  for (const kind of ['checkin', 'note', 'water']) {
    await tap(scheduler, kind);
    expect(screen.getByText('Your trial has ended')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Save|Log eating)$/ })).toBeNull();
  }
  await press(/^Subscribe/);
  expect(scheduledTimes(scheduler)).toEqual(['13:30']);
});

test('signing out cancels reminders', async () => {
  const { scheduler } = await openReminders([LUNCH]);
  await press('Allow notifications');
  await press('Back');
  expect(scheduledTimes(scheduler)).toEqual(['13:30']);
  await press('Sign out');
  expect(scheduledTimes(scheduler)).toEqual([]);
});
