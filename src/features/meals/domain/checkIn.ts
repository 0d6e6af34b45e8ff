import * as z from 'zod/mini';
import { fastingAt } from '@/features/fasting/domain/window';
import type { FastingChoice } from '@/features/preferences/domain/preferences';
import { toIso } from '@/shared/time/units';
import { placeInZone, type Zone } from '@/shared/time/zone';
import { labelsOf, mealSchema, type Meal } from './meal';
import { timeProblem, type TimeProblem } from './mealTime';

const { hungerBefore, satisfaction, trigger, kind } = mealSchema.shape;

/** The form at any moment, answered or not. */
export const checkInValuesSchema = z.object({
  hungerBefore: z.nullable(hungerBefore),
  satisfaction: z.nullable(satisfaction),
  trigger: z.nullable(trigger),
  kind,
  whatText: z.string(),
  eatenAt: z.number(),
  closingWindow: z.nullable(z.boolean()),
});

const { shape } = checkInValuesSchema;

/** The form once it can be saved. */
export const checkInSchema = z.extend(checkInValuesSchema, {
  hungerBefore: z.pipe(shape.hungerBefore, hungerBefore),
  satisfaction: z.pipe(shape.satisfaction, satisfaction),
  trigger: z.pipe(shape.trigger, trigger),
});

export type CheckInValues = z.infer<typeof checkInValuesSchema>;
export type CheckIn = z.infer<typeof checkInSchema>;

export const blankCheckIn = (openedAt: number): CheckInValues => ({
  hungerBefore: null,
  satisfaction: null,
  trigger: null,
  kind: 'meal',
  whatText: '',
  eatenAt: openedAt,
  closingWindow: null,
});

export const checkInOf = (meal: Meal): CheckInValues => ({
  hungerBefore: meal.hungerBefore,
  satisfaction: meal.satisfaction,
  trigger: meal.trigger,
  kind: meal.kind,
  whatText: meal.whatText ?? '',
  eatenAt: Date.parse(meal.eatenAt),
  closingWindow: meal.closingWindow,
});

interface Opening {
  openedAt: number;
  original: Meal | null;
}

/** The time that a form opened with is never refused, however old it has become. */
export function checkTime(eatenAt: number, opening: Opening, now: number): TimeProblem | null {
  const { openedAt, original } = opening;
  const untouched = eatenAt === (original ? Date.parse(original.eatenAt) : openedAt);
  return untouched ? null : timeProblem(eatenAt, openedAt, now);
}

export interface Placement extends Pick<Meal, 'day' | 'utcOffsetMin' | 'inWindow'> {
  askClosing: boolean;
}

/** What follows from the time. An edit that leaves the time alone keeps all of it. */
export function placeMeal(
  eatenAt: number,
  original: Meal | null,
  fasting: FastingChoice,
  zone: Zone,
): Placement {
  const state = fasting.fastingEnabled ? fastingAt(fasting, zone, eatenAt) : null;
  const askClosing = state?.askClosing ?? false;
  if (original && Date.parse(original.eatenAt) === eatenAt) {
    const { day, utcOffsetMin, inWindow, closingWindow } = original;
    const stillAsked = closingWindow !== null || (inWindow === true && askClosing);
    return { day, utcOffsetMin, inWindow, askClosing: stillAsked };
  }
  return { ...placeInZone(zone, eatenAt), inWindow: state?.inWindow ?? null, askClosing };
}

export function buildMeal(
  checkIn: CheckIn,
  { askClosing, ...placement }: Placement,
  record: Pick<Meal, 'id' | 'userId' | 'createdAt' | 'updatedAt'>,
): Meal {
  return {
    ...record,
    ...checkIn,
    ...placement,
    ...labelsOf(checkIn),
    eatenAt: toIso(checkIn.eatenAt),
    whatText: checkIn.whatText.trim() || null,
    closingWindow: askClosing ? checkIn.closingWindow : null,
  };
}
