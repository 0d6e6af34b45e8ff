import { contentOf, exportOf, linksOf } from '@testing/backups';
import { busyExport, importInto } from '@testing/busyDiary';
import { AUTOMATIC, logDrink, logMeal, writeNote } from '@testing/entries';
import { createMemoryDiary } from '@testing/memoryDevice';
import { WATER } from '@testing/reminders';
import { setWaterGoal } from '@/features/preferences/application/preferences';
import { saveReminder } from '@/features/reminders/application/reminders';

const NOW = '2026-03-01T09:00:00Z';
const launchOn = (disk) => createMemoryDiary({ disk, now: NOW });
const stateOf = async (diary) => ({ ...(await contentOf(diary)), links: await linksOf(diary) });
const idsIn = ({ meals, notes, waterLogs }) =>
  [...meals, ...notes, ...waterLogs].map(({ id }) => id);

/** Two phones that began alike and then each went on, with a meal moved to another month. */
async function twoPhones() {
  const here = launchOn(new Map());
  const shared = await logMeal(here);
  await writeNote(here, { meal: shared });
  const there = launchOn(new Map(here.keyValue.disk));
  await writeNote(here, { meal: await logMeal(here) });
  await logDrink(here);

  await importInto(there, busyExport({ days: 32, lastDay: '2026-03-01', mealsPerDay: 1 }));
  await logMeal(there, { ...AUTOMATIC, at: '2026-02-28T22:00:00Z' }, shared);
  await writeNote(there, { meal: await logMeal(there, { at: '2026-02-27T12:00:00Z' }) });
  await setWaterGoal(there, { goalMl: 3000, units: 'oz' });
  await saveReminder(there, WATER);
  return { disk: here.keyValue.disk, file: (await exportOf(there)).text };
}

const FAULTS = {
  'is refused': { lands: false, relaunch: false },
  'is never made because the app is killed': { lands: false, relaunch: true },
  'is the last before the app is killed': { lands: true, relaunch: true },
  'is refused but reads back, as on iOS': { lands: false, relaunch: false, readsBack: true },
};

test.each(Object.entries(FAULTS))(
  'if any one write %s, nothing is lost and a second run completes the import',
  async (_name, { lands, relaunch, readsBack }) => {
    const { disk, file } = await twoPhones();
    const before = await stateOf(launchOn(new Map(disk)));
    const whole = launchOn(new Map(disk));
    const writes = jest.spyOn(whole.keyValue, 'onWrite');
    await importInto(whole, file);
    const count = writes.mock.calls.length;
    expect(writes.mock.calls.map(([key]) => key)).toContain('user/diarist/moves/meals');
    const expected = await stateOf(whole);

    for (let failing = 1; failing <= count; failing += 1) {
      const left = new Map(disk);
      const diary = launchOn(left);
      const cached = new Map();
      let made = 0;
      diary.keyValue.onRead = (key, text) => cached.get(key) ?? text;
      diary.keyValue.onWrite = (key, text) => {
        made += 1;
        cached.delete(key);
        if (made < failing || (made > failing && !relaunch)) return;
        if (made === failing && lands)
          void (text === null ? left.delete(key) : left.set(key, text));
        if (readsBack) cached.set(key, text);
        throw new Error('I/O error');
      };
      await expect(importInto(diary, file)).rejects.toThrow('did not accept the change');

      const meanwhile = await stateOf(launchOn(new Map(left)));
      expect(idsIn(meanwhile)).toEqual(expect.arrayContaining(idsIn(before)));
      expect(new Set(idsIn(meanwhile)).size).toBe(idsIn(meanwhile).length);
      expect(meanwhile.links).toEqual(expect.arrayContaining(before.links));

      await importInto(relaunch ? launchOn(left) : diary, file);
      expect({ failing, ...(await stateOf(launchOn(left))) }).toEqual({ failing, ...expected });
    }
  },
);

test('a store too small says so, keeps what it had, and takes the latest months first', async () => {
  const diary = launchOn(new Map());
  const meal = await logMeal(diary);
  await writeNote(diary, { meal });
  const before = await stateOf(diary);
  const file = busyExport({ days: 120, lastDay: '2026-02-28' });

  diary.keyValue.capacity = 200_000;
  await expect(importInto(diary, file)).rejects.toThrow('no storage space left');
  const after = await stateOf(diary);
  for (const part of ['meals', 'notes', 'links']) {
    expect(after[part]).toEqual(expect.arrayContaining(before[part]));
  }
  const inFebruary = (entries) => entries.filter(({ day }) => day.startsWith('2026-02')).length;
  expect([after.meals, after.notes, after.waterLogs].map(inFebruary)).toEqual([140, 28, 224]);

  diary.keyValue.capacity = Infinity;
  await importInto(diary, file);
  expect(idsIn(await contentOf(diary)).sort()).toEqual([...idsIn(before), ...idsIn(file)].sort());
});

test('if a stored month cannot be read, the import changes nothing', async () => {
  const { disk, file } = await twoPhones();
  const diary = launchOn(new Map(disk));
  diary.keyValue.onRead = (key, text) => {
    if (key.endsWith('drinks/2026-03')) throw new Error('I/O error');
    return text;
  };
  await expect(importInto(diary, file)).rejects.toThrow('could not be read');
  expect(diary.keyValue.disk).toEqual(disk);
});
