import { mealStore } from '@/features/meals/application/meals';
import type { Meal } from '@/features/meals/domain/meal';
import { KIND_NAMES } from '@/features/meals/domain/wording';
import { useDiary, useFormats, useToday } from '@/shared/diary/hooks';
import { useEntry } from '@/shared/storage/hooks';
import type { EntryRef } from '@/shared/entries/ref';
import type { Day } from '@/shared/time/day';
import type { Formats } from '@/shared/time/formats';

export const mealName = (meal: Meal, formats: Formats, today: Day): string =>
  `${KIND_NAMES[meal.kind]}: ${formats.relativeDay(meal.day, today)}, ${formats.loggedTime(meal.eatenAt, meal.utcOffsetMin)}`;

/** Null with no link, and for a meal that is gone. One that only could not be read is still a link. */
export function useLinkedMealName(ref: EntryRef | null): string | null {
  const formats = useFormats();
  const today = useToday();
  const { entry, readiness } = useEntry(mealStore(useDiary()), ref);
  if (entry) return mealName(entry, formats, today);
  return readiness === 'incomplete' ? 'A meal that could not be read' : null;
}
