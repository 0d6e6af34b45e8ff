import type { Clock } from '@/shared/time/clock';
import { shiftDay, weekdayOf } from '@/shared/time/day';
import { HOUR_MS } from '@/shared/time/units';
import { instantAt } from '@/shared/time/zone';
import { showToast } from '@/shared/ui/toast';
import type { Permission, Scheduler } from '../application/scheduler';
import { notificationText, type Reminder } from '../domain/reminder';
import { createMemoryScheduler } from './memoryScheduler';

/** A computer that wakes later than this does not bring up what it slept through. */
const LATEST_MS = HOUR_MS;
const PERMISSIONS = { default: 'unasked', granted: 'granted', denied: 'denied' } as const;

const permission = async (): Promise<Permission> =>
  'Notification' in window ? PERMISSIONS[Notification.permission] : 'denied';

function show(reminder: Reminder, tag: string, onPress: () => void): void {
  const { title, body } = notificationText(reminder);
  try {
    new Notification(title, { body, tag }).onclick = () => {
      window.focus();
      onPress();
    };
  } catch {
    // Phone browsers grant the permission, and then allow notifications only to a service worker.
    showToast({ message: `${title}. ${body}`, action: { label: 'Open', onPress } });
  }
}

/** The browser's notifications, for as long as the page is open. */
export function createSystemScheduler(clock: Clock): Scheduler {
  const memory = createMemoryScheduler();
  let checkedAt = clock.now();

  clock.subscribe(() => {
    const now = clock.now();
    const since = Math.max(checkedAt, now - LATEST_MS);
    checkedAt = now;
    const days = [shiftDay(clock.today(), -1), clock.today()];
    for (const [id, { time, weekday, reminder }] of memory.scheduled) {
      const isDue = days
        .filter((day) => weekday === null || weekday === weekdayOf(day))
        .map((day) => instantAt(clock.zone(), { day, time }))
        .some((due) => due > since && due <= now);
      // The tag makes one notification of those from several tabs.
      if (isDue) show(reminder, `${id}/${clock.today()}`, () => memory.tap(reminder.kind));
    }
  });

  return {
    ...memory,
    permission,
    async requestPermission() {
      await Notification.requestPermission();
      return permission();
    },
  };
}
