export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** Elapsed time. Calendar days are stepped with `shiftDay`, since they differ in length. */
export const DAY_MS = 24 * HOUR_MS;

export const toIso = (instant: number): string => new Date(instant).toISOString();
