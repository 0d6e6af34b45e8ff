import * as z from 'zod/mini';
import type { Units, WaterGoal } from '@/features/preferences/domain/preferences';
import { entryFields, instantSchema, intBetween } from '@/shared/entries/fields';

export const DRINK_ML = { min: 1, max: 2000 };

export const drinkSchema = z.object({
  ...entryFields,
  loggedAt: instantSchema,
  amountMl: intBetween(DRINK_ML.min, DRINK_ML.max),
});

export type Drink = z.infer<typeof drinkSchema>;

/** A US fluid ounce is 29.5735 ml. */
const ML_PER: Record<Units, number> = { ml: 1, oz: 29.5735 };

export const QUICK_AMOUNT: Record<Units, number> = { ml: 250, oz: 8 };

export const toMl = (amount: number, units: Units): number => Math.round(amount * ML_PER[units]);
export const fromMl = (ml: number, units: Units): number => ml / ML_PER[units];

export interface WaterDay {
  /** Both in whole units, as shown. */
  total: number;
  goal: number;
  units: Units;
  met: boolean;
}

/** The goal is judged on the figures shown, so that "64 of 64 oz" is always met. */
export function waterDay(drinks: readonly Drink[], { goalMl, units }: WaterGoal): WaterDay {
  const totalMl = drinks.reduce((sum, { amountMl }) => sum + amountMl, 0);
  const total = Math.round(fromMl(totalMl, units));
  const goal = Math.round(fromMl(goalMl, units));
  return { total, goal, units, met: total >= goal };
}
