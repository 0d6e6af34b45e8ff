import type { Meal } from '@/features/meals/domain/meal';
import { tallyMeals } from '@/features/meals/domain/tally';
import { shiftDay, type Day } from '@/shared/time/day';

export type RangeDays = 7 | 28 | 84;

/** With fewer meals than this, a line would suggest a pattern that is not there. */
export const MEALS_FOR_PATTERNS = 3;

/** A range includes today. */
export const firstDayOfRange = (today: Day, days: number): Day => shiftDay(today, 1 - days);

export interface SharePoint {
  first: Day;
  last: Day;
  /** Null, a gap in the line, where there are no meals. */
  share: number | null;
}

/** A point for each seven days ending today, or for each day of a week. Oldest first. */
export function shareLine(meals: readonly Meal[], today: Day, days: RangeDays): SharePoint[] {
  const span = days === 7 ? 1 : 7;
  return Array.from({ length: days / span }, (_, index) => {
    const last = shiftDay(today, (index + 1) * span - days);
    const first = firstDayOfRange(last, span);
    return {
      first,
      last,
      share: tallyMeals(meals.filter(({ day }) => day >= first && day <= last)).share,
    };
  });
}
