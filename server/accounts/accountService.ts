import type { Credentials, SignedInReply, TrialReply } from '@/features/account/domain/api';

import { Refusal } from '../refusal';
import type { Clock } from '../clock';
import type { Account, AccountStore, Session } from './accountStore';
import { refuseCommonPassword, type PasswordHasher } from './passwords';
import type { RateLimiter } from './rateLimiter';

interface Parts {
  store: AccountStore;
  limiter: RateLimiter;
  hasher: PasswordHasher;
  now: Clock;
  sendResetLink(email: string, token: string): Promise<void>;
  /** Runs work after the answer has gone. */
  later(work: () => Promise<void>): void;
}

const isoTime = (time: number): string => new Date(time).toISOString();

export const unknownSession = (): Refusal =>
  new Refusal('refused', { message: 'This session has ended. Sign in again.' });

const signedIn = ({ account, token }: Session): SignedInReply => ({
  token,
  userId: account.id,
  createdAt: isoTime(account.created_at),
  trialStartedAt: account.trial_started_at === null ? null : isoTime(account.trial_started_at),
});

/** What the API and the pages can do. `address` is the caller's network address. */
export class AccountService {
  constructor(private readonly parts: Parts) {}

  async signUp({ email, password }: Credentials, address: string): Promise<SignedInReply> {
    const { store, limiter, hasher } = this.parts;
    refuseCommonPassword(password);
    await limiter.spend(['SIGNUPS_PER_ADDRESS', address]);
    const session = await store.create(email, await hasher.hash(password), address);
    if (!session) throw new Refusal('taken');
    return signedIn(session);
  }

  async logIn(credentials: Credentials, address: string): Promise<SignedInReply> {
    const account = await this.authenticate(credentials, address);
    const session = await this.parts.store.openSession(account, address);
    if (!session) throw new Refusal('refused');
    return signedIn(session);
  }

  logOut(token: string): Promise<void> {
    return this.parts.store.endSession(token);
  }

  /** The account is looked up only after the answer, so neither its text nor its time can tell. */
  async requestReset(email: string, address: string): Promise<void> {
    const { store, limiter, later, sendResetLink } = this.parts;
    await limiter.spend(['RESETS_PER_ADDRESS', address]);
    await limiter.spend(['RESETS_PER_ACCOUNT', email]);
    later(async () => {
      const account = await store.findByEmail(email);
      const token = account && (await store.issueResetToken(account));
      if (token) await sendResetLink(email, token);
    });
  }

  /** Looking does not use the link up: mail scanners open links before people do. */
  async resetLinkOwner(token: string): Promise<Account> {
    const account = await this.parts.store.findByResetToken(token);
    if (!account) throw new Refusal('expiredLink');
    return account;
  }

  /** No limit applies, so that nobody can keep the holder of a link from using it. */
  async finishReset(token: string, password: string, address: string): Promise<void> {
    const { store, limiter, hasher } = this.parts;
    const account = await this.resetLinkOwner(token);
    refuseCommonPassword(password);
    const isChanged = await store.changePassword(account, await hasher.hash(password), address);
    if (!isChanged) throw new Refusal('expiredLink');
    await limiter.clear(['LOGINS_PER_ACCOUNT_AND_ADDRESS', account.email, address]);
    await limiter.clear(['LOGINS_PER_ACCOUNT', account.email]);
    await limiter.clear(['RESETS_PER_ACCOUNT', account.email]);
  }

  async reportTrial(token: string, startedAt: string): Promise<TrialReply> {
    const start = await this.parts.store.recordTrialStart(token, Date.parse(startedAt));
    if (start === undefined) throw unknownSession();
    return { trialStartedAt: isoTime(start), serverTime: isoTime(this.parts.now()) };
  }

  async deleteWithToken(token: string): Promise<void> {
    if (!(await this.parts.store.deleteBySession(token))) throw unknownSession();
  }

  async deleteWithPassword(credentials: Credentials, address: string): Promise<void> {
    const account = await this.authenticate(credentials, address);
    if (!(await this.parts.store.delete(account))) throw new Refusal('refused');
  }

  /**
   * The narrower limits come first, so one stranger cannot use up the account's own. Many together
   * can, but it never stops a network that the owner has signed in or reset from.
   */
  private async authenticate({ email, password }: Credentials, address: string): Promise<Account> {
    const { store, limiter, hasher } = this.parts;
    await limiter.spend(['LOGINS_PER_ADDRESS', address]);
    await limiter.spend(['LOGINS_PER_ACCOUNT_AND_ADDRESS', email, address]);
    await limiter.spend(['LOGINS_PER_ACCOUNT', email], () => store.knowsAddress(email, address));
    const account = await store.findByEmail(email);
    const matches = await hasher.matches(password, account?.password_hash);
    if (!account || !matches) throw new Refusal('refused');
    await limiter.clear(['LOGINS_PER_ACCOUNT_AND_ADDRESS', email, address]);
    return account;
  }
}
