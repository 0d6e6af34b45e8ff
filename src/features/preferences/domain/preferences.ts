import * as z from 'zod/mini';
import { intBetween } from '@/shared/entries/fields';
import { daySchema, timeOfDaySchema, type Day } from '@/shared/time/day';

export const FAST_HOURS = { min: 12, max: 23 };
export const GOAL_ML = { min: 500, max: 5000 };

export const fastingSchema = z.object({
  fastingEnabled: z.boolean(),
  fastHours: intBetween(FAST_HOURS.min, FAST_HOURS.max),
  windowStart: timeOfDaySchema,
});

export const waterGoalSchema = z.object({
  fromDay: daySchema,
  goalMl: intBetween(GOAL_ML.min, GOAL_ML.max),
  units: z.enum(['ml', 'oz']),
});

export const preferencesSchema = z.extend(fastingSchema, {
  /** Oldest first. Each holds from its day until the next one. */
  waterGoals: z.array(waterGoalSchema),
});

export type FastingChoice = z.infer<typeof fastingSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
export type WaterGoal = Omit<z.infer<typeof waterGoalSchema>, 'fromDay'>;
export type Units = WaterGoal['units'];

export const DEFAULT_PREFERENCES: Preferences = {
  fastingEnabled: false,
  fastHours: 16,
  windowStart: '12:00',
  waterGoals: [],
};

const DEFAULT_GOAL: WaterGoal = { goalMl: 2000, units: 'ml' };

export const goalOn = ({ waterGoals }: Preferences, day: Day): WaterGoal =>
  waterGoals.findLast(({ fromDay }) => fromDay <= day) ?? DEFAULT_GOAL;

export const isSameGoal = (a: WaterGoal, b: WaterGoal): boolean =>
  a.goalMl === b.goalMl && a.units === b.units;

/** A goal applies from today on, so that past days keep their goal, unit and tick. */
export function withGoal(preferences: Preferences, today: Day, goal: WaterGoal): Preferences {
  const past = {
    ...preferences,
    waterGoals: preferences.waterGoals.filter(({ fromDay }) => fromDay < today),
  };
  if (isSameGoal(goalOn(past, today), goal)) return past;
  const { goalMl, units } = goal;
  return { ...past, waterGoals: [...past.waterGoals, { fromDay: today, goalMl, units }] };
}
