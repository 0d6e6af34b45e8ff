import type { Meal } from '@/features/meals/domain/meal';
import { tallyMeals } from '@/features/meals/domain/tally';
import { goalOn, type Preferences } from '@/features/preferences/domain/preferences';
import { waterDay, type Drink } from '@/features/water/domain/water';
import type { Dated } from '@/shared/entries/ref';
import { firstDayOf, lastDayOf, weekdayOf, type Day, type Month } from '@/shared/time/day';

export type Dot = 'green' | 'amber' | 'red' | 'grey';

/** By the rounded share, so that the colour agrees with the figure shown. */
export function dotOf(share: number | null): Dot {
  if (share === null) return 'grey';
  return share >= 70 ? 'green' : share >= 40 ? 'amber' : 'red';
}

/** Weeks of seven places, null where a place belongs to another month. */
export function weeksOf(month: Month, firstWeekday: number): (Day | null)[][] {
  const blanks = (weekdayOf(firstDayOf(month)) - firstWeekday + 7) % 7;
  const length = Number(lastDayOf(month).slice(8));
  return Array.from({ length: Math.ceil((blanks + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, place) => {
      const date = week * 7 + place - blanks + 1;
      return date < 1 || date > length ? null : `${month}-${String(date).padStart(2, '0')}`;
    }),
  );
}

export interface DayMarks {
  share: number | null;
  waterMet: boolean;
}

export function marksOf(
  day: Day,
  meals: readonly Meal[],
  drinks: readonly Drink[],
  preferences: Preferences,
): DayMarks {
  const onDay = (entry: Dated): boolean => entry.day === day;
  return {
    share: tallyMeals(meals.filter(onDay)).share,
    waterMet: waterDay(drinks.filter(onDay), goalOn(preferences, day)).met,
  };
}
