import { blankReminder, PRESETS } from '@/features/reminders/domain/reminder';

export const [LUNCH, , WATER, EVENING_NOTE] = PRESETS;

export const reminderWith = (id, details = {}) => ({ ...blankReminder(id), label: id, ...details });

/** Twelve slots a day. */
export const HOURLY = { kind: 'water', time: '09:00', intervalHours: 1, endTime: '20:00' };

/** The times that a memory scheduler holds, earliest first. */
export const scheduledTimes = ({ scheduled }) =>
  [...scheduled.values()].map(({ time }) => time).sort();
