import type { Permission, Scheduler } from '../application/scheduler';
import { triggersOf, type Reminder, type ReminderKind, type Trigger } from '../domain/reminder';

export interface MemoryScheduler extends Scheduler {
  scheduled: Map<string, Trigger & { reminder: Reminder }>;
  setPermission(permission: Permission): void;
  tap(kind: ReminderKind): void;
}

/** Records what is scheduled. Tests read it, and the browser's scheduler is built on it. */
export function createMemoryScheduler(): MemoryScheduler {
  const scheduled: MemoryScheduler['scheduled'] = new Map();
  const listeners = new Set<(kind: ReminderKind) => void>();
  let permission: Permission = 'unasked';
  return {
    scheduled,
    setPermission(next) {
      permission = next;
    },
    tap: (kind) => listeners.forEach((listener) => listener(kind)),
    schedule: async (reminder) =>
      triggersOf(reminder).map((trigger, index) => {
        const id = `${reminder.id}/${index}`;
        scheduled.set(id, { ...trigger, reminder });
        return id;
      }),
    cancel: async (ids) => ids.forEach((id) => scheduled.delete(id)),
    scheduledIds: async () => [...scheduled.keys()],
    permission: async () => permission,
    requestPermission: async () => (permission = permission === 'denied' ? 'denied' : 'granted'),
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
