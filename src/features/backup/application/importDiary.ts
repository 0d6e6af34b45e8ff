import { mealStore } from '@/features/meals/application/meals';
import { labelsOf } from '@/features/meals/domain/meal';
import { recordLinks } from '@/features/notes/application/mealLinks';
import { noteStore } from '@/features/notes/application/noteStore';
import { preferencesCell } from '@/features/preferences/application/preferences';
import { goalOn, withGoal } from '@/features/preferences/domain/preferences';
import { remindersCell } from '@/features/reminders/application/reminders';
import { limitProblem } from '@/features/reminders/domain/reminder';
import { drinkStore } from '@/features/water/application/drinks';
import type { Diary } from '@/shared/diary/diary';
import type { Dated } from '@/shared/entries/ref';
import type { MonthStore } from '@/shared/storage/monthStore';
import type { ExportedDiary } from '../domain/exportFormat';
import { planMerge, type Known, type MergePlan } from './mergeEntries';

export interface ImportResult {
  /** Entries that were new, or newer than those on the device. */
  meals: number;
  notes: number;
  drinks: number;
  reminders: number;
  /** Reminders that would have broken a limit. */
  remindersLeftOut: number;
}

export interface ImportOptions {
  takePreferences: boolean;
  /** From 0 to 1. It may be async, to let the screen draw. */
  onProgress?(fraction: number): Promise<void> | void;
}

function mergePreferences(diary: Diary, file: ExportedDiary, take: boolean): Promise<unknown> {
  const today = diary.clock.today();
  const { waterGoalMl, units, ...fasting } = file.user;
  return preferencesCell(diary).update((current) => {
    const byDay = new Map(
      [...(file.waterGoals ?? []), ...current.waterGoals].map((goal) => [goal.fromDay, goal]),
    );
    const waterGoals = [...byDay.values()].sort((a, b) => (a.fromDay < b.fromDay ? -1 : 1));
    const merged = { ...current, ...(take && fasting), waterGoals };
    const wanted = take ? { goalMl: waterGoalMl, units } : goalOn(current, today);
    const inForce = goalOn(merged, today);
    const holds = inForce.goalMl === wanted.goalMl && inForce.units === wanted.units;
    return holds ? merged : withGoal(merged, today, wanted);
  });
}

async function mergeReminders(
  diary: Diary,
  file: ExportedDiary,
): Promise<Pick<ImportResult, 'reminders' | 'remindersLeftOut'>> {
  const counts = { reminders: 0, remindersLeftOut: 0 };
  await remindersCell(diary).update((current) =>
    (file.reminders ?? []).reduce((all, reminder) => {
      if (all.some(({ id }) => id === reminder.id)) return all;
      const next = [...all, { ...reminder, osNotificationIds: [] }];
      const fits = limitProblem(next) === null;
      counts[fits ? 'reminders' : 'remindersLeftOut'] += 1;
      return fits ? next : all;
    }, current),
  );
  return counts;
}

/** Only adds or updates, a month at a time, so an import that was cut off can be run again. */
export async function importDiary(
  diary: Diary,
  file: ExportedDiary,
  { takePreferences, onProgress }: ImportOptions,
): Promise<ImportResult> {
  const { userId } = diary;
  const meals = await planMerge(mealStore(diary), file.meals);
  const notes = await planMerge(noteStore(diary), file.notes);
  const drinks = await planMerge(drinkStore(diary), file.waterLogs);
  const steps = meals.months.length + notes.months.length + drinks.months.length;
  let done = 0;

  async function write<In, E extends Dated>(
    store: MonthStore<E>,
    plan: MergePlan<In>,
    complete: (entry: In) => E,
  ): Promise<void> {
    for (const { month, entries, leaving } of plan.months) {
      await store.putMonth(month, entries.map(complete), leaving);
      await onProgress?.((done += 1) / steps);
    }
  }

  const linkedMeal = (mealId: string | null): Known | undefined =>
    mealId === null ? undefined : meals.known.get(mealId);

  await mergePreferences(diary, file, takePreferences);
  const reminders = await mergeReminders(diary, file);
  await write(mealStore(diary), meals, (meal) => ({ ...meal, ...labelsOf(meal), userId }));
  await recordLinks(
    diary,
    notes.months.flatMap(({ month: noteMonth, entries }) =>
      entries.flatMap(({ mealId: id }) => {
        const createdAt = linkedMeal(id)?.createdAt;
        return id && createdAt ? { meal: { id, createdAt }, noteMonth } : [];
      }),
    ),
  );
  await write(noteStore(diary), notes, (note) => {
    const mealMonth = linkedMeal(note.mealId)?.month ?? null;
    return { ...note, userId, mealId: mealMonth && note.mealId, mealMonth };
  });
  await write(drinkStore(diary), drinks, (drink) => ({ ...drink, userId }));
  return { meals: meals.count, notes: notes.count, drinks: drinks.count, ...reminders };
}
