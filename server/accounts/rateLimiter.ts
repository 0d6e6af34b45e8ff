import { sql } from 'kysely';

import { HOUR_MS, MINUTE_MS } from '@/shared/time/units';
import { unflushed } from '../database/dialects';
import type { Database } from '../database/tables';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import type { Clock } from '../clock';
import { RESET_LINK_LIFE } from './accountStore';
import { digest } from './tokens';

const WINDOWS = {
  SIGNUPS_PER_ADDRESS: HOUR_MS,
  LOGINS_PER_ADDRESS: 15 * MINUTE_MS,
  LOGINS_PER_ACCOUNT_AND_ADDRESS: 15 * MINUTE_MS,
  LOGINS_PER_ACCOUNT: HOUR_MS,
  RESETS_PER_ADDRESS: HOUR_MS,
  // No longer than a link lives: if a stranger uses these up, a working link is in the inbox.
  RESETS_PER_ACCOUNT: RESET_LINK_LIFE,
};

/** A limit, then whom it counts. */
type Counter = [limit: keyof typeof WINDOWS, ...subject: string[]];

export interface RateLimiter {
  /** Counts one use, and refuses it if it is past the limit and not exempt. */
  spend(counter: Counter, isExempt?: () => Promise<boolean>): Promise<void>;
  clear(counter: Counter): Promise<void>;
}

function throttled(waitMs: number): Refusal {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  return new Refusal('throttled', {
    message: `Too many tries. Try again in ${minutes === 1 ? 'a minute' : `${minutes} minutes`}.`,
    retryAfterSeconds: Math.ceil(waitMs / 1000),
  });
}

/**
 * Counters live in the database, so they outlast a restart and hold across instances. A use is
 * counted in one statement before any work, so simultaneous tries cannot slip past together.
 * Refused tries never lengthen a window.
 */
export function createRateLimiter(database: Database, settings: Settings, now: Clock): RateLimiter {
  return {
    async spend(counter, isExempt) {
      const [limit] = counter;
      const time = now();
      const newExpiry = time + WINDOWS[limit];
      const isOver = sql`rate_counters.expires_at <= ${time}`;
      const { uses, expires_at } = await database
        .insertInto('rate_counters')
        .values({ key_hash: digest(...counter), uses: 1, expires_at: newExpiry })
        .onConflict((conflict) =>
          conflict.column('key_hash').doUpdateSet({
            uses: sql`case when ${isOver} then 1 else rate_counters.uses + 1 end`,
            expires_at: sql`case when ${isOver} then excluded.expires_at else rate_counters.expires_at end`,
          }),
        )
        .returning(['uses', 'expires_at'])
        .modifyEnd(unflushed)
        .executeTakeFirstOrThrow();
      const allowed = Math.ceil(settings[`LIMIT_${limit}`] * settings.RATE_LIMIT_FACTOR);
      if (uses > allowed && !(await isExempt?.())) throw throttled(expires_at - time);
    },

    async clear(counter) {
      await database
        .deleteFrom('rate_counters')
        .where('key_hash', '=', digest(...counter))
        .modifyEnd(unflushed)
        .execute();
    },
  };
}
