import { monthOf, type Day, type Month } from '@/shared/time/day';

export interface Dated {
  id: string;
  day: Day;
}

/** Where an entry is, or once was. */
export interface EntryRef {
  id: string;
  month: Month;
}

export const refOf = (entry: Dated): EntryRef => ({ id: entry.id, month: monthOf(entry.day) });
