import { listed } from '@/shared/text/words';
import { HUNGRY_FROM, type Meal, type Satisfaction, type Trigger } from './meal';

/** Higher means hungrier. Books run the other way, so a number never stands without its word. */
export const HUNGER_BANDS = [
  { word: 'not hungry', levels: [0, 1] },
  { word: 'barely hungry', levels: [2, 3] },
  { word: 'a little hungry', levels: [4, 5] },
  { word: 'hungry', levels: [6, 7] },
  { word: 'very hungry', levels: [8, 9, 10] },
];

/** "7, hungry". */
export const hungerName = (level: number): string =>
  `${level}, ${HUNGER_BANDS.find(({ levels }) => levels.includes(level))?.word}`;

export const SATISFACTION_NAMES: Record<Satisfaction, string> = {
  still_hungry: 'Still hungry',
  satisfied: 'Satisfied',
  overfull: 'Overfull',
};

export const TRIGGER_NAMES: Record<Trigger, string> = {
  hunger: 'Physical hunger',
  stress: 'Stress',
  boredom: 'Boredom',
  habit: 'Habit',
  mealtime: 'Mealtime',
  other: 'Other',
};

export const KIND_NAMES: Record<Meal['kind'], string> = { meal: 'Meal', snack: 'Snack' };

export const mainLabel = (meal: Meal): string => (meal.isMindful ? 'Mindful' : 'Automatic');

export function whyLabelled(meal: Meal): string {
  if (meal.isMindful) {
    return `It counts as mindful because physical hunger prompted it, your hunger was ${HUNGRY_FROM} or more, and you did not end overfull.`;
  }
  const prompt = meal.trigger === 'other' ? 'something other than hunger' : meal.trigger;
  const reasons = [
    meal.trigger !== 'hunger' && `${prompt} prompted it`,
    meal.isNoHunger && `your hunger was below ${HUNGRY_FROM}`,
    meal.isOvereating && 'you ended overfull',
  ].filter((reason) => reason !== false);
  return `It counts as automatic because ${listed(reasons)}.`;
}
