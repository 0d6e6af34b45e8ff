import type { Reminder, ReminderKind } from '../domain/reminder';

/** `denied` means that only the system's settings can change it. */
export type Permission = 'granted' | 'unasked' | 'denied';

export interface Scheduler {
  /** Resolves to the system's ids, one for each trigger. */
  schedule(reminder: Reminder): Promise<string[]>;
  cancel(ids: readonly string[]): Promise<void>;
  /** Everything that the system holds for this app, whoever scheduled it. */
  scheduledIds(): Promise<string[]>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Also reports the tap that launched the app, once. */
  onTap(listener: (kind: ReminderKind) => void): () => void;
}
