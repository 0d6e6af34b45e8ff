import { createMemoryDiary } from '@testing/memoryDevice';
import { HOURLY, reminderWith, WATER } from '@testing/reminders';
import { PRESETS, slotsOf, triggersOf } from '../domain/reminder';
import { deleteReminder, remindersCell, saveReminder } from './reminders';

const stored = async (diary) => (await remindersCell(diary).read()).value;

test('the four presets are ten daily triggers', () => {
  expect(PRESETS.map(slotsOf).map(String)).toEqual([
    '13:30',
    '19:30',
    '09:00,11:00,13:00,15:00,17:00,19:00,21:00',
    '21:00',
  ]);
  expect(PRESETS.flatMap(triggersOf).map(({ weekday }) => weekday)).toEqual(Array(10).fill(null));
});

test('a slot past midnight belongs to the next weekday', () => {
  const night = { ...WATER, time: '22:00', endTime: '01:00', weekdays: [5, 7] };
  expect(triggersOf(night)).toEqual([
    { time: '22:00', weekday: 5 },
    { time: '22:00', weekday: 7 },
    { time: '00:00', weekday: 6 },
    { time: '00:00', weekday: 1 },
  ]);
});

test('an eleventh reminder is refused, presets counted, until one is deleted', async () => {
  const diary = createMemoryDiary();
  for (const reminder of [...PRESETS, ...[...'abcdef'].map((id) => reminderWith(id))]) {
    await saveReminder(diary, reminder);
  }
  await expect(saveReminder(diary, reminderWith('g'))).rejects.toThrow('10 reminders at most');
  await saveReminder(diary, reminderWith('a', { label: ' Renamed ' }));
  await deleteReminder(diary, 'b');
  await saveReminder(diary, reminderWith('g'));
  const labels = (await stored(diary)).slice(4).map(({ label }) => label);
  expect(labels).toEqual(['Renamed', 'c', 'd', 'e', 'f', 'g']);
});

test.each([
  ['thirteen slots', { ...HOURLY, endTime: '21:00' }, /13 times a day, and the limit is 12/],
  ['twelve slots on six weekdays', { ...HOURLY, weekdays: [1, 2, 3, 4, 5, 6] }, /72 .* only 64/],
  ['a blank label', { label: '  ' }, /Give the reminder a label/],
  ['a label of 41 characters', { label: 'x'.repeat(41) }, /up to 40 characters/],
  ['no weekdays', { weekdays: [] }, /at least one day/],
])('a reminder with %s is refused with the reason', async (_name, details, reason) => {
  const diary = createMemoryDiary();
  await expect(saveReminder(diary, reminderWith('a', details))).rejects.toThrow(reason);
  expect(await stored(diary)).toEqual([]);
});

test('64 notifications are kept, and a reminder that would be the 65th cannot be on', async () => {
  const diary = createMemoryDiary();
  await saveReminder(diary, reminderWith('sixty', { ...HOURLY, weekdays: [1, 2, 3, 4, 5] }));
  await saveReminder(diary, reminderWith('four', { weekdays: [1, 2, 3, 4] }));
  await saveReminder(diary, reminderWith('one', { enabled: false }));
  await expect(saveReminder(diary, reminderWith('one'))).rejects.toThrow('need 65');
  expect((await stored(diary)).map(({ enabled }) => enabled)).toEqual([true, true, false]);
});
