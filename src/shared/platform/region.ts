import { getCalendars, getLocales } from 'expo-localization';
import type { RegionalSettings } from '@/shared/time/formats';

export const zoneName = (): string => getCalendars()[0].timeZone ?? 'UTC';

export function regionalSettings(): RegionalSettings {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    locale: getLocales()[0].languageTag,
    uses24Hours: uses24hourClock ?? true,
    // The library counts from Sunday as 1.
    firstWeekday: firstWeekday ? firstWeekday - 1 || 7 : 1,
  };
}
