import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { monthsBetween, type Day, type Month } from '@/shared/time/day';
import type { Cell } from './cell';
import { type Dated, type EntryRef } from '@/shared/entries/ref';
import { forwardedTo, type MonthStore, type MonthValue } from './monthStore';
import type { CellState, Namespace } from './namespace';

const NOT_OPENED: CellState<never> = { value: undefined, problem: null };

/** Opens cells of one namespace. `cells` must keep its identity between renders. */
export function useCells<T>(store: Namespace, cells: readonly Cell<T>[]): CellState<T>[] {
  useEffect(() => {
    // A failure shows as the cell's `problem`.
    for (const cell of cells) cell.load().catch(() => undefined);
  }, [cells]);
  return useStore(
    store.open,
    useShallow((open) => cells.map((cell) => (open[cell.name] ?? NOT_OPENED) as CellState<T>)),
  );
}

export function useCell<T>(cell: Cell<T>): CellState<T> {
  const cells = useMemo(() => [cell], [cell]);
  return useCells(cell.store, cells)[0] ?? NOT_OPENED;
}

/** Only `ready` means that no entries are really no entries. */
export type Readiness = 'loading' | 'ready' | 'incomplete';

export function readinessOf(states: readonly CellState<unknown>[]): Readiness {
  if (states.some(({ value, problem }) => value === undefined && !problem)) return 'loading';
  return states.some(({ problem }) => problem) ? 'incomplete' : 'ready';
}

export interface Entries<E> {
  entries: E[];
  readiness: Readiness;
}

/** The entries from `first` to `last`, both included, in no particular order. */
export function useEntries<E extends Dated>(
  entryStore: MonthStore<E>,
  first: Day,
  last: Day = first,
): Entries<E> {
  const cells = useMemo(
    () => monthsBetween(first, last).map((month) => entryStore.month(month)),
    [entryStore, first, last],
  );
  const states = useCells(entryStore.store, cells);
  return useMemo(
    () => ({
      entries: states.flatMap(
        ({ value }) => value?.entries.filter(({ day }) => day >= first && day <= last) ?? [],
      ),
      readiness: readinessOf(states),
    }),
    [states, first, last],
  );
}

export interface Found<E> {
  entry: E | null;
  readiness: Readiness;
}

/** One entry, followed across edits and moves. Null and `ready` means that it is gone. */
export function useEntry<E extends Dated>(
  entryStore: MonthStore<E>,
  ref: EntryRef | null,
): Found<E> {
  const { store } = entryStore;
  const cell = useStore(store.open, (open) => {
    if (!ref) return null;
    const visited = new Set<Month>();
    for (let at = ref.month; ;) {
      visited.add(at);
      const here = entryStore.month(at);
      const next = forwardedTo(open[here.name]?.value as MonthValue<E> | undefined, ref.id);
      if (!next || visited.has(next)) return here;
      at = next;
    }
  });
  const states = useCells(
    store,
    useMemo(() => (cell ? [cell] : []), [cell]),
  );
  return {
    entry: states[0]?.value?.entries.find(({ id }) => id === ref?.id) ?? null,
    readiness: readinessOf(states),
  };
}
