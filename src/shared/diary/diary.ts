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

const prefixOf = (userId: string): string => `user/${userId}/`;

export const openDiary = (device: Device, userId: string): Diary => ({
  ...device,
  userId,
  store: createNamespace(device.storage, prefixOf(userId)),
});

/** Removes everything that the device holds for one user. */
export function eraseDiary({ storage }: Device, userId: string): Promise<void> {
  const store = createNamespace(storage, prefixOf(userId));
  return store.exclusive(async () => store.remove(await store.keys())).finally(() => store.close());
}
