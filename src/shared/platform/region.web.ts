import type { RegionalSettings } from '@/shared/time/formats';

type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

// expo-localization reports neither the clock style nor the first weekday in a browser.
const hourOptions = (): Intl.ResolvedDateTimeFormatOptions =>
  new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

export const zoneName = (): string => hourOptions().timeZone;

export function regionalSettings(): RegionalSettings {
  const { locale, hour12 } = hourOptions();
  const week = (new Intl.Locale(locale) as LocaleWithWeek).getWeekInfo?.();
  return { locale, uses24Hours: !hour12, firstWeekday: week?.firstDay ?? 1 };
}
