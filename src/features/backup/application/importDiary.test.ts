import fc from 'fast-check';
import { byId, contentOf, diaryIn, exportOf, fixture, linksOf } from '@testing/backups';
import { busyExport, importInto } from '@testing/busyDiary';
import { allEntries, AUTOMATIC, logMeal, writeNote } from '@testing/entries';
import { createMemoryDiary } from '@testing/memoryDevice';
import { live, lives } from '@testing/randomDiary';
import { HOURLY, reminderWith } from '@testing/reminders';
import { mealStore } from '@/features/meals/application/meals';
import { noteStore } from '@/features/notes/application/noteStore';
import { setFasting, setWaterGoal } from '@/features/preferences/application/preferences';
import { saveReminder } from '@/features/reminders/application/reminders';
import { drinkStore } from '@/features/water/application/drinks';
import { eraseDiary, openDiary } from '@/shared/diary/diary';
import { importDiary } from './importDiary';

const NOTHING = { meals: 0, notes: 0, drinks: 0, reminders: 0, remindersLeftOut: 0 };
const sample = () => JSON.parse(fixture('export-sample.json'));
const afterSample = () => createMemoryDiary({ now: '2026-11-10T12:00:00Z' });

/** Exports, wipes and imports twice. The second import must leave every stored value alone. */
async function movedToNewPhone(diary) {
  const { text } = await exportOf(diary);
  await eraseDiary(diary, diary.userId);
  expect(diary.keyValue.disk.size).toBe(0);
  const fresh = openDiary(diary, diary.userId);
  await importInto(fresh, text);
  const once = new Map(diary.keyValue.disk);
  expect(await importInto(fresh, text)).toEqual(NOTHING);
  expect([...diary.keyValue.disk].filter(([key, value]) => once.get(key) !== value)).toEqual([]);
  return fresh;
}

test('random diaries keep their entries, links and settings on a new phone', async () => {
  const holds = async (steps) => {
    const { diary, meals, notes, drinks } = await live(steps);
    const { settings, waterGoals } = await contentOf(diary);
    const fresh = await movedToNewPhone(diary);

    const written = (entries) =>
      byId(entries).map((note) => ({ ...note, mealId: 0, mealMonth: 0 }));
    expect(byId(await allEntries(mealStore(fresh)))).toEqual(byId(meals));
    expect(byId(await allEntries(drinkStore(fresh)))).toEqual(byId(drinks));
    expect(written(await allEntries(noteStore(fresh)))).toEqual(written(notes));
    expect(await linksOf(fresh)).toEqual(
      byId(notes)
        .filter(({ mealId }) => meals.some(({ id }) => id === mealId))
        .map(({ id, mealId }) => ({ note: id, meal: mealId, mutual: true })),
    );
    expect(await contentOf(fresh)).toMatchObject({ settings, waterGoals });
  };
  await fc.assert(fc.asyncProperty(lives, holds), { seed: 6, numRuns: 40 });
});

test('ten busy years keep their entries and links on a new phone', async () => {
  const years = busyExport({ days: 3653, lastDay: '2026-03-09' });
  const diary = createMemoryDiary();
  expect(await importInto(diary, years)).toMatchObject({ meals: 18_265, drinks: 29_224 });
  const fresh = await movedToNewPhone(diary);

  // Compared as text, which is many times quicker for 51,000 entries.
  const lines = (entries) =>
    entries.map((entry) => JSON.stringify(entry, Object.keys(entry).sort()));
  const [before, after] = [diaryIn(years), await contentOf(fresh)];
  for (const part of ['meals', 'notes', 'waterLogs']) {
    const [expected, found] = [lines(before[part]), lines(after[part])];
    expect(found.length).toBe(expected.length);
    expect(found.find((line, index) => line !== expected[index])).toBeUndefined();
  }
  expect(await linksOf(fresh)).toEqual(
    before.notes.flatMap(({ id, mealId }) =>
      mealId ? { note: id, meal: mealId, mutual: true } : [],
    ),
  );
}, 180_000);

test('the later version of a meal wins, whatever its month, and its note follows', async () => {
  const diary = createMemoryDiary({ now: '2026-03-01T09:00:00Z' });
  const meal = await logMeal(diary);
  const note = await writeNote(diary, { meal });
  const older = (await exportOf(diary)).text;
  const edited = await logMeal(diary, { ...AUTOMATIC, at: '2026-02-28T22:00:00Z' }, meal);
  const newer = (await exportOf(diary)).text;

  for (const files of [
    [older, newer],
    [newer, older],
  ]) {
    const phone = createMemoryDiary();
    for (const file of files) await importInto(phone, file);
    expect(await allEntries(mealStore(phone))).toEqual([edited]);
    expect(await linksOf(phone)).toEqual([{ note: note.id, meal: meal.id, mutual: true }]);
  }
});

