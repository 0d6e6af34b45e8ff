import type { Dated, EntryRef } from '@/shared/entries/ref';
import type { MonthStore } from '@/shared/storage/monthStore';
import { monthOf, type Month } from '@/shared/time/day';

type Versioned = Dated & { updatedAt?: string; createdAt?: string };

export interface Known {
  month: Month;
  updatedAt?: string;
  createdAt?: string;
}

export interface MergePlan<E> {
  /** Where every entry will be once the plan is carried out. */
  known: Map<string, Known>;
  /** What each month gains, and which of those entries another month gives up. */
  months: Map<Month, { entries: E[]; leaving: EntryRef[] }>;
  count: number;
}

const knownAs = ({ day, updatedAt, createdAt }: Versioned): Known => ({
  month: monthOf(day),
  updatedAt,
  createdAt,
});

/** Matches by id, whatever the month. The later `updatedAt` wins; with none, what is there stays. */
export async function planMerge<E extends Versioned>(
  store: MonthStore<Versioned>,
  incoming: readonly E[],
): Promise<MergePlan<E>> {
  await store.settle();
  const stored = new Map<string, Known>();
  for (const month of await store.months()) {
    // An empty update, since iOS reads back the month that an earlier attempt failed to write.
    const { entries } = await store.month(month).update((value) => value);
    for (const entry of entries) stored.set(entry.id, knownAs(entry));
  }

  const known = new Map(stored);
  const winners = new Map<string, E>();
  for (const entry of incoming) {
    const rival = known.get(entry.id);
    if (rival && (entry.updatedAt ?? '') <= (rival.updatedAt ?? '')) continue;
    winners.set(entry.id, entry);
    known.set(entry.id, knownAs(entry));
  }

  const months: MergePlan<E>['months'] = new Map();
  for (const entry of winners.values()) {
    const month = monthOf(entry.day);
    const batch = months.get(month) ?? { entries: [], leaving: [] };
    months.set(month, batch);
    batch.entries.push(entry);
    const was = stored.get(entry.id)?.month;
    if (was && was !== month) batch.leaving.push({ id: entry.id, month: was });
  }
  return { known, months, count: winners.size };
}
