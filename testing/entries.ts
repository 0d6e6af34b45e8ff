import { saveMeal } from '@/features/meals/application/meals';
import { blankCheckIn } from '@/features/meals/domain/checkIn';
import { noteForm, saveNote } from '@/features/notes/application/notes';
import { drinkStore, newDrink } from '@/features/water/application/drinks';
import { refOf } from '@/shared/entries/ref';

export const MINDFUL = { hungerBefore: 7, satisfaction: 'satisfied', trigger: 'hunger' };
export const AUTOMATIC = { hungerBefore: 2, satisfaction: 'overfull', trigger: 'boredom' };

/** Logs a mindful meal now, or at `at`, through the use case. With `original`, edits that meal. */
export function logMeal(diary, { at = undefined, ...answers } = {}, original = null) {
  const eatenAt = new Date(at ?? original?.eatenAt ?? diary.clock.now()).getTime();
  const session = { entryId: original?.id ?? diary.newId(), original };
  return saveMeal(diary, session, { ...blankCheckIn(eatenAt), ...MINDFUL, ...answers });
}

export function writeNote(diary, { at = undefined, meal = null, ...values } = {}) {
  const openedAt = new Date(at ?? diary.clock.now()).getTime();
  return saveNote(
    diary,
    { entryId: diary.newId(), openedAt, original: null },
    { ...noteForm.blank(openedAt), body: 'A long day.', meal: meal && refOf(meal), ...values },
  );
}

export async function logDrink(diary, amountMl = 250) {
  const drink = newDrink(diary, amountMl);
  await drinkStore(diary).put(drink);
  return drink;
}

/** Every stored entry of a kind, read from the store and not from memory. */
export async function allEntries(store) {
  const entries = [];
  for (const month of await store.months()) {
    entries.push(...(await store.month(month).read()).value.entries);
  }
  return entries;
}
