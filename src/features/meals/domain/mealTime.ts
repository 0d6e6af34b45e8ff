import { shiftDay, type Day } from '@/shared/time/day';
import { DAY_MS, MINUTE_MS } from '@/shared/time/units';
import { instantAt, wallClockIn, type Zone } from '@/shared/time/zone';

export const BACKDATE_DAYS = 7;
export const AHEAD_MINUTES = 5;

export const earliestTime = (openedAt: number): number => openedAt - BACKDATE_DAYS * DAY_MS;

export type TimeProblem = 'tooEarly' | 'future';

/** Both limits are included. The early one is fixed when the form opens, so it cannot run away. */
export function timeProblem(eatenAt: number, openedAt: number, now: number): TimeProblem | null {
  if (eatenAt < earliestTime(openedAt)) return 'tooEarly';
  return eatenAt > now + AHEAD_MINUTES * MINUTE_MS ? 'future' : null;
}

/** The same time of day on another day. Seconds carry over, so exactly seven days back is allowed. */
export function onDay(zone: Zone, instant: number, day: Day): number {
  const shown = wallClockIn(zone, instant);
  if (shown.day === day) return instant;
  return instantAt(zone, { day, time: shown.time }) + (instant % MINUTE_MS);
}

/** The days that a form can offer, newest first. A draft may have been opened long ago. */
export function daysOnOffer(zone: Zone, openedAt: number, today: Day): Day[] {
  const days = new Set([today, shiftDay(today, -1)]);
  const first = wallClockIn(zone, earliestTime(openedAt)).day;
  for (let day = wallClockIn(zone, openedAt).day; day >= first; day = shiftDay(day, -1)) {
    days.add(day);
  }
  return [...days].sort().reverse();
}
