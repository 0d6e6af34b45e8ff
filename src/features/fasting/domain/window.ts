import type { FastingChoice } from '@/features/preferences/domain/preferences';
import { minutesOf, shiftDay, timeAt, type TimeOfDay } from '@/shared/time/day';
import { HOUR_MS } from '@/shared/time/units';
import { instantAt, wallClockIn, type Zone } from '@/shared/time/zone';

type Schedule = Pick<FastingChoice, 'fastHours' | 'windowStart'>;

export interface FastingState {
  inWindow: boolean;
  /** In the window's last hour. */
  askClosing: boolean;
  /** When the window next closes or opens. */
  nextChange: number;
  /** The current window, or the latest one while fasting. Its end is outside it. */
  opened: number;
  closes: number;
}

const windowHours = (fastHours: number): number => 24 - fastHours;

/** "16/8". */
export const scheduleName = (fastHours: number): string => `${fastHours}/${windowHours(fastHours)}`;

/** When the window closes on a day with no clock change. */
export const usualEnd = ({ windowStart, fastHours }: Schedule): TimeOfDay =>
  timeAt(minutesOf(windowStart) + windowHours(fastHours) * 60);

/** The window opens by the wall clock and lasts elapsed hours. */
export function fastingAt(schedule: Schedule, zone: Zone, instant: number): FastingState {
  const { day } = wallClockIn(zone, instant);
  const opening = (days: number): number =>
    instantAt(zone, { day: shiftDay(day, days), time: schedule.windowStart });

  let days = 0;
  while (opening(days) > instant) days -= 1;
  // Where clocks go back at midnight, tomorrow's window can open before today has ended.
  if (days === 0 && opening(1) <= instant) days = 1;

  const opened = opening(days);
  const closes = opened + windowHours(schedule.fastHours) * HOUR_MS;
  const inWindow = instant < closes;
  return {
    inWindow,
    askClosing: inWindow && instant >= closes - HOUR_MS,
    nextChange: inWindow ? closes : opening(days + 1),
    opened,
    closes,
  };
}
