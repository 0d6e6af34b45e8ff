import type * as z from 'zod/mini';
import type { Month } from '@/shared/time/day';
import { seal, unseal } from './envelope';
import type { Namespace, OpenCell } from './namespace';
import { quarantine } from './quarantine';
import { StorageError } from './storageError';

export interface CellDefinition<T> {
  name: string;
  /** What it holds, to follow "Could not read your…". */
  holds: string;
  month?: Month;
  schema: z.ZodMiniType<T>;
  /** The value while nothing is stored. */
  initial: T;
  /** Rescues what it can from JSON that fails the schema. */
  salvage?(remains: unknown): T;
}

export interface Reading<T> {
  value: T;
  damaged: boolean;
  text: string | null;
}

/** One versioned, checked value under one key. Failures are `StorageError`s. */
export interface Cell<T> {
  readonly name: string;
  readonly store: Namespace;
  /** The opened value, without waiting. */
  peek(): T | undefined;
  /** Opens the value for screens, and keeps it current. Reads the store once. */
  load(): Promise<T>;
  /** Reads the store without keeping the value in memory. */
  read(): Promise<Reading<T>>;
  /** `read` before a step that is final: it rules out a read that merely came back short. */
  readSurely(): Promise<Reading<T>>;
  /** Re-reads inside the lock, then writes. Returning the same value writes nothing. */
  update(change: (current: T) => T): Promise<T>;
  /** `update` for a caller that already holds the lock. */
  updateLocked(change: (current: T) => T): Promise<T>;
}

export function openCell<T>(store: Namespace, definition: CellDefinition<T>): Cell<T> {
  return store.once(`cell:${definition.name}`, () => createCell(store, definition));
}

function createCell<T>(store: Namespace, definition: CellDefinition<T>): Cell<T> {
  const { name, schema, initial, salvage, holds, month } = definition;
  const opened = (): OpenCell<T> | undefined => store.open.getState()[name] as OpenCell<T>;
  let latest: Promise<void> | undefined;
  let generation = 0;
  let refusedText: string | undefined;

  function publish(state: Pick<OpenCell<T>, 'value' | 'problem' | 'text'>): void {
    const before = opened();
    if (before && before.value === state.value && before.problem === state.problem) return;
    store.open.setState({ [name]: { ...state, holds, month, reload } });
  }

  async function read(): Promise<Reading<T>> {
    const text = await store.get(name);
    if (text === null) return { value: initial, damaged: false, text };
    const known = opened();
    if (known?.text === text && known.value !== undefined) {
      return { value: known.value, damaged: false, text };
    }
    const unsealed = unseal(text, schema);
    if (unsealed.whole) return { value: unsealed.value, damaged: false, text };
    await quarantine(store, name, text).catch((cause: unknown) => {
      throw new StorageError('unreadable', cause);
    });
    // What this launch last read whole is better than what can be salvaged.
    const value = known?.value ?? salvage?.(unsealed.remains) ?? initial;
    return { value, damaged: true, text: null };
  }

  async function readSurely(): Promise<Reading<T>> {
    const first = await read();
    return first.damaged ? read() : first;
  }

  function reload(): Promise<void> {
    generation += 1;
    const started = generation;
    latest = read().then(
      ({ value, damaged, text }) => {
        if (started === generation) publish({ value, text, problem: damaged ? 'damaged' : null });
      },
      () => {
        if (started === generation) publish({ value: opened()?.value, problem: 'unreadable' });
      },
    );
    return latest;
  }

  async function load(): Promise<T> {
    if (opened()?.value === undefined) {
      if (!latest || opened()?.problem) void reload();
      // A newer read may take over while this one is awaited.
      for (let awaited; awaited !== latest;) await (awaited = latest);
    }
    const value = opened()?.value;
    if (value === undefined) throw new StorageError('unreadable');
    return value;
  }

  async function updateLocked(change: (current: T) => T): Promise<T> {
    const current = await readSurely();
    const value = change(current.value);
    let { text } = current;
    // iOS reads back a write that failed, so that text is not on the disk yet.
    if (value !== current.value || text === refusedText) {
      text = seal(value);
      refusedText = text;
      await store.set(name, text);
      refusedText = undefined;
    }
    // Values that no screen opened stay out of memory, which keeps an import small.
    if (latest || opened() || current.damaged) {
      generation += 1;
      publish({ value, text, problem: current.damaged ? 'damaged' : null });
    }
    return value;
  }

  return {
    name,
    store,
    peek: () => opened()?.value,
    load,
    read,
    readSurely,
    update: (change) => store.exclusive(() => updateLocked(change)),
    updateLocked,
  };
}

/** Declares a value that each diary, or the device, holds once. */
export function defineCell<T>(
  definition: CellDefinition<T>,
): (owner: { store: Namespace }) => Cell<T> {
  return ({ store }) => openCell(store, definition);
}
