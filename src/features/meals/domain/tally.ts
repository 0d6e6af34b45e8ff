import type { Meal, Trigger } from './meal';

/** Inside-window meals, each in exactly one part. */
export interface WindowSplit {
  hunger: number;
  closing: number;
  other: number;
}

export interface Tally {
  total: number;
  mindful: number;
  automatic: number;
  overfull: number;
  withoutHunger: number;
  /** Null with no meals, which is not 0%. */
  share: number | null;
  triggers: Record<Trigger, number>;
  inWindow: WindowSplit;
}

/** Rounds half up in integers: in floating point, 23 of 40 comes out as 57. */
const sharePercent = (part: number, total: number): number | null =>
  total === 0 ? null : Math.floor((200 * part + total) / (2 * total));

/** The one count behind Today, Calendar and Insights. */
export function tallyMeals(meals: readonly Meal[]): Tally {
  const triggers = { hunger: 0, stress: 0, boredom: 0, habit: 0, mealtime: 0, other: 0 };
  const inWindow = { hunger: 0, closing: 0, other: 0 };
  let mindful = 0;
  let overfull = 0;
  let withoutHunger = 0;
  for (const meal of meals) {
    triggers[meal.trigger] += 1;
    if (meal.isMindful) mindful += 1;
    if (meal.isOvereating) overfull += 1;
    if (meal.isNoHunger) withoutHunger += 1;
    if (meal.inWindow) {
      inWindow[meal.closingWindow ? 'closing' : meal.trigger === 'hunger' ? 'hunger' : 'other'] +=
        1;
    }
  }
  const total = meals.length;
  const share = sharePercent(mindful, total);
  return {
    total,
    mindful,
    automatic: total - mindful,
    overfull,
    withoutHunger,
    share,
    triggers,
    inWindow,
  };
}
