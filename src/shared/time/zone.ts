import type { Day, TimeOfDay } from './day';
import { DAY_MS, MINUTE_MS, toIso } from './units';

export interface Zone {
  name: string;
  /** Minutes east of UTC at an instant. */
  offsetAt(instant: number): number;
}

/** Zones change their offset on a quarter hour, so one look-up serves the whole quarter. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const zones = new Map<string, Zone>();

/** Asks `Intl` by name, because Hermes keeps the old zone in `Date` after a flight. */
export function zoneNamed(name: string): Zone {
  const known = zones.get(name);
  if (known) return known;
  const digits = new Intl.DateTimeFormat('en-US', {
    timeZone: name,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const offsets = new Map<number, number>();

  function lookUp(instant: number): number {
    const text = digits.format(new Date(instant));
    const [month = 1, day, year = 0, hour = 0, minute] = text.split(/\D+/).map(Number);
    // An iPhone set to the 12-hour clock may override the requested hour cycle.
    const halfDay = /([AP])M/i.exec(text)?.[1]?.toUpperCase();
    const hours = halfDay ? (hour % 12) + (halfDay === 'P' ? 12 : 0) : hour % 24;
    return (Date.UTC(year, month - 1, day, hours, minute) - instant) / MINUTE_MS;
  }

  const zone: Zone = {
    name,
    offsetAt(instant) {
      const quarter = Math.floor(instant / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
      const offset = offsets.get(quarter) ?? lookUp(quarter);
      offsets.set(quarter, offset);
      return offset;
    },
  };
  zones.set(name, zone);
  return zone;
}

export interface WallClock {
  day: Day;
  time: TimeOfDay;
}

export function wallClock(instant: number, utcOffsetMin: number): WallClock {
  const shifted = toIso(instant + utcOffsetMin * MINUTE_MS);
  return { day: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

export const wallClockIn = (zone: Zone, instant: number): WallClock =>
  wallClock(instant, zone.offsetAt(instant));

/** What an entry stores, so that travel moves neither its day nor its shown time. */
export function placeInZone(zone: Zone, instant: number): { day: Day; utcOffsetMin: number } {
  const utcOffsetMin = zone.offsetAt(instant);
  return { day: wallClock(instant, utcOffsetMin).day, utcOffsetMin };
}

/** A time that a clock change skips moves forward by the gap; a repeated one is its first. */
export function instantAt(zone: Zone, { day, time }: WallClock): number {
  const asIfUtc = Date.parse(`${day}T${time}:00Z`);
  const withOffset = (offset: number): number => asIfUtc - offset * MINUTE_MS;
  const holds = (offset: number): boolean => zone.offsetAt(withOffset(offset)) === offset;
  const before = zone.offsetAt(asIfUtc - DAY_MS);
  if (holds(before)) return withOffset(before);
  const after = zone.offsetAt(asIfUtc + DAY_MS);
  return withOffset(holds(after) ? after : before);
}
