import { createMemoryDiary } from '@testing/memoryDevice';
import { goalOn } from '../domain/preferences';
import { preferencesCell, setFasting, setWaterGoal } from './preferences';

const stored = async (diary) => (await preferencesCell(diary).read()).value;

test('a new diary has a goal of 2,000 ml, and fasting off', async () => {
  const preferences = await stored(createMemoryDiary());
  expect(goalOn(preferences, '2026-03-09')).toEqual({ goalMl: 2000, units: 'ml' });
  expect(preferences).toMatchObject({ fastingEnabled: false, windowStart: '12:00' });
});

test('a goal holds from the local day on which it is set, and earlier days keep theirs', async () => {
  const diary = createMemoryDiary({ now: '2026-03-02T12:00:00Z' });
  await setWaterGoal(diary, { goalMl: 1500, units: 'ml' });
  diary.setTime('2026-03-09T20:00:00Z');
  diary.setZone('Asia/Tokyo');
  await setWaterGoal(diary, { goalMl: 2461, units: 'oz' });

  const preferences = await stored(diary);
  const days = ['2026-03-01', '2026-03-02', '2026-03-09', '2026-03-10', '2027-01-01'];
  expect(days.map((day) => goalOn(preferences, day))).toMatchObject([
    { goalMl: 2000, units: 'ml' },
    { goalMl: 1500, units: 'ml' },
    { goalMl: 1500, units: 'ml' },
    { goalMl: 2461, units: 'oz' },
    { goalMl: 2461, units: 'oz' },
  ]);
});

test('only the last goal of a day is kept, also after flying back over midnight', async () => {
  const diary = createMemoryDiary({ now: '2026-03-09T20:00:00Z', zone: 'Asia/Tokyo' });
  await setWaterGoal(diary, { goalMl: 3000, units: 'ml' });
  diary.setZone('America/Los_Angeles');
  await setWaterGoal(diary, { goalMl: 2200, units: 'ml' });
  await setWaterGoal(diary, { goalMl: 2500, units: 'ml' });
  expect((await stored(diary)).waterGoals).toEqual([
    { fromDay: '2026-03-09', goalMl: 2500, units: 'ml' },
  ]);
});

test('changes of water and fasting made at once both last', async () => {
  const diary = createMemoryDiary();
  await Promise.all([
    setWaterGoal(diary, { goalMl: 3000, units: 'ml' }),
    setFasting(diary, { fastHours: 18 }),
  ]);
  expect(await stored(diary)).toMatchObject({ fastHours: 18, waterGoals: [{ goalMl: 3000 }] });
});
