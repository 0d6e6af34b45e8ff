import type { TimeOfDay } from '@/shared/time/day';

export interface TimePickerProps {
  /** For screen readers: "Time", "Window opens"… */
  label: string;
  value: TimeOfDay;
  onChange(time: TimeOfDay): void;
}

/** The native pickers are run in UTC, so that neither the zone nor a clock change touches a time. */
export const PICKER_ZONE = 'UTC';
export const toPickerDate = (time: TimeOfDay): Date => new Date(`2024-01-15T${time}:00Z`);
export const fromPickerDate = (date: Date): TimeOfDay => date.toISOString().slice(11, 16);
