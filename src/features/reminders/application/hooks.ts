import { createServiceContext } from '@/shared/diary/serviceContext';
import type { ReminderSync } from './reminderSync';

export const [ReminderSyncProvider, useReminderSync] =
  createServiceContext<ReminderSync>('reminder sync');
