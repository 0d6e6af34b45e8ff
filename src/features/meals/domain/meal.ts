import * as z from 'zod/mini';
import { entryFields, instantSchema, intBetween, orNull, textUpTo } from '@/shared/entries/fields';

export const WHAT_TEXT_MAX = 200;
/** The lowest answer that counts as being hungry. */
export const HUNGRY_FROM = 4;

export const TRIGGERS = ['hunger', 'stress', 'boredom', 'habit', 'mealtime', 'other'] as const;
export const SATISFACTIONS = ['still_hungry', 'satisfied', 'overfull'] as const;

export const mealSchema = z.object({
  ...entryFields,
  eatenAt: instantSchema,
  kind: z.enum(['meal', 'snack']),
  hungerBefore: intBetween(0, 10),
  satisfaction: z.enum(SATISFACTIONS),
  trigger: z.enum(TRIGGERS),
  whatText: orNull(textUpTo(WHAT_TEXT_MAX)),
  closingWindow: orNull(z.boolean()),
  inWindow: orNull(z.boolean()),
  isMindful: z.boolean(),
  isOvereating: z.boolean(),
  isNoHunger: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Meal = z.infer<typeof mealSchema>;
export type Trigger = Meal['trigger'];
export type Satisfaction = Meal['satisfaction'];
export type Answers = Pick<Meal, 'hungerBefore' | 'satisfaction' | 'trigger'>;
type Labels = Pick<Meal, 'isMindful' | 'isOvereating' | 'isNoHunger'>;

export function labelsOf({ hungerBefore, satisfaction, trigger }: Answers): Labels {
  const isNoHunger = hungerBefore < HUNGRY_FROM;
  const isOvereating = satisfaction === 'overfull';
  return {
    isMindful: trigger === 'hunger' && !isNoHunger && !isOvereating,
    isOvereating,
    isNoHunger,
  };
}

export const newestMealFirst = (a: Meal, b: Meal): number =>
  Date.parse(b.eatenAt) - Date.parse(a.eatenAt);
