import type { Day } from './day';
import { createFormats, type Formats, type RegionalSettings } from './formats';
import { MINUTE_MS } from './units';
import { wallClockIn, zoneNamed, type Zone } from './zone';

export interface ClockSource {
  now(): number;
  zoneName(): string;
  regionalSettings(): RegionalSettings;
  onForeground(listener: () => void): () => void;
}

/** The app's only view of the time, the zone and the device's formats. */
export interface Clock {
  now(): number;
  today(): Day;
  /** The zone as last asked for. */
  zone(): Zone;
  /** Asks the device again. Android sends no event for a new zone, so a save calls this first. */
  freshZone(): Zone;
  formats(): Formats;
  /** Calls back on each new minute, on foreground, and when the zone has changed. */
  subscribe(listener: () => void): () => void;
}

export function createClock(source: ClockSource): Clock {
  const listeners = new Set<() => void>();
  let zone = zoneNamed(source.zoneName());
  let settings = source.regionalSettings();
  let formats = createFormats(settings);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopForeground: (() => void) | undefined;

  const notify = (): void => [...listeners].forEach((listener) => listener());

  function schedule(): void {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (source.now() % MINUTE_MS));
  }

  function tick(): void {
    zone = zoneNamed(source.zoneName());
    const latest = source.regionalSettings();
    if (JSON.stringify(latest) !== JSON.stringify(settings)) {
      settings = latest;
      formats = createFormats(latest);
    }
    schedule();
    notify();
  }

  return {
    now: source.now,
    today: () => wallClockIn(zone, source.now()).day,
    zone: () => zone,
    formats: () => formats,
    freshZone() {
      const before = zone;
      zone = zoneNamed(source.zoneName());
      if (zone !== before) notify();
      return zone;
    },
    subscribe(listener) {
      if (listeners.size === 0) {
        stopForeground = source.onForeground(tick);
        schedule();
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        clearTimeout(timer);
        stopForeground?.();
      };
    },
  };
}
