import * as z from 'zod/mini';
import type { Diary } from '@/shared/diary/diary';
import { defineCell } from '@/shared/storage/cell';
import { limitProblem, reminderSchema, type Reminder } from '../domain/reminder';

export const remindersCell = defineCell<Reminder[]>({
  name: 'reminders',
  holds: 'reminders',
  schema: z.array(reminderSchema),
  initial: [],
});

export class ReminderLimitError extends Error {}

/** Adds or replaces by id. A set that breaks a limit is refused whole, never cut. */
export const saveReminder = (diary: Diary, reminder: Reminder): Promise<unknown> =>
  remindersCell(diary).update((all) => {
    const stored = all.find(({ id }) => id === reminder.id);
    const saved = reminderSchema.parse({
      ...reminder,
      label: reminder.label.trim(),
      // Only the sync knows what the system holds.
      osNotificationIds: stored?.osNotificationIds,
    });
    const next = stored ? all.map((other) => (other === stored ? saved : other)) : [...all, saved];
    const problem = limitProblem(next);
    if (problem) throw new ReminderLimitError(problem);
    return next;
  });

export const deleteReminder = (diary: Diary, id: string): Promise<unknown> =>
  remindersCell(diary).update((all) => all.filter((reminder) => reminder.id !== id));
