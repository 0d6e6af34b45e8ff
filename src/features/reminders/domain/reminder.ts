import * as z from 'zod/mini';
import { idSchema, intBetween, orNull, textUpTo } from '@/shared/entries/fields';
import {
  MINUTES_PER_DAY,
  minutesOf,
  timeAt,
  timeOfDaySchema,
  type TimeOfDay,
} from '@/shared/time/day';

export const MAX_REMINDERS = 10;
const MAX_SLOTS = 12;
const LABEL_MAX = 40;
export const INTERVAL_HOURS = { min: 1, max: 12 };
/** iOS keeps this many pending notifications, and drops the rest without a word. */
const MAX_TRIGGERS = 64;

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
export const REMINDER_KINDS = ['checkin', 'water', 'note', 'custom'] as const;

export const reminderSchema = z.object({
  id: idSchema,
  label: textUpTo(LABEL_MAX, `A label holds up to ${LABEL_MAX} characters.`).check(
    z.regex(/\S/, 'Give the reminder a label.'),
  ),
  kind: z.enum(REMINDER_KINDS),
  time: timeOfDaySchema,
  /** 1 is Monday. */
  weekdays: z.array(intBetween(1, 7)).check(z.minLength(1, 'Choose at least one day.')),
  intervalHours: orNull(intBetween(INTERVAL_HOURS.min, INTERVAL_HOURS.max)),
  endTime: orNull(timeOfDaySchema),
  enabled: z.boolean(),
  osNotificationIds: z._default(z.array(z.string()), []),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderKind = Reminder['kind'];
type Timing = Pick<Reminder, 'time' | 'intervalHours' | 'endTime'>;

/** Minutes from the midnight before the start, so a slot on the next day is 1,440 or more. */
function slotMinutes({ time, intervalHours, endTime }: Timing): number[] {
  const start = minutesOf(time);
  if (intervalHours === null || endTime === null) return [start];
  const span = (minutesOf(endTime) - start + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const step = intervalHours * 60;
  return Array.from({ length: Math.floor(span / step) + 1 }, (_, slot) => start + slot * step);
}

export const slotsOf = (timing: Timing): TimeOfDay[] => slotMinutes(timing).map(timeAt);

export interface Trigger {
  time: TimeOfDay;
  /** Null for every day. */
  weekday: number | null;
}

export function triggersOf(reminder: Reminder): Trigger[] {
  const weekdays = EVERY_DAY.filter((weekday) => reminder.weekdays.includes(weekday));
  return slotMinutes(reminder).flatMap((minutes): Trigger[] => {
    const time = timeAt(minutes);
    if (weekdays.length === EVERY_DAY.length) return [{ time, weekday: null }];
    const nextDay = minutes >= MINUTES_PER_DAY;
    return weekdays.map((weekday) => ({ time, weekday: nextDay ? (weekday % 7) + 1 : weekday }));
  });
}

/** Why this set of reminders cannot be kept, or null. */
export function limitProblem(reminders: readonly Reminder[]): string | null {
  if (reminders.length > MAX_REMINDERS) {
    return `There can be ${MAX_REMINDERS} reminders at most. Delete one to add another.`;
  }
  const slots = Math.max(0, ...reminders.map((reminder) => slotsOf(reminder).length));
  if (slots > MAX_SLOTS) {
    return `That is ${slots} times a day, and the limit is ${MAX_SLOTS}. Choose a longer interval or an earlier end.`;
  }
  const triggers = reminders.filter(({ enabled }) => enabled).flatMap(triggersOf).length;
  if (triggers > MAX_TRIGGERS) {
    return `Your reminders would need ${triggers} scheduled notifications, and a phone keeps only ${MAX_TRIGGERS}. Choose fewer times or days, or all seven days, which count as one.`;
  }
  return null;
}

const preset = (
  id: string,
  details: Pick<Reminder, 'label' | 'kind' | 'time'> & Partial<Timing>,
): Reminder => ({
  id,
  weekdays: EVERY_DAY,
  intervalHours: null,
  endTime: null,
  enabled: true,
  osNotificationIds: [],
  ...details,
});

export const WATER_TIMING = { time: '09:00', intervalHours: 2, endTime: '21:00' };

/** Their ids are fixed, so a preset that is chosen twice, or on two phones, is still one reminder. */
export const PRESETS: Reminder[] = [
  preset('5d1c7e0a-3b52-4f0e-9a41-000000000001', {
    label: 'After lunch',
    kind: 'checkin',
    time: '13:30',
  }),
  preset('5d1c7e0a-3b52-4f0e-9a41-000000000002', {
    label: 'After dinner',
    kind: 'checkin',
    time: '19:30',
  }),
  preset('5d1c7e0a-3b52-4f0e-9a41-000000000003', {
    label: 'Water',
    kind: 'water',
    ...WATER_TIMING,
  }),
  preset('5d1c7e0a-3b52-4f0e-9a41-000000000004', {
    label: 'Evening note',
    kind: 'note',
    time: '21:00',
  }),
];

export const blankReminder = (id: string): Reminder =>
  preset(id, { label: '', kind: 'checkin', time: '12:00' });

const BODIES: Record<ReminderKind, string> = {
  checkin: 'Three short questions, whenever you are ready.',
  water: 'A glass of water, if you would like one.',
  note: 'A moment to note what was going on today.',
  custom: 'Your reminder from Food Hunger Diary.',
};

/** It shows on a locked screen, so it holds nothing from the diary. */
export const notificationText = ({ label, kind }: Reminder): { title: string; body: string } => ({
  title: label,
  body: BODIES[kind],
});
