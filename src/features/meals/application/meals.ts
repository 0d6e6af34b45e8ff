import { preferencesCell } from '@/features/preferences/application/preferences';
import { DEFAULT_PREFERENCES } from '@/features/preferences/domain/preferences';
import type { Diary } from '@/shared/diary/diary';
import {
  defineDrafts,
  nextUpdatedAt,
  type FormKind,
  type FormSession,
} from '@/shared/forms/drafts';
import { refOf } from '@/shared/entries/ref';
import { defineMonthStore } from '@/shared/storage/monthStore';
import { toIso } from '@/shared/time/units';
import {
  blankCheckIn,
  buildMeal,
  checkInOf,
  checkInValuesSchema,
  placeMeal,
  type CheckIn,
  type CheckInValues,
} from '../domain/checkIn';
import { mealSchema, type Meal } from '../domain/meal';

export const mealStore = defineMonthStore('meals', mealSchema);

export const checkInForm: FormKind<Meal, CheckInValues> = {
  drafts: defineDrafts('check-in', checkInValuesSchema),
  entries: mealStore,
  blank: blankCheckIn,
  valuesOf: checkInOf,
  instantOf: ({ eatenAt }) => eatenAt,
};

export type CheckInSession = FormSession<Meal, CheckInValues>;

/** The meal's id belongs to the session, so saving again never adds a second meal. */
export async function saveMeal(
  diary: Diary,
  { entryId, original }: Pick<CheckInSession, 'entryId' | 'original'>,
  checkIn: CheckIn,
): Promise<Meal> {
  // Settings that cannot be read must not stop a meal from being logged.
  const fasting = await preferencesCell(diary)
    .load()
    .catch(() => DEFAULT_PREFERENCES);
  const now = diary.clock.now();
  const meal = buildMeal(
    checkIn,
    placeMeal(checkIn.eatenAt, original, fasting, diary.clock.freshZone()),
    {
      id: entryId,
      userId: diary.userId,
      createdAt: original?.createdAt ?? toIso(now),
      updatedAt: nextUpdatedAt(original, now),
    },
  );
  await mealStore(diary).put(meal, original ? refOf(original) : undefined);
  return meal;
}
