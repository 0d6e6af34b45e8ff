import { useSyncExternalStore } from 'react';
import type { Clock } from '@/shared/time/clock';
import type { Day } from '@/shared/time/day';
import type { Formats } from '@/shared/time/formats';
import { MINUTE_MS } from '@/shared/time/units';
import type { Zone } from '@/shared/time/zone';
import type { Device, Diary } from './diary';
import { createServiceContext } from './serviceContext';

export const [DeviceProvider, useDevice] = createServiceContext<Device>('device');
export const [DiaryProvider, useDiary] = createServiceContext<Diary>('diary');

function useClockReading<T>(read: (clock: Clock) => T): T {
  const { clock } = useDevice();
  return useSyncExternalStore(clock.subscribe, () => read(clock));
}

/** Turns over at local midnight. */
export const useToday = (): Day => useClockReading((clock) => clock.today());
export const useZone = (): Zone => useClockReading((clock) => clock.zone());
export const useFormats = (): Formats => useClockReading((clock) => clock.formats());

/** The start of the current minute. */
export const useMinute = (): number =>
  useClockReading((clock) => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS);
