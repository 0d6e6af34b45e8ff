import { exportOf, fixture } from '@testing/backups';
import { importInto } from '@testing/busyDiary';
import { logDrink, logMeal, writeNote } from '@testing/entries';
import { createMemoryDiary } from '@testing/memoryDevice';
import { mealStore } from '@/features/meals/application/meals';
import { openDiary } from '@/shared/diary/diary';
import { refOf } from '@/shared/entries/ref';
import { exportDiary } from './exportDiary';

const FEBRUARY = 'user/diarist/meals/2026-02';

async function diaryWithLink() {
  const diary = createMemoryDiary({ now: '2026-03-02T12:00:00Z' });
  const linked = await logMeal(diary, { at: '2026-02-28T12:00:00Z' });
  await writeNote(diary, { meal: linked });
  const latest = await logMeal(diary);
  return { diary, linked, latest };
}

async function exported(diary) {
  const { text, unreadable } = await exportOf(openDiary(diary, diary.userId));
  return { content: JSON.parse(text), unreadable };
}

test('the sample export imports, and exports again as it was', async () => {
  const sample = JSON.parse(fixture('export-sample.json'));
  const diary = createMemoryDiary({ now: sample.exportedAt }, sample.user.id);
  expect(await importInto(diary, sample)).toEqual({
    meals: 2,
    notes: 1,
    drinks: 2,
    reminders: 1,
    remindersLeftOut: 0,
  });
  const { name, text } = await exportDiary(diary, { ...sample.user, token: 'secret' });
  expect(JSON.parse(text)).toEqual(sample);
  expect(name).toBe('food-hunger-diary-2026-11-03.json');
});

test('an export holds nothing of another account on the device', async () => {
  const { diary } = await diaryWithLink();
  await logDrink(diary);
  const { content } = await exported({ ...diary, userId: 'diarist2' });
  expect(content).toMatchObject({ meals: [], notes: [], waterLogs: [] });
});

test('a link to a deleted meal exports as no link', async () => {
  const { diary, linked } = await diaryWithLink();
  await mealStore(diary).remove(refOf(linked));
  const { content, unreadable } = await exported(diary);
  expect([content.notes[0].mealId, unreadable]).toEqual([null, 0]);
});

test('a month that cannot be read is named, and links into it are kept', async () => {
  const { diary, linked, latest } = await diaryWithLink();
  diary.keyValue.onRead = (key, text) => {
    if (key === FEBRUARY) throw new Error('I/O error');
    return text;
  };
  const { content, unreadable } = await exported(diary);
  expect(unreadable).toBe(1);
  expect(content).toMatchObject({
    meals: [latest],
    notes: [{ mealId: linked.id }],
    unreadable: [{ key: 'meals/2026-02', text: null }],
  });
});

test.each([
  ['with room for a copy', Infinity],
  ['that is full', 0],
])('damaged text is carried along from a store %s', async (_name, capacity) => {
  const { diary, latest } = await diaryWithLink();
  const text = diary.keyValue.disk.get(FEBRUARY).slice(0, 90);
  diary.keyValue.disk.set(FEBRUARY, text);
  diary.keyValue.capacity = capacity;
  const { content } = await exported(diary);
  expect(content).toMatchObject({ meals: [latest], unreadable: [{ key: 'meals/2026-02', text }] });
  expect(await importInto(createMemoryDiary(), content)).toMatchObject({ meals: 1, notes: 1 });
});

test('a kept copy that cannot be read does not stop the export', async () => {
  const { diary } = await diaryWithLink();
  diary.keyValue.disk.set('user/diarist/quarantine/1/meals/2026-01', 'x'.repeat(2_100_000));
  const { content, unreadable } = await exported(diary);
  expect([content.meals.length, unreadable]).toEqual([2, 1]);
});
