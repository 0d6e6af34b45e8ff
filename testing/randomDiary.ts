import fc from 'fast-check';
import { mealStore } from '@/features/meals/application/meals';
import { SATISFACTIONS, TRIGGERS } from '@/features/meals/domain/meal';
import { EMOTIONS } from '@/features/notes/domain/note';
import { setFasting, setWaterGoal } from '@/features/preferences/application/preferences';
import { refOf } from '@/shared/entries/ref';
import { logDrink, logMeal, writeNote } from './entries';
import { createMemoryDiary } from './memoryDevice';

const HOUR = 3_600_000;
const ZONES = ['UTC', 'Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'];
const between = (min, max) => fc.integer({ min, max });
const action = (does, fields) => fc.record({ does: fc.constant(does), ...fields });

const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 20 }),
  fc.constantFrom('"}],\n\\', '🥗 Käse', '\ufffd', '\ud83d', '\u2028'),
);
const answers = fc.record({
  hungerBefore: between(0, 10),
  satisfaction: fc.constantFrom(...SATISFACTIONS),
  trigger: fc.constantFrom('hunger', 'hunger', ...TRIGGERS),
  kind: fc.constantFrom('meal', 'snack'),
  closingWindow: fc.constantFrom(true, false, null),
  whatText: text,
});
const hoursAgo = fc.constantFrom(0, 0, 1, 24, 160);

const actions = fc.oneof(
  { weight: 6, arbitrary: action('log', { answers, hoursAgo }) },
  { weight: 2, arbitrary: action('edit', { answers, hoursAgo }) },
  { weight: 3, arbitrary: action('drink', { ml: between(1, 2000) }) },
  {
    weight: 3,
    arbitrary: action('note', { text, emotions: fc.subarray([...EMOTIONS]), linked: fc.boolean() }),
  },
  action('delete', {}),
  action('goal', { goalMl: between(500, 2500), units: fc.constantFrom('ml', 'oz') }),
  action('fast', { fastHours: fc.constantFrom(12, 23), fastingEnabled: fc.boolean() }),
  action('fly', { zone: fc.constantFrom(...ZONES) }),
);

/** Some months of whatever a user can do, each step a while after the one before. */
export const lives = fc.array(
  fc.record({ action: actions, which: fc.nat(), laterBy: fc.constantFrom(0, 0, 1, 5, 24, 200) }),
  { minLength: 10, maxLength: 70, size: 'max' },
);

/** Goes through a life with the use cases. Beside the diary come plain lists of what was saved. */
export async function live(steps) {
  const diary = createMemoryDiary({ now: '2025-12-28T12:30:00Z' });
  const [meals, notes, drinks, goals] = [[], [], [], []];

  for (const { action: step, which, laterBy } of steps) {
    diary.setTime(diary.clock.now() + laterBy * HOUR);
    const index = which % meals.length;
    const meal = meals[index];
    const values = { ...step.answers, at: diary.clock.now() - step.hoursAgo * HOUR };
    if (step.does === 'log') meals.push(await logMeal(diary, values));
    if (step.does === 'edit' && meal) meals[index] = await logMeal(diary, values, meal);
    if (step.does === 'delete' && meal) {
      await mealStore(diary).remove(refOf(meal));
      meals.splice(index, 1);
    }
    if (step.does === 'drink') drinks.push(await logDrink(diary, step.ml));
    if (step.does === 'note') {
      const note = { body: `Note ${step.text}`, circumstances: step.text, emotions: step.emotions };
      notes.push(await writeNote(diary, { ...note, meal: (step.linked && meal) || null }));
    }
    if (step.does === 'goal') {
      await setWaterGoal(diary, step);
      goals.push({ setOn: diary.clock.today(), goalMl: step.goalMl, units: step.units });
    }
    if (step.does === 'fast') {
      await setFasting(diary, { fastHours: step.fastHours, fastingEnabled: step.fastingEnabled });
    }
    if (step.does === 'fly') {
      diary.setZone(step.zone);
      diary.clock.freshZone();
    }
  }
  return { diary, meals, notes, drinks, goals };
}
