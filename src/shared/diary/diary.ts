import type { DeviceStorage } from '@/shared/storage/keyValue';
import { createNamespace, type Namespace } from '@/shared/storage/namespace';
import type { Clock } from '@/shared/time/clock';

type Signal = (listener: () => void) => () => void;

/** What the app needs from any device. Tests supply one that lives in memory. */
export interface Device {
  storage: DeviceStorage;
  clock: Clock;
  newId(): string;
  onForeground: Signal;
  onReconnect: Signal;
}

/** The device as one signed-in user has it. Use cases take this as their first argument. */
export interface Diary extends Device {
  userId: string;
  store: Namespace;
}

const ALL_USERS = 'user/';
const prefixOf = (userId: string): string => `${ALL_USERS}${userId}/`;

export const openDiary = (device: Device, userId: string): Diary => ({
  ...device,
  userId,
  store: createNamespace(device.storage, prefixOf(userId)),
});

function erase({ storage }: Device, prefix: string): Promise<void> {
  const store = createNamespace(storage, prefix);
  return store.exclusive(async () => store.remove(await store.keys())).finally(store.close);
}

/** Removes everything that the device holds for one user. */
export const eraseDiary = (device: Device, userId: string): Promise<void> =>
  erase(device, prefixOf(userId));

export const eraseAllDiaries = (device: Device): Promise<void> => erase(device, ALL_USERS);
