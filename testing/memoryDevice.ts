import { openDiary } from '@/shared/diary/diary';
import { createQueue } from '@/shared/storage/queue';
import { createClock } from '@/shared/time/clock';

const ANDROID_READ_LIMIT = 2_000_000;

function createSignal() {
  const listeners = new Set();
  return {
    on(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    send: () => [...listeners].forEach((listener) => listener()),
  };
}

/**
 * A store in memory with Android's limits. `disk` outlives a launch: pass it to the next device.
 * `onRead(key, text)` may throw or return other text; `onWrite(key, text)` may throw (null is a removal).
 */
export function createMemoryKeyValue(disk = new Map(), capacity = Infinity) {
  const store = {
    disk,
    capacity,
    onRead: (_key, text) => text,
    onWrite: (_key, _text) => {},
    async get(key) {
      const text = disk.get(key) ?? null;
      if (text && Buffer.byteLength(text) > ANDROID_READ_LIMIT) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return store.onRead(key, text);
    },
    async set(key, text) {
      store.onWrite(key, text);
      if (store.capacity < Infinity) {
        const growth = text.length - (disk.get(key)?.length ?? 0);
        if (growth > 0 && store.used() + growth > store.capacity) {
          throw new Error('database or disk is full (code 13 SQLITE_FULL)');
        }
      }
      disk.set(key, text);
    },
    async remove(keys) {
      for (const key of keys) {
        store.onWrite(key, null);
        disk.delete(key);
      }
    },
    keys: async () => [...disk.keys()],
    used: () => [...disk.values()].reduce((sum, text) => sum + text.length, 0),
  };
  return store;
}

let idsMade = 0;

/** A device whose time, zone and store a test controls. */
export function createMemoryDevice({
  now = '2026-03-09T12:00:00Z',
  zone = 'UTC',
  locale = 'en-US',
  uses24Hours = true,
  firstWeekday = 1,
  disk = undefined,
  capacity = undefined,
} = {}) {
  const foreground = createSignal();
  const reconnect = createSignal();
  const keyValue = createMemoryKeyValue(disk, capacity);
  const world = { now: new Date(now).getTime(), zone };
  return {
    keyValue,
    storage: { keyValue, exclusive: createQueue(), onOutsideChange: () => () => {} },
    clock: createClock({
      now: () => world.now,
      zoneName: () => world.zone,
      regionalSettings: () => ({ locale, uses24Hours, firstWeekday }),
      onForeground: foreground.on,
    }),
    newId: () => `00000000-0000-4000-8000-${String((idsMade += 1)).padStart(12, '0')}`,
    onForeground: foreground.on,
    onReconnect: reconnect.on,
    /** These two change the world silently; `foreground()` makes the app look. */
    setTime: (time) => void (world.now = new Date(time).getTime()),
    setZone: (name) => void (world.zone = name),
    foreground: foreground.send,
    reconnect: reconnect.send,
  };
}

/** One user's diary on a fresh memory device, with the device's controls on it. */
export const createMemoryDiary = (options = {}, userId = 'diarist') =>
  openDiary(createMemoryDevice(options), userId);
