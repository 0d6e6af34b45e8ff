import * as z from 'zod/mini';
import { mealStore } from '@/features/meals/application/meals';
import type { Meal } from '@/features/meals/domain/meal';
import type { Diary } from '@/shared/diary/diary';
import { openCell, type Cell } from '@/shared/storage/cell';
import { monthOf, monthSchema, type Month } from '@/shared/time/day';
import { linkedMealRef } from '../domain/note';
import { noteStore } from './noteStore';

type LinkedMeal = Pick<Meal, 'id' | 'createdAt'>;

/** A month that may hold notes on a meal. One too many does no harm, so it is written first. */
interface Pointer {
  mealId: string;
  noteMonth: Month;
}

const pointersSchema = z.array(z.object({ mealId: z.string(), noteMonth: monthSchema }));

/** Filed by when the meal was created, which no edit changes. */
export const pointersFor = (diary: Diary, meal: LinkedMeal): Cell<Pointer[]> =>
  openCell(diary.store, {
    name: `note-links/${monthOf(meal.createdAt)}`,
    holds: 'links from meals to notes',
    schema: pointersSchema,
    initial: [],
  });

export interface Link {
  meal: LinkedMeal;
  noteMonth: Month;
}

/** Every link of the meals that share one cell, found by reading all notes. */
async function scanPointers(diary: Diary, cell: Cell<Pointer[]>): Promise<Pointer[]> {
  const notes = noteStore(diary);
  const pointers: Pointer[] = [];
  for (const noteMonth of await notes.months()) {
    for (const note of (await notes.month(noteMonth).read()).value.entries) {
      const ref = linkedMealRef(note);
      const meal =
        ref &&
        (await mealStore(diary)
          .find(ref)
          .catch(() => null));
      if (meal && pointersFor(diary, meal) === cell) pointers.push({ mealId: meal.id, noteMonth });
    }
  }
  return pointers;
}

async function addPointers(diary: Diary, cell: Cell<Pointer[]>, added: Pointer[]): Promise<void> {
  const { damaged } = await cell.read();
  const wanted = damaged ? [...added, ...(await scanPointers(diary, cell))] : added;
  const keyOf = ({ mealId, noteMonth }: Pointer): string => noteMonth + mealId;
  await cell.update((current) => {
    const all = new Map([...current, ...wanted].map((pointer) => [keyOf(pointer), pointer]));
    return all.size > current.length || damaged ? [...all.values()] : current;
  });
  // Nothing was lost, so the notice about damage can go.
  if (damaged) await cell.update((current) => current);
}

export async function recordLinks(diary: Diary, links: readonly Link[]): Promise<void> {
  const byCell = new Map<Cell<Pointer[]>, Pointer[]>();
  for (const { meal, noteMonth } of links) {
    const cell = pointersFor(diary, meal);
    byCell.set(cell, [...(byCell.get(cell) ?? []), { mealId: meal.id, noteMonth }]);
  }
  for (const [cell, pointers] of byCell) await addPointers(diary, cell, pointers);
}

/** Rebuilds a meal's links from the notes, if they were damaged. */
export const repairLinks = (diary: Diary, meal: LinkedMeal): Promise<void> =>
  addPointers(diary, pointersFor(diary, meal), []);
