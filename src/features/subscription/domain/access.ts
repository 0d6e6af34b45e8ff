import { DAY_MS, HOUR_MS } from '@/shared/time/units';
import { CACHE_MS, readClock, TRIAL_MS, type Ledger } from './ledger';

export type AccessReason =
  | 'subscribed'
  /** Billing is unreachable, and the last answer still holds. */
  | 'cached'
  | 'trial'
  /** Nothing local lets the user in, and the store may be about to. */
  | 'checking'
  /** A subscription whose last answer is too old, with billing unreachable. */
  | 'unverified'
  | 'ended';

export interface Access {
  allowed: boolean;
  reason: AccessReason;
  showRetry: boolean;
  /** There was a subscription, and the store says that it is over. */
  lapsed: boolean;
  /** Rounded up; 0 once the trial is over. */
  trialDaysLeft: number;
  /** Rounded up, and only while the reason is `cached`. */
  cacheHoursLeft: number | null;
}

/** The one decision on who gets in. `unreachable` says that the latest check of billing failed. */
export function decideAccess(ledger: Ledger, unreachable: boolean, now: number): Access {
  const { trial, cache } = readClock(ledger, now);
  const trialDaysLeft = trial ? Math.max(0, Math.ceil((TRIAL_MS - trial.elapsedMs) / DAY_MS)) : 0;

  let reason: AccessReason;
  if (cache?.active && cache.elapsedMs <= CACHE_MS) reason = unreachable ? 'cached' : 'subscribed';
  else if (trialDaysLeft > 0) reason = 'trial';
  else if (cache?.active) reason = unreachable ? 'unverified' : 'checking';
  else reason = cache || unreachable ? 'ended' : 'checking';

  const allowed = reason === 'subscribed' || reason === 'cached' || reason === 'trial';
  return {
    allowed,
    reason,
    showRetry: !allowed && unreachable,
    lapsed: cache?.active === false && cache.productId !== null,
    trialDaysLeft,
    cacheHoursLeft:
      cache && reason === 'cached' ? Math.ceil((CACHE_MS - cache.elapsedMs) / HOUR_MS) : null,
  };
}

/** How long until the trial or the cached answer runs out, whichever is next. */
export function untilNextExpiry({ trial, cache }: Ledger): number {
  const remaining = [
    trial ? TRIAL_MS - trial.elapsedMs : 0,
    cache?.active ? CACHE_MS + 1 - cache.elapsedMs : 0,
  ];
  return Math.min(...remaining.filter((milliseconds) => milliseconds > 0));
}
