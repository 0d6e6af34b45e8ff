import { useDiary } from '@/shared/diary/hooks';
import { explainFailure } from '@/shared/storage/storageError';
import { useReminderSync } from '../application/hooks';
import { ReminderLimitError, saveReminder } from '../application/reminders';
import type { Reminder } from '../domain/reminder';

export const explainReminderFailure = (error: unknown): string =>
  error instanceof ReminderLimitError ? error.message : explainFailure(error);

/** Saves a reminder, and asks for the permission if it is the first to need it. */
export function useSaveReminder(): (reminder: Reminder) => Promise<void> {
  const diary = useDiary();
  const sync = useReminderSync();
  return async (reminder) => {
    await saveReminder(diary, reminder);
    if (reminder.enabled && sync.state.getState().permission === 'unasked')
      void sync.requestPermission();
  };
}
