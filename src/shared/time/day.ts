import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import * as z from 'zod/mini';

/** A calendar day, `YYYY-MM-DD`. Days and months compare as text. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** A reading of the wall clock, `HH:mm`. */
export type TimeOfDay = string;

export const daySchema = z.iso.date();
export const monthSchema = z.string().check(z.regex(/^\d{4}-(0[1-9]|1[0-2])$/));
export const timeOfDaySchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

// Noon exists once on every day, so the engine's idea of the zone cannot move the date.
const noonOf = (day: Day): Date => new Date(`${day}T12:00:00`);
const dayOf = (date: Date): Day => formatISO(date, { representation: 'date' });

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const firstDayOf = (month: Month): Day => `${month}-01`;
export const lastDayOf = (month: Month): Day =>
  `${month}-${getDaysInMonth(noonOf(firstDayOf(month)))}`;

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(noonOf(day), days));
export const shiftMonth = (month: Month, months: number): Month =>
  monthOf(dayOf(addMonths(noonOf(firstDayOf(month)), months)));

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (day: Day): number => getISODay(noonOf(day));

export function monthsBetween(first: Day, last: Day): Month[] {
  const months = [monthOf(first)];
  for (let month = monthOf(first); month < monthOf(last);) {
    month = shiftMonth(month, 1);
    months.push(month);
  }
  return months;
}

export const MINUTES_PER_DAY = 24 * 60;
const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const minutesOf = (time: TimeOfDay): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** Minutes since midnight as a time of day, wrapping past midnight. */
export function timeAt(minutes: number): TimeOfDay {
  const wrapped = minutes % MINUTES_PER_DAY;
  return `${twoDigits(Math.floor(wrapped / 60))}:${twoDigits(wrapped % 60)}`;
}
