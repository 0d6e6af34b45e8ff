import * as z from 'zod/mini';
import { DAY_MS, HOUR_MS, toIso } from '@/shared/time/units';

export const TRIAL_DAYS = 7;
export const TRIAL_MS = TRIAL_DAYS * DAY_MS;
export const CACHE_MS = 72 * HOUR_MS;
const CLOCK_TOLERANCE_MS = HOUR_MS;

/** Time that only ever grows, whatever is done to the clock. */
const meterFields = { elapsedMs: z.number(), readAt: z.number() };

const trialSchema = z.object({ startedAt: z.string(), ...meterFields });

const cacheSchema = z.object({
  active: z.boolean(),
  productId: z.nullable(z.string()),
  expiresAt: z.nullable(z.string()),
  checkedAt: z.string(),
  /** Counts the store's answers, since the clock cannot be trusted to order them. */
  serial: z.number(),
  ...meterFields,
});

export const ledgerSchema = z.object({
  trial: z.nullable(trialSchema),
  cache: z.nullable(cacheSchema),
});

export type Ledger = z.infer<typeof ledgerSchema>;
export type Trial = z.infer<typeof trialSchema>;
export type Entitlement = Pick<z.infer<typeof cacheSchema>, 'active' | 'productId' | 'expiresAt'>;

export const EMPTY_LEDGER: Ledger = { trial: null, cache: null };
export const NO_ENTITLEMENT: Entitlement = { active: false, productId: null, expiresAt: null };

/** A reading adds the time since the one before, and nothing if the clock went back. */
const advance = <M extends Omit<Trial, 'startedAt'>>(meter: M, now: number): M => ({
  ...meter,
  elapsedMs: meter.elapsedMs + Math.max(0, now - meter.readAt),
  readAt: now,
});

export const readClock = ({ trial, cache }: Ledger, now: number): Ledger => ({
  trial: trial && advance(trial, now),
  cache: cache && advance(cache, now),
});

export const trialFrom = (startedAt: number): Trial => ({
  startedAt: toIso(startedAt),
  elapsedMs: 0,
  readAt: startedAt,
});

export const withAnswer = (ledger: Ledger, answer: Entitlement, now: number): Ledger => ({
  ...ledger,
  cache: {
    active: answer.active,
    // Kept when it ends, which tells a lapsed subscriber from someone who never paid.
    productId: answer.productId ?? ledger.cache?.productId ?? null,
    expiresAt: answer.expiresAt,
    checkedAt: toIso(now),
    serial: (ledger.cache?.serial ?? 0) + 1,
    elapsedMs: 0,
    readAt: now,
  },
});

/**
 * Where the device's clock agrees with the server's, the server's count replaces the device's,
 * so a clock that was once wrong costs nothing. Otherwise the larger count stands.
 */
export function correctTrial(
  trial: Trial,
  startedAt: number,
  serverTime: number | null,
  now: number,
): Trial {
  const reported = Math.max(0, (serverTime ?? now) - startedAt);
  const clockAgrees = serverTime !== null && Math.abs(now - serverTime) <= CLOCK_TOLERANCE_MS;
  return {
    startedAt: toIso(startedAt),
    elapsedMs: clockAgrees ? reported : Math.max(reported, advance(trial, now).elapsedMs),
    readAt: now,
  };
}

/** The first sight of the stored ledger: its trial is the true one, and any answer since is newer. */
export const adoptLedger = (stored: Ledger, { trial, cache }: Ledger): Ledger => ({
  trial: stored.trial ?? trial,
  cache: cache ? { ...cache, serial: cache.serial + (stored.cache?.serial ?? 0) } : stored.cache,
});

/** Another browser tab may have stored a newer answer from the store. */
export const mergeLedgers = (preferred: Ledger, other: Ledger): Ledger => ({
  trial: preferred.trial ?? other.trial,
  cache:
    (other.cache?.serial ?? 0) > (preferred.cache?.serial ?? 0) ? other.cache : preferred.cache,
});
