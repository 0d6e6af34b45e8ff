import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Month } from '@/shared/time/day';
import type { DeviceStorage, KeyValue, Lock } from './keyValue';
import { StorageError, writeError } from './storageError';

/** `unreadable`: the read failed. `damaged`: text was read but did not parse, and a copy is kept. */
export type Problem = 'unreadable' | 'damaged';

export interface CellState<T> {
  /** Undefined until a read has succeeded. */
  value: T | undefined;
  problem: Problem | null;
}

export interface OpenCell<T = unknown> extends CellState<T> {
  /** The stored text that `value` came from, which spares parsing it again. */
  text?: string | null;
  holds: string;
  month?: Month;
  reload(): Promise<void>;
}

/** The keys under one prefix, and the values among them that screens have opened. */
export interface Namespace extends KeyValue {
  exclusive: Lock;
  open: StoreApi<Record<string, OpenCell>>;
  /** One instance of a thing per name, for as long as the namespace lives. */
  once<T>(name: string, create: () => T): T;
  /** Refuses later writes, so that nothing in flight brings a deleted diary back. */
  close(): void;
}

export function createNamespace(storage: DeviceStorage, prefix: string): Namespace {
  const { keyValue } = storage;
  const open = createStore<Record<string, OpenCell>>(() => ({}));
  const instances = new Map<string, unknown>();
  let closed = false;

  const stopWatching = storage.onOutsideChange((key) => {
    for (const [name, cell] of Object.entries(open.getState())) {
      if (key === null || key === prefix + name) void cell.reload();
    }
  });

  const reading = <T>(read: Promise<T>): Promise<T> =>
    read.catch((cause: unknown) => Promise.reject(new StorageError('unreadable', cause)));

  const writing = (write: () => Promise<void>): Promise<void> =>
    closed
      ? Promise.reject(new StorageError('unwritable'))
      : write().catch((cause: unknown) => Promise.reject(writeError(cause)));

  return {
    open,
    exclusive: storage.exclusive,
    get: (name) => reading(keyValue.get(prefix + name)),
    set: (name, text) => writing(() => keyValue.set(prefix + name, text)),
    remove: (names) => writing(() => keyValue.remove(names.map((name) => prefix + name))),
    keys: async () =>
      (await reading(keyValue.keys()))
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    once<T>(name: string, create: () => T): T {
      if (!instances.has(name)) instances.set(name, create());
      return instances.get(name) as T;
    },
    close() {
      closed = true;
      stopWatching();
    },
  };
}
