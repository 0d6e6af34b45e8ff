import { importDiary } from '@/features/backup/application/importDiary';
import { readExport } from '@/features/backup/domain/readExport';
import { labelsOf, SATISFACTIONS, TRIGGERS } from '@/features/meals/domain/meal';
import { EMOTIONS } from '@/features/notes/domain/note';
import { shiftDay } from '@/shared/time/day';

const FOODS = ['Porridge and berries', 'Soup and bread', 'Rice and beans', 'Toast', null, null];
const SENTENCES = [
  'The afternoon ran long and I skipped my break.',
  'I ate at the table for once, with the window open.',
  'A late call left me restless.',
  'I noticed halfway through that I had had enough.',
  'The flat was quiet and I kept going back to the kitchen.',
  'A walk after work helped more than I expected.',
];

/** A small seeded generator (Park and Miller), from 0 up to 1. */
function randomFrom(seed) {
  let state = (Math.abs(seed) % 2147483646) + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** An export of `days` days ending on `lastDay`, in UTC: 5 meals, 8 drinks and a note a day. */
export function busyExport({ days, lastDay, seed = 1, mealsPerDay = 5, drinksPerDay = 8 }) {
  const random = randomFrom(seed);
  const below = (count) => Math.floor(random() * count);
  const pick = (items) => items[below(items.length)];
  const newId = () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => below(16).toString(16));
  const [meals, notes, waterLogs] = [[], [], []];

  for (let back = days - 1; back >= 0; back -= 1) {
    const day = shiftDay(lastDay, -back);
    const entry = () => ({ id: newId(), userId: 'someone-else', day, utcOffsetMin: 0 });
    const at = (hour) => new Date(Date.parse(day) + (hour * 60 + below(60)) * 60_000).toISOString();

    for (let index = 0; index < mealsPerDay; index += 1) {
      const hour = 8 + Math.floor((index * 14) / mealsPerDay);
      const eatenAt = at(hour);
      const answers =
        random() < 0.55
          ? { hungerBefore: 4 + below(6), satisfaction: 'satisfied', trigger: 'hunger' }
          : { hungerBefore: below(11), satisfaction: pick(SATISFACTIONS), trigger: pick(TRIGGERS) };
      meals.push({
        ...entry(),
        eatenAt,
        kind: pick(['meal', 'meal', 'snack']),
        ...answers,
        whatText: pick(FOODS),
        closingWindow: hour === 19 ? pick([true, false, null]) : null,
        inWindow: hour >= 12 && hour < 20,
        ...labelsOf(answers),
        createdAt: eatenAt,
        updatedAt: eatenAt,
      });
    }
    for (let index = 0; index < drinksPerDay; index += 1) {
      waterLogs.push({ ...entry(), loggedAt: at(7 + index), amountMl: pick([200, 250, 250, 330]) });
    }
    const writtenAt = at(20);
    notes.push({
      ...entry(),
      body: Array.from({ length: 7 }, () => pick(SENTENCES)).join(' '),
      emotions: EMOTIONS.filter(() => random() < 0.2),
      circumstances: pick(['At home, alone', null]),
      mealId: mealsPerDay > 0 && random() < 0.6 ? meals.at(-1).id : null,
      createdAt: writtenAt,
      updatedAt: writtenAt,
    });
  }

  return {
    format: 'food-hunger-diary',
    version: 1,
    exportedAt: `${lastDay}T23:00:00.000Z`,
    user: {
      waterGoalMl: 2000,
      units: 'ml',
      fastingEnabled: true,
      fastHours: 16,
      windowStart: '12:00',
    },
    meals,
    notes,
    waterLogs,
    waterGoals: [],
    reminders: [],
  };
}

/** Imports an export, given as text or as an object, the way the Import screen does. */
export async function importInto(diary, content, takePreferences = true) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  const file = await readExport({ bytes: Buffer.byteLength(text), text: async () => text });
  return importDiary(diary, file, { takePreferences });
}
