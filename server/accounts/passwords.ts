import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';

import { Refusal } from '../refusal';
import { newToken } from './tokens';

/** OWASP's parameters for Argon2id, the library's default algorithm: 19 MiB, two passes. */
export const ARGON2 = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
/** A longer queue would outlast the app's ten seconds, so its work would be for nobody. */
const MAX_QUEUED_HASHES = 1000;

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
/** The list leaves out repeats and runs, which its own library finds by pattern. */
const SHORT_REPEAT = /^(?=.{0,16}$)(.{1,4})\1+$/u;
const RUNS = ['01234567890', '09876543210', 'abcdefghijklmnopqrstuvwxyz'];

/** Keyboards encode the same letters differently. */
const canonical = (password: string): string => password.normalize('NFKC');

export function refuseCommonPassword(password: string): void {
  const plain = canonical(password).trim().toLowerCase();
  const isCommon =
    COMMON_PASSWORDS.has(plain) ||
    SHORT_REPEAT.test(plain) ||
    RUNS.some((run) => run.includes(plain));
  if (isCommon) throw new Refusal('commonPassword', { field: 'password' });
}

export interface PasswordHasher {
  hash(password: string): Promise<string>;
  /** With no stored hash it does the same work, so that time tells nothing, and says no. */
  matches(password: string, storedHash: string | undefined): Promise<boolean>;
}

export async function createPasswordHasher(maxQueued = MAX_QUEUED_HASHES): Promise<PasswordHasher> {
  const decoyHash = await hash(newToken(), ARGON2);
  let queued = 0;

  async function enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
    if (queued >= maxQueued) throw new Refusal('busy', { retryAfterSeconds: 5 });
    queued += 1;
    try {
      return await work();
    } finally {
      queued -= 1;
    }
  }

  return {
    hash: (password) => enqueue(() => hash(canonical(password), ARGON2)),
    matches: (password, storedHash) =>
      enqueue(() => verify(storedHash ?? decoyHash, canonical(password))),
  };
}
