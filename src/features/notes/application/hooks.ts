import { useEffect, useMemo, useState } from 'react';
import type { Meal } from '@/features/meals/domain/meal';
import { useDiary, useToday } from '@/shared/diary/hooks';
import { readinessOf, useCell, useCells, type Entries } from '@/shared/storage/hooks';
import { monthOf, type Month } from '@/shared/time/day';
import { newestNoteFirst, type Note } from '../domain/note';
import { pointersFor, repairLinks } from './mealLinks';
import { noteStore } from './noteStore';

/** `months` is joined text, so that an equal list is the same dependency. */
function useNotesIn(months: string): Entries<Note> {
  const notes = noteStore(useDiary());
  const cells = useMemo(
    () =>
      months
        .split(' ')
        .filter(Boolean)
        .map((month) => notes.month(month)),
    [notes, months],
  );
  const states = useCells(notes.store, cells);
  return useMemo(
    () => ({
      entries: states.flatMap(({ value }) => value?.entries ?? []).sort(newestNoteFirst),
      readiness: readinessOf(states),
    }),
    [states],
  );
}

export function useNotesOn(meal: Meal): Note[] {
  const diary = useDiary();
  const { value: pointers = [], problem } = useCell(pointersFor(diary, meal));
  useEffect(() => {
    // If this fails too, the notice about the damage stays.
    if (problem === 'damaged') repairLinks(diary, meal).catch(() => undefined);
  }, [diary, meal, problem]);
  const months = pointers.flatMap(({ mealId, noteMonth }) => (mealId === meal.id ? noteMonth : []));
  return useNotesIn(months.join(' ')).entries.filter(({ mealId }) => mealId === meal.id);
}

const PAGE_SIZE = 10;

export interface NoteFeed extends Entries<Note> {
  showOlder(): void;
  /** Set if the list of months could not be read. */
  retry?(): void;
}

/** All notes, newest first, read a month at a time as far as they are wanted. */
export function useNoteFeed(focused: boolean): NoteFeed {
  const notes = noteStore(useDiary());
  const thisMonth = monthOf(useToday());
  const [stored, setStored] = useState<Month[] | 'failed'>();
  const [attempt, setAttempt] = useState(0);
  const [monthCount, setMonthCount] = useState(1);
  const [wanted, setWanted] = useState(PAGE_SIZE);

  useEffect(() => {
    // An import or a finished draft may have added months while this tab was hidden.
    if (focused) notes.months().then(setStored, () => setStored('failed'));
  }, [notes, focused, attempt]);

  const months = [...new Set([...(Array.isArray(stored) ? stored : []), thisMonth])]
    .sort()
    .reverse();
  const { entries, readiness } = useNotesIn(months.slice(0, monthCount).join(' '));
  const needsMore = entries.length < wanted && monthCount < months.length;
  if (needsMore && readiness !== 'loading') setMonthCount(monthCount + 1);

  return {
    entries,
    readiness: stored === 'failed' ? 'incomplete' : !stored || needsMore ? 'loading' : readiness,
    showOlder: () => setWanted(entries.length + PAGE_SIZE),
    retry: stored === 'failed' ? () => setAttempt(attempt + 1) : undefined,
  };
}
