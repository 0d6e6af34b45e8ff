import { mealStore } from '@/features/meals/application/meals';
import { labelsOf } from '@/features/meals/domain/meal';
import { recordLinks, type Link } from '@/features/notes/application/mealLinks';
import { noteStore } from '@/features/notes/application/noteStore';
import { preferencesCell } from '@/features/preferences/application/preferences';
import { goalOn, isSameGoal, type Preferences } from '@/features/preferences/domain/preferences';
import { remindersCell } from '@/features/reminders/application/reminders';
import { limitProblem } from '@/features/reminders/domain/reminder';
import { drinkStore } from '@/features/water/application/drinks';
import type { Diary } from '@/shared/diary/diary';
import type { Dated } from '@/shared/entries/ref';
import type { MonthStore } from '@/shared/storage/monthStore';
import type { Day, Month } from '@/shared/time/day';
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

function withPreferencesOf(
  file: ExportedDiary,
  current: Preferences,
  take: boolean,
  today: Day,
): Preferences {
  const { waterGoalMl, units, ...fasting } = file.user;
  // A goal that starts after today, as one set further east can, is a setting and not history.
  const offered = (file.waterGoals ?? []).filter(({ fromDay }) => take || fromDay <= today);
  const byDay = new Map([...offered, ...current.waterGoals].map((goal) => [goal.fromDay, goal]));
  const merged = (): Preferences => ({
    ...current,
    ...(take && fasting),
    waterGoals: [...byDay.values()].sort((a, b) => (a.fromDay < b.fromDay ? -1 : 1)),
  });
  const wanted = take ? { goalMl: waterGoalMl, units } : goalOn(current, today);
  if (!isSameGoal(goalOn(merged(), today), wanted)) {
    byDay.set(today, { fromDay: today, goalMl: wanted.goalMl, units: wanted.units });
  }
  return merged();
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

async function write<In, E extends Dated>(
  store: MonthStore<E>,
  plan: MergePlan<In>,
  month: Month,
  complete: (entry: In) => E,
): Promise<void> {
  const batch = plan.months.get(month);
  if (batch) await store.putMonth(month, batch.entries.map(complete), batch.leaving);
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

  const linkedMeal = (mealId: string | null): Known | undefined =>
    mealId === null ? undefined : meals.known.get(mealId);

  const linksIn = (noteMonth: Month): Link[] =>
    (notes.months.get(noteMonth)?.entries ?? []).flatMap(({ mealId: id }) => {
      const createdAt = linkedMeal(id)?.createdAt;
      return id && createdAt ? { meal: { id, createdAt }, noteMonth } : [];
    });

  await preferencesCell(diary).update((current) =>
    withPreferencesOf(file, current, takePreferences, diary.clock.today()),
  );
  const reminders = await mergeReminders(diary, file);

  // Newest first, so that a store that fills up has taken the latest months whole.
  const months = [...new Set([meals, notes, drinks].flatMap((plan) => [...plan.months.keys()]))]
    .sort()
    .reverse();
  for (const [index, month] of months.entries()) {
    await write(mealStore(diary), meals, month, (meal) => ({ ...meal, ...labelsOf(meal), userId }));
    await recordLinks(diary, linksIn(month));
    await write(noteStore(diary), notes, month, (note) => {
      const mealMonth = linkedMeal(note.mealId)?.month ?? null;
      return { ...note, userId, mealId: mealMonth && note.mealId, mealMonth };
    });
    await write(drinkStore(diary), drinks, month, (drink) => ({ ...drink, userId }));
    await onProgress?.((index + 1) / months.length);
  }
  return { meals: meals.count, notes: notes.count, drinks: drinks.count, ...reminders };
}
