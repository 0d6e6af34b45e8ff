import * as z from 'zod/mini';
import type { Session } from '@/features/account/domain/session';
import { mealStore } from '@/features/meals/application/meals';
import { noteStore } from '@/features/notes/application/noteStore';
import { preferencesCell } from '@/features/preferences/application/preferences';
import { DEFAULT_PREFERENCES, goalOn } from '@/features/preferences/domain/preferences';
import { remindersCell } from '@/features/reminders/application/reminders';
import { drinkStore } from '@/features/water/application/drinks';
import type { Diary } from '@/shared/diary/diary';
import type { Dated } from '@/shared/entries/ref';
import { defineCell, type Cell } from '@/shared/storage/cell';
import type { MonthStore } from '@/shared/storage/monthStore';
import { quarantinedTexts } from '@/shared/storage/quarantine';
import { toIso } from '@/shared/time/units';
import { EXPORT_FORMAT, EXPORT_VERSION } from '../domain/exportFormat';

export const lastExportCell = defineCell({
  name: 'last-export',
  holds: 'date of the last export',
  schema: z.nullable(z.string()),
  initial: null,
});

export type Owner = Pick<Session, 'email' | 'createdAt' | 'trialStartedAt'>;

export interface ExportFile {
  name: string;
  text: string;
  /** How many stored values could not be read whole. */
  unreadable: number;
}

export async function exportDiary(diary: Diary, owner: Owner): Promise<ExportFile> {
  const { clock, store } = diary;
  const failed: string[] = [];
  const doubted = new Set<string>();

  async function valueOf<T>(cell: Cell<T>): Promise<T | undefined> {
    const reading = await cell.read().catch(() => null);
    if (!reading) failed.push(cell.name);
    if (!reading || reading.damaged) doubted.add(cell.name);
    return reading?.value;
  }

  /** Each month becomes text as it is read, so that years of entries are never objects at once. */
  async function linesOf<E extends Dated>(
    entries: MonthStore<E>,
    shape: (entry: E) => object,
  ): Promise<string> {
    // If a cut-off move cannot be finished, its entry stands twice, and an import takes the later.
    await entries.settle().catch(() => undefined);
    const months: string[] = [];
    for (const month of await entries.months()) {
      const found = (await valueOf(entries.month(month)))?.entries ?? [];
      if (found.length > 0)
        months.push(found.map((entry) => JSON.stringify(shape(entry))).join(',\n'));
    }
    return `[\n${months.join(',\n')}\n]`;
  }

  const mealIds = new Set<string | null>();
  const meals = await linesOf(mealStore(diary), (meal) => (mealIds.add(meal.id), meal));
  const allMealsRead = doubted.size === 0;
  const notes = await linesOf(noteStore(diary), (note) => ({
    ...note,
    mealId: allMealsRead && !mealIds.has(note.mealId) ? null : note.mealId,
    mealMonth: undefined,
  }));
  const waterLogs = await linesOf(drinkStore(diary), (drink) => drink);
  const preferences = (await valueOf(preferencesCell(diary))) ?? DEFAULT_PREFERENCES;
  const reminders = (await valueOf(remindersCell(diary))) ?? [];
  const unreadable = [
    ...(await quarantinedTexts(store).catch(() => [{ key: 'quarantine', text: null }])),
    ...(await Promise.all(
      failed.map(async (key) => ({ key, text: await store.get(key).catch(() => null) })),
    )),
  ];

  const { waterGoals, ...fasting } = preferences;
  const { goalMl, units } = goalOn(preferences, clock.today());
  const { email, createdAt, trialStartedAt } = owner;
  const user = {
    id: diary.userId,
    email,
    createdAt,
    trialStartedAt,
    waterGoalMl: goalMl,
    units,
    ...fasting,
  };
  const parts = {
    format: JSON.stringify(EXPORT_FORMAT),
    version: JSON.stringify(EXPORT_VERSION),
    exportedAt: JSON.stringify(toIso(clock.now())),
    user: JSON.stringify({ ...user, timezone: clock.freshZone().name }),
    meals,
    notes,
    waterLogs,
    waterGoals: JSON.stringify(waterGoals),
    reminders: JSON.stringify(
      reminders.map((reminder) => ({ ...reminder, osNotificationIds: [] })),
    ),
    ...(unreadable.length > 0 && { unreadable: JSON.stringify(unreadable) }),
  };
  const members = Object.entries(parts).map(([key, json]) => `"${key}": ${json}`);
  return {
    name: `food-hunger-diary-${clock.today()}.json`,
    // Escaped, so that an import can tell a typed replacement character from a spoilt one.
    text: `{\n${members.join(',\n')}\n}\n`.replaceAll('\ufffd', '\\ufffd'),
    unreadable: unreadable.length,
  };
}
