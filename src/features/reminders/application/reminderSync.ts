import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device, Diary } from '@/shared/diary/diary';
import { createQueue } from '@/shared/storage/queue';
import type { Reminder } from '../domain/reminder';
import { remindersCell } from './reminders';
import type { Permission, Scheduler } from './scheduler';

export interface SyncState {
  permission: Permission | null;
  /** The system refused the last attempt. */
  failed: boolean;
}

/** Keeps the system's notifications in line with one diary's reminders. */
export interface ReminderSync {
  state: StoreApi<SyncState>;
  onTap: Scheduler['onTap'];
  /** Null cancels everything: nobody is signed in, or the diary is locked. */
  follow(diary: Diary | null): Promise<void>;
  /** Does nothing if nothing that matters has changed, unless forced. */
  sync(options?: { force: boolean }): Promise<void>;
  requestPermission(): Promise<void>;
  stop(): void;
}

export function createReminderSync(device: Device, createScheduler: () => Scheduler): ReminderSync {
  let created: Scheduler | undefined;
  // Loading the system's library is left until after the first screen.
  const scheduler = (): Scheduler => (created ??= createScheduler());
  const state = createStore<SyncState>(() => ({ permission: null, failed: false }));
  const inTurn = createQueue();
  let followed: Diary | null = null;
  let stops: (() => void)[] = [];
  /** What the system was last given. Unknown at launch, since Android forgets alarms. */
  let applied: string | undefined;

  async function recordIds(diary: Diary, ids: Map<string, string[]>): Promise<void> {
    const idsOf = ({ id }: Reminder): string[] => ids.get(id) ?? [];
    await remindersCell(diary).update((all) =>
      all.every((reminder) => String(reminder.osNotificationIds) === String(idsOf(reminder)))
        ? all
        : all.map((reminder) => ({ ...reminder, osNotificationIds: idsOf(reminder) })),
    );
  }

  async function bringIntoLine(force: boolean): Promise<void> {
    const diary = followed;
    const permission = await scheduler().permission();
    state.setState({ permission });
    const all = diary ? await remindersCell(diary).load() : [];
    const wanted = permission === 'granted' ? all.filter(({ enabled }) => enabled) : [];
    const signature = JSON.stringify([
      device.clock.freshZone().name,
      wanted.map((reminder) => ({ ...reminder, osNotificationIds: [] })),
    ]);
    if (signature === applied && !force) return;

    applied = undefined;
    await scheduler().cancel(await scheduler().scheduledIds());
    const ids = new Map<string, string[]>();
    for (const reminder of wanted) ids.set(reminder.id, await scheduler().schedule(reminder));
    applied = signature;
    // Cancelling goes by the system's own list, so ids that fail to be stored cost nothing.
    if (diary) await recordIds(diary, ids).catch(() => undefined);
  }

  const sync: ReminderSync['sync'] = ({ force } = { force: false }) =>
    inTurn(() => bringIntoLine(force)).then(
      () => state.setState({ failed: false }),
      () => state.setState({ failed: true }),
    );

  function stop(): void {
    stops.forEach((unsubscribe) => unsubscribe());
    stops = [];
  }

  function watch(diary: Diary): void {
    const { name } = remindersCell(diary);
    let zone = device.clock.zone();
    stops.push(
      diary.store.open.subscribe((open, before) => {
        if (open[name]?.value !== before[name]?.value) void sync();
      }),
      device.clock.subscribe(() => {
        if (zone !== device.clock.zone()) void sync();
        zone = device.clock.zone();
      }),
    );
  }

  return {
    state,
    sync,
    stop,
    onTap: (listener) => scheduler().onTap(listener),
    follow(diary) {
      stop();
      followed = diary;
      stops.push(device.onForeground(() => void sync()));
      if (diary) watch(diary);
      return sync();
    },
    async requestPermission() {
      // The state that follows shows whatever came of asking.
      await scheduler()
        .requestPermission()
        .catch(() => undefined);
      await sync();
    },
  };
}
