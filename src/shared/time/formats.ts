import { firstDayOf, shiftDay, type Day, type Month, type TimeOfDay } from './day';
import { MINUTE_MS } from './units';
import { wallClock } from './zone';

export interface RegionalSettings {
  locale: string;
  uses24Hours: boolean;
  /** 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
}

const DATE_STYLES = {
  /** Monday, March 9 */
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  /** March 9 */
  long: { month: 'long', day: 'numeric' },
  /** Mar 9 */
  short: { month: 'short', day: 'numeric' },
  /** Mar 9, 2026 */
  withYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Mon 9 */
  weekdayAndDay: { weekday: 'short', day: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
  monthAndYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Every date, time and number on screen is written by these. */
export interface Formats extends RegionalSettings {
  time(time: TimeOfDay): string;
  /** An entry's time, on the wall clock where it was logged. */
  loggedTime(instant: string, utcOffsetMin: number): string;
  date(day: Day, style: DateStyle): string;
  /** "Today", "Yesterday" or the date. */
  relativeDay(day: Day, today: Day): string;
  month(month: Month): string;
  weekday(weekday: number, style: 'weekday' | 'weekdayShort' | 'weekdayInitial'): string;
  /** The seven weekdays, starting on the device's first. */
  weekdays: number[];
  number(value: number): string;
  /** "3 h 5 min", rounded up to the minute. */
  duration(milliseconds: number): string;
}

/** The same as in the app's English text, so that no screen mixes two sets of digits. */
const DIGITS = 'latn';
const A_SUNDAY = '2023-01-01';

export function createFormats(settings: RegionalSettings): Formats {
  const { locale, uses24Hours, firstWeekday } = settings;
  // Building an Intl format is slow, so each is built once, and only when used.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  let numberFormat: Intl.NumberFormat | undefined;

  function date(day: Day, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      calendar: 'gregory',
      numberingSystem: DIGITS,
      timeZone: 'UTC',
    });
    return dateFormats[style].format(new Date(`${day}T12:00:00Z`));
  }

  function time(value: TimeOfDay): string {
    if (uses24Hours) return value;
    const hour = Number(value.slice(0, 2));
    return `${hour % 12 || 12}${value.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
  }

  return {
    ...settings,
    date,
    time,
    loggedTime: (instant, utcOffsetMin) => time(wallClock(Date.parse(instant), utcOffsetMin).time),
    relativeDay(day, today) {
      if (day === today) return 'Today';
      if (day === shiftDay(today, -1)) return 'Yesterday';
      return date(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
    },
    month: (month) => date(firstDayOf(month), 'monthAndYear'),
    weekday: (weekday, style) => date(shiftDay(A_SUNDAY, weekday), style),
    weekdays: Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1),
    number: (value) =>
      (numberFormat ??= new Intl.NumberFormat(locale, {
        maximumFractionDigits: 1,
        numberingSystem: DIGITS,
      })).format(value),
    duration(milliseconds) {
      const minutes = Math.ceil(milliseconds / MINUTE_MS);
      const parts = [`${Math.floor(minutes / 60)} h`, `${minutes % 60} min`];
      return parts.filter((part) => !part.startsWith('0')).join(' ') || '0 min';
    },
  };
}
