import type { Kysely } from 'kysely';

interface AccountToken {
  token_hash: string;
  account_id: string;
  expires_at: number;
}

export interface Tables {
  accounts: {
    id: string;
    email: string;
    password_hash: string;
    created_at: number;
    trial_started_at: number | null;
  };
  sessions: AccountToken;
  reset_tokens: AccountToken;
  /** Networks that the owner has signed in from, which an account's own limit lets through. */
  known_addresses: { account_id: string; address_hash: string; expires_at: number };
  /** Tokens that deleted their account, so that a repeated deletion succeeds. */
  deletions: { token_hash: string; expires_at: number };
  rate_counters: { key_hash: string; uses: number; expires_at: number };
}

export type Database = Kysely<Tables>;

export const EXPIRING_TABLES = [
  'sessions',
  'reset_tokens',
  'known_addresses',
  'deletions',
  'rate_counters',
] as const;

/** Only frees space: every query checks expiry for itself. A rare scan costs less than an index. */
export async function sweepExpired(database: Database, now: number): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
}
