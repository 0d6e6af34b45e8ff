import * as Notifications from 'expo-notifications';
import { parseTrigger } from 'expo-notifications/build/scheduleNotificationAsync';
import { Platform } from 'react-native';
import { createMemoryDiary } from '@testing/memoryDevice';
import { EVENING_NOTE, WATER } from '@testing/reminders';
import { instantAt, wallClockIn, zoneNamed } from '@/shared/time/zone';
import { saveReminder } from '../application/reminders';
import { createReminderSync } from '../application/reminderSync';
import { createSystemScheduler } from './systemScheduler';

jest.mock('expo-notifications/build/NotificationScheduler', () => ({}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const pending = new Map();
const triggers = () => [...pending.values()].map(({ trigger }) => trigger);
const daily = (hour) => ({ type: 'daily', channelId: 'reminders', hour, minute: 0 });
let diary;
let scheduler;

beforeEach(() => {
  jest.clearAllMocks();
  pending.clear();
  diary = createMemoryDiary({ zone: 'Europe/Berlin' });
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...pending.values(),
  ]);
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
    pending.delete(id),
  );
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    // The library's own check, which falls back to "at once" for a trigger that it does not know.
    expect(parseTrigger(request.trigger)).toEqual(request.trigger);
    pending.set(request.identifier, { ...request, armedIn: diary.clock.zone() });
    return request.identifier;
  });
  scheduler = createSystemScheduler(diary.clock);
});

async function saveAll(...reminders) {
  await createReminderSync(diary, () => scheduler).follow(diary);
  for (const reminder of reminders) {
    await saveReminder(diary, reminder);
    await jest.advanceTimersByTimeAsync(0);
  }
}

test('an every-day reminder is one daily trigger, with nothing from the diary in it', async () => {
  const identifier = `${EVENING_NOTE.id}/0`;
  expect(await scheduler.schedule(EVENING_NOTE)).toEqual([identifier]);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [
      {
        identifier,
        content: {
          title: 'Evening note',
          body: 'A moment to note what was going on today.',
          data: { kind: 'note' },
        },
        trigger: daily(21),
      },
    ],
  ]);
});

test('Monday, Saturday and Sunday become the library’s weekdays 2, 7 and 1', async () => {
  await scheduler.schedule({ ...EVENING_NOTE, time: '00:05', weekdays: [1, 6, 7] });
  const weekly = { type: 'weekly', channelId: 'reminders', hour: 0, minute: 5 };
  expect(triggers()).toEqual([2, 7, 1].map((weekday) => ({ ...weekly, weekday })));
});

test('the water preset saved three times is seven daily triggers', async () => {
  await saveAll({ ...WATER, intervalHours: 1, endTime: '20:00' }, WATER, WATER, WATER);
  expect(triggers()).toEqual([9, 11, 13, 15, 17, 19, 21].map(daily));
});

test('21:00 set in Berlin is 21:00 in New York after the flight', async () => {
  // Android turns a trigger into an instant when it is scheduled, and leaves it at that.
  const firesInNewYorkAt = () =>
    [...pending.values()].map(({ armedIn, trigger }) => {
      const instant = instantAt(armedIn, { day: '2026-03-09', time: `${trigger.hour}:00` });
      return wallClockIn(zoneNamed('America/New_York'), instant).time;
    });
  await saveAll(EVENING_NOTE);
  expect(firesInNewYorkAt()).toEqual(['16:00']);
  diary.setZone('America/New_York');
  diary.foreground();
  await jest.advanceTimersByTimeAsync(0);
  expect([triggers(), firesInNewYorkAt()]).toEqual([[daily(21)], ['21:00']]);
});

test.each([
  ['allowed', 'granted', true, true, 'granted'],
  ['not asked on iOS', 'undetermined', false, true, 'unasked'],
  ['not asked on Android 13', 'denied', false, true, 'unasked'],
  ['refused for good', 'denied', false, false, 'denied'],
  ['held but switched off on Android 13', 'denied', true, true, 'denied'],
])('a permission that is %s', async (_name, status, granted, canAskAgain, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
  expect(await scheduler.permission()).toBe(expected);
});

test('only Android gets a channel, and before it asks', async () => {
  let channels;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return GRANTED;
  });
  expect(await scheduler.requestPermission()).toBe('granted');
  expect(channels).toEqual(Platform.OS === 'android' ? ['reminders'] : []);
});

test('a reminder shows while the app is open', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('the tap that launched the app is reported once, and each later tap too', () => {
  const tapOn = (data) => ({ notification: { request: { identifier: 'a/0', content: { data } } } });
  let last = tapOn({ kind: 'note' });
  const remove = jest.fn();
  Notifications.getLastNotificationResponse.mockImplementation(() => last);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (last = null));
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  const listener = jest.fn();
  scheduler.onTap(listener)();
  scheduler.onTap(listener);
  const [deliver] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  [{ kind: 'checkin' }, { kind: 'checkin' }, undefined].map(tapOn).forEach((tap) => deliver(tap));
  expect(listener.mock.calls.flat()).toEqual(['note', 'checkin', 'checkin', 'custom']);
  expect(remove).toHaveBeenCalledTimes(1);
});
