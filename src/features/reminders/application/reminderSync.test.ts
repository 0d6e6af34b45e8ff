import { createMemoryDevice } from '@testing/memoryDevice';
import { EVENING_NOTE, LUNCH, scheduledTimes, WATER } from '@testing/reminders';
import { openDiary } from '@/shared/diary/diary';
import { createMemoryScheduler } from '../infrastructure/memoryScheduler';
import { deleteReminder, remindersCell, saveReminder } from './reminders';
import { createReminderSync } from './reminderSync';

beforeEach(() => jest.useFakeTimers());
const settle = () => jest.advanceTimersByTimeAsync(0);

async function start({ permission = 'granted', scheduler = createMemoryScheduler(), disk } = {}) {
  const device = createMemoryDevice({ disk });
  const diary = openDiary(device, 'diarist');
  const sync = createReminderSync(device, () => scheduler);
  scheduler.setPermission(permission);
  await sync.follow(diary);
  const save = (reminder) => saveReminder(diary, reminder).then(settle);
  const foreground = () => (device.foreground(), settle());
  const times = () => scheduledTimes(scheduler);
  return { device, diary, sync, scheduler, save, foreground, times };
}

test('the water preset saved three times is scheduled once, with its ids stored', async () => {
  const { diary, scheduler, save, times } = await start();
  for (let round = 0; round < 3; round += 1) await save(WATER);
  expect(times()).toEqual(['09:00', '11:00', '13:00', '15:00', '17:00', '19:00', '21:00']);
  expect((await remindersCell(diary).read()).value).toEqual([
    { ...WATER, osNotificationIds: await scheduler.scheduledIds() },
  ]);
});

test('an edit, the switch and a deletion each reach the system', async () => {
  const { diary, save, times } = await start();
  await save(WATER);
  await save(LUNCH);
  await save({ ...WATER, intervalHours: 12 });
  expect(times()).toEqual(['09:00', '13:30', '21:00']);
  await save({ ...WATER, enabled: false });
  expect(times()).toEqual(['13:30']);
  await deleteReminder(diary, LUNCH.id).then(settle);
  expect(times()).toEqual([]);
});

test('a launch restores what the system forgot, and cancels what the list lacks', async () => {
  const first = await start();
  await first.save(LUNCH);
  const scheduler = createMemoryScheduler();
  await scheduler.schedule(EVENING_NOTE);
  const { times } = await start({ scheduler, disk: first.device.keyValue.disk });
  expect(times()).toEqual(['13:30']);
});

test('nothing is scheduled while the permission is denied, and a change of it is noticed', async () => {
  const { sync, scheduler, save, foreground, times } = await start({ permission: 'denied' });
  await save(LUNCH);
  expect([times(), sync.state.getState().permission]).toEqual([[], 'denied']);
  scheduler.setPermission('granted');
  await foreground();
  expect([times(), sync.state.getState().permission]).toEqual([['13:30'], 'granted']);
  scheduler.setPermission('denied');
  await foreground();
  expect(times()).toEqual([]);
});

test('coming to the foreground schedules again only in a new zone', async () => {
  const { device, scheduler, save, foreground } = await start();
  await save(LUNCH);
  const schedule = jest.spyOn(scheduler, 'schedule');
  await foreground();
  expect(schedule).not.toHaveBeenCalled();
  device.setZone('America/New_York');
  await foreground();
  expect(schedule).toHaveBeenCalledTimes(1);
});

test('a new zone is noticed within a minute while the app stays open', async () => {
  const { device, scheduler, save } = await start();
  await save(LUNCH);
  const schedule = jest.spyOn(scheduler, 'schedule');
  device.setZone('America/New_York');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(schedule).toHaveBeenCalledTimes(1);
});

test('only the reminders of the diary that is followed are scheduled', async () => {
  const { device, diary, sync, save, times } = await start();
  const other = openDiary(device, 'other');
  await saveReminder(other, EVENING_NOTE);
  await save(LUNCH);
  await sync.follow(null);
  expect(times()).toEqual([]);
  await sync.follow(other);
  expect(times()).toEqual(['21:00']);
  void sync.follow(null);
  await sync.follow(diary);
  expect(times()).toEqual(['13:30']);
});

test('a refusal by the system is reported, and tried again on foreground', async () => {
  const { sync, scheduler, save, foreground, times } = await start();
  jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Too many alarms'));
  await save(LUNCH);
  expect([times(), sync.state.getState().failed]).toEqual([[], true]);
  await foreground();
  expect([times(), sync.state.getState().failed]).toEqual([['13:30'], false]);
});

test('a list that cannot be read cancels nothing', async () => {
  const { device, sync, save, times } = await start();
  await save(LUNCH);
  device.keyValue.onRead = () => {
    throw new Error('I/O error');
  };
  await sync.follow(openDiary(device, 'diarist'));
  expect([times(), sync.state.getState().failed]).toEqual([['13:30'], true]);
});
