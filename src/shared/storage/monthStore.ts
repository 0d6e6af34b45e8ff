import * as z from 'zod/mini';
import { refOf, type Dated, type EntryRef } from '@/shared/entries/ref';
import { monthOf, monthSchema, type Month } from '@/shared/time/day';
import { openCell, type Cell } from './cell';
import type { Namespace } from './namespace';
import { StorageError } from './storageError';

export interface MonthValue<E> {
  entries: E[];
  /** Forwarding addresses, so that a link to an entry survives its move to another month. */
  movedTo: Record<string, Month>;
}

/** The month that an entry left for. A month that holds an entry has no address for it. */
export function forwardedTo(value: MonthValue<unknown> | undefined, id: string): Month | undefined {
  return value && Object.hasOwn(value.movedTo, id) ? value.movedTo[id] : undefined;
}

export interface MonthStore<E extends Dated> {
  readonly store: Namespace;
  month(month: Month): Cell<MonthValue<E>>;
  /** The months that have a stored value, oldest first. */
  months(): Promise<Month[]>;
  /** Null means gone. An entry that may only be unreadable rejects instead. */
  find(ref: EntryRef): Promise<E | null>;
  /** Adds or replaces by id. For an edit, `was` says where the entry has been until now. */
  put(entry: E, was?: EntryRef): Promise<void>;
  /** Writes entries of one month. `leaving` lists those among them that another month still holds. */
  putMonth(month: Month, entries: E[], leaving: EntryRef[]): Promise<void>;
  remove(ref: EntryRef): Promise<void>;
  /** Completes a move between months that was cut off. */
  settle(): Promise<void>;
}

const movesSchema = z.array(z.object({ id: z.string(), from: monthSchema, to: monthSchema }));
const remainsSchema = z.object({ entries: z.array(z.unknown()) });

/** Declares a kind of entry, stored as one value per month. `kind` is a plural noun. */
export function defineMonthStore<E extends Dated>(
  kind: string,
  entrySchema: z.ZodMiniType<E>,
): (owner: { store: Namespace }) => MonthStore<E> {
  return ({ store }) =>
    store.once(`months:${kind}`, () => createMonthStore(store, kind, entrySchema));
}

function createMonthStore<E extends Dated>(
  store: Namespace,
  kind: string,
  entrySchema: z.ZodMiniType<E>,
): MonthStore<E> {
  const prefix = `${kind}/`;
  const schema = z.object({
    entries: z.array(entrySchema),
    movedTo: z.record(z.string(), monthSchema),
  });
  const initial: MonthValue<E> = { entries: [], movedTo: {} };

  const salvage = (remains: unknown): MonthValue<E> => ({
    entries: (remainsSchema.safeParse(remains).data?.entries ?? []).flatMap(
      (entry) => entrySchema.safeParse(entry).data ?? [],
    ),
    movedTo: {},
  });

  const month = (key: Month): Cell<MonthValue<E>> =>
    openCell(store, { name: prefix + key, holds: kind, month: key, schema, initial, salvage });

  const moves = openCell(store, {
    name: `moves/${kind}`,
    holds: `last change to ${kind}`,
    schema: movesSchema,
    initial: [],
  });

  async function follow(
    ref: EntryRef,
    valueOf: (month: Month) => Promise<MonthValue<E>>,
  ): Promise<{ entry?: E; month: Month }> {
    const visited = new Set<Month>();
    for (let at = ref.month; ;) {
      visited.add(at);
      const value = await valueOf(at);
      const next = forwardedTo(value, ref.id);
      if (!next || visited.has(next)) {
        return { entry: value.entries.find(({ id }) => id === ref.id), month: at };
      }
      at = next;
    }
  }

  const stored = async (key: Month): Promise<MonthValue<E>> =>
    (await month(key).readSurely()).value;

  /** A recorded move counts if its entry reached the new month, and is dropped otherwise. */
  async function settleLocked(): Promise<void> {
    const pending = await moves.readSurely();
    if (pending.value.length === 0 && !pending.damaged) return;
    for (const { id, from, to } of pending.value) {
      // An empty update, since only that makes sure that what was read is on the disk.
      const arrived = await month(to).updateLocked((value) => value);
      if (!arrived.entries.some((entry) => entry.id === id)) continue;
      await month(from).updateLocked(({ entries, movedTo }) => ({
        entries: entries.filter((entry) => entry.id !== id),
        movedTo: { ...movedTo, [id]: to },
      }));
    }
    await store.remove([moves.name]);
  }

  async function writeLocked(to: Month, arriving: E[], leaving: EntryRef[]): Promise<void> {
    if (leaving.length > 0) {
      await moves.updateLocked(() => leaving.map(({ id, month: from }) => ({ id, from, to })));
    }
    const ids = new Set(arriving.map(({ id }) => id));
    await month(to).updateLocked(({ entries, movedTo }) => ({
      entries: [...entries.filter(({ id }) => !ids.has(id)), ...arriving],
      movedTo: Object.fromEntries(Object.entries(movedTo).filter(([id]) => !ids.has(id))),
    }));
    if (leaving.length > 0) await settleLocked();
  }

  const settled = (work: () => Promise<void>): Promise<void> =>
    store.exclusive(() => settleLocked().then(work));

  return {
    store,
    month,
    months: async () =>
      (await store.keys())
        .filter((name) => name.startsWith(prefix))
        .map((name) => name.slice(prefix.length))
        .sort(),

    async find(ref) {
      const found = await follow(ref, (key) => month(key).load());
      const inDoubt = store.open.getState()[month(found.month).name]?.problem;
      if (!found.entry && inDoubt) throw new StorageError('unreadable');
      return found.entry ?? null;
    },

    put: (entry, was) =>
      settled(async () => {
        const to = monthOf(entry.day);
        const before = was && (await follow(was, stored));
        const leaving = before?.entry && before.month !== to ? [refOf(before.entry)] : [];
        await writeLocked(to, [entrySchema.parse(entry)], leaving);
      }),

    putMonth: (to, entries, leaving) => settled(() => writeLocked(to, entries, leaving)),

    remove: (ref) =>
      settled(async () => {
        const found = await follow(ref, stored);
        await month(found.month).updateLocked((value) => ({
          ...value,
          entries: value.entries.filter(({ id }) => id !== ref.id),
        }));
      }),

    async settle() {
      if ((await moves.readSurely()).value.length > 0) await store.exclusive(settleLocked);
    },
  };
}