test('of an id that stands twice in a file, the later version is taken', async () => {
  const file = sample();
  const later = { ...file.meals[0], day: '2026-10-31', updatedAt: '2026-11-04T00:00:00.000Z' };
  const diary = afterSample();
  await importInto(diary, { ...file, meals: [later, file.meals[0]] });
  expect(await allEntries(mealStore(diary))).toMatchObject([{ day: '2026-10-31' }]);
});

test('a drink, a reminder, a past goal or an equally old meal that is already here stays', async () => {
  const diary = afterSample();
  await importInto(diary, sample());
  const before = await contentOf(diary);
  const file = sample();
  file.meals[0].hungerBefore = 1;
  Object.assign(file.waterLogs[0], { amountMl: 999, day: '2026-10-01' });
  file.reminders[0].label = 'Another';
  file.waterGoals[0].goalMl = 4000;
  expect(await importInto(diary, file)).toEqual(NOTHING);
  expect(await contentOf(diary)).toEqual(before);
});

test('labels are worked out again, and the account, trial and entitlement are not taken', async () => {
  const file = { ...sample(), entitlement: { active: true } };
  Object.assign(file.meals[0], { isMindful: true, isOvereating: false, isNoHunger: true });
  file.reminders[0].osNotificationIds = ['from-the-old-phone'];
  const diary = afterSample();
  await importInto(diary, file);
  expect((await allEntries(mealStore(diary)))[0]).toMatchObject({
    userId: 'diarist',
    isMindful: false,
    isOvereating: true,
    isNoHunger: false,
  });
  const stored = JSON.stringify([...diary.keyValue.disk]);
  expect(stored).not.toMatch(/804ff9cb|example\.com|trial|active|old-phone/);
});

test('a note links to a meal on the device, and not to one that is nowhere', async () => {
  const diary = afterSample();
  const meal = await logMeal(diary);
  const [note] = sample().notes;
  const notes = [note, { ...note, id: 'second', mealId: meal.id }];
  await importInto(diary, { ...sample(), meals: [], notes });
  expect((await allEntries(noteStore(diary))).map(({ mealId }) => mealId)).toEqual([null, meal.id]);
  expect(await linksOf(diary)).toEqual([{ note: 'second', meal: meal.id, mutual: true }]);
});

describe('the file’s settings', () => {
  const goal = (fromDay, goalMl, units = 'ml') => ({ fromDay, goalMl, units });
  const user = { ...sample().user, waterGoalMl: 2461, units: 'oz', fastHours: 18 };
  const waterGoals = [goal('2026-10-01', 2461, 'oz'), goal('2026-11-11', 3000)];

  test.each([
    [
      'are taken from today on',
      true,
      { waterGoalMl: 2461, units: 'oz', fastHours: 18 },
      [waterGoals[0], goal('2026-11-05', 1500), goal('2026-11-10', 2461, 'oz'), waterGoals[1]],
    ],
    [
      'give only past days their goals when unticked',
      false,
      { waterGoalMl: 1500, units: 'ml', fastHours: 14 },
      [waterGoals[0], goal('2026-11-05', 1500)],
    ],
  ])('%s', async (_name, take, settings, goals) => {
    const diary = createMemoryDiary({ now: '2026-11-05T12:00:00Z' });
    await setWaterGoal(diary, { goalMl: 1500, units: 'ml' });
    await setFasting(diary, { fastHours: 14 });
    diary.setTime('2026-11-10T12:00:00Z');
    for (let round = 0; round < 2; round += 1) {
      await importInto(diary, { ...sample(), user, waterGoals }, take);
      expect(await contentOf(diary)).toMatchObject({ settings, waterGoals: goals });
    }
  });

  test('leave the default goal in force when unticked', async () => {
    const diary = afterSample();
    await importInto(diary, { ...sample(), user, waterGoals }, false);
    expect((await contentOf(diary)).waterGoals).toEqual([waterGoals[0], goal('2026-11-10', 2000)]);
  });
});

test('reminders that would break a limit are left out and counted', async () => {
  const diary = afterSample();
  for (const id of 'abcdefghi') await saveReminder(diary, reminderWith(id));
  const tooMany = reminderWith('dense', { ...HOURLY, weekdays: [1, 2, 3, 4, 5] });
  const reminders = [tooMany, reminderWith('j'), reminderWith('k')];
  expect(await importInto(diary, { ...sample(), reminders })).toMatchObject({
    reminders: 1,
    remindersLeftOut: 2,
  });
  expect((await contentOf(diary)).reminders.map(({ id }) => id).join('')).toBe('abcdefghij');
});

test('progress rises month by month to the end', async () => {
  const onProgress = jest.fn();
  const file = busyExport({ days: 80, lastDay: '2026-03-09', drinksPerDay: 1, mealsPerDay: 1 });
  await importDiary(createMemoryDiary(), file, { takePreferences: true, onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});
