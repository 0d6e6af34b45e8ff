import { randomUUID } from 'node:crypto';

import { sql, type Expression, type SelectQueryBuilder } from 'kysely';

import { DAY_MS, MINUTE_MS } from '@/shared/time/units';
import { isPostgres, unflushed } from '../database/dialects';
import type { Database, Tables } from '../database/tables';
import type { Clock } from '../clock';
import { digest, newToken } from './tokens';

export const RESET_LINK_MINUTES = 30;
export const RESET_LINK_LIFE = RESET_LINK_MINUTES * MINUTE_MS;
const SESSION_LIFE = 365 * DAY_MS;
const KNOWN_ADDRESS_LIFE = 90 * DAY_MS;
const DELETION_MEMORY = 30 * DAY_MS;

/** Not `*`: a newer instance that adds a column would break this one's prepared queries. */
const ACCOUNT_COLUMNS = ['id', 'email', 'password_hash', 'created_at', 'trial_started_at'] as const;

export type Account = Tables['accounts'];

export interface Session {
  account: Account;
  token: string;
}

/** Every query on accounts. Tokens come in and go out in clear, and are stored only as hashes. */
export class AccountStore {
  constructor(
    private readonly database: Database,
    private readonly now: Clock,
  ) {}

  findByEmail(email: string): Promise<Account | undefined> {
    return this.accounts().where('email', '=', email).executeTakeFirst();
  }

  findByResetToken(token: string): Promise<Account | undefined> {
    return this.accounts()
      .where('id', 'in', this.ownerOf('reset_tokens', token))
      .executeTakeFirst();
  }

  /** Nothing if the address is taken. */
  create(email: string, passwordHash: string, address: string): Promise<Session | undefined> {
    return this.database.transaction().execute(async (transaction) => {
      const account = await transaction
        .insertInto('accounts')
        .values({ id: randomUUID(), email, password_hash: passwordHash, created_at: this.now() })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .returning(ACCOUNT_COLUMNS)
        .executeTakeFirst();
      return account && this.addSession(transaction, account, address);
    });
  }

  openSession(account: Account, address: string): Promise<Session | undefined> {
    return this.addSession(this.database, account, address);
  }

  async endSession(token: string): Promise<void> {
    await this.database.deleteFrom('sessions').where('token_hash', '=', digest(token)).execute();
  }

  async knowsAddress(email: string, address: string): Promise<boolean> {
    const match = await this.accounts()
      .innerJoin('known_addresses', 'account_id', 'id')
      .where('email', '=', email)
      .where('address_hash', '=', digest(email, address))
      .where('expires_at', '>', this.now())
      .executeTakeFirst();
    return match !== undefined;
  }

  /** Earlier links stay valid, so that a stranger's request cannot spoil the owner's. */
  issueResetToken(account: Account): Promise<string | undefined> {
    return this.addToken(this.database, 'reset_tokens', account, RESET_LINK_LIFE);
  }

  /** Ends everything that the old password had opened. False if another change came first. */
  changePassword(account: Account, passwordHash: string, address: string): Promise<boolean> {
    return this.database.transaction().execute(async (transaction) => {
      const changed = await transaction
        .updateTable('accounts')
        .set({ password_hash: passwordHash })
        .where('id', '=', account.id)
        .where('password_hash', '=', account.password_hash)
        .returning(ACCOUNT_COLUMNS)
        .executeTakeFirst();
      if (!changed) return false;
      for (const table of ['sessions', 'reset_tokens', 'known_addresses'] as const) {
        await transaction.deleteFrom(table).where('account_id', '=', account.id).execute();
      }
      await this.rememberAddress(transaction, changed, address);
      return true;
    });
  }

  /** Keeps the first start, held between the account's creation and now. Renews the session. */
  async recordTrialStart(token: string, startedAt: number): Promise<number | undefined> {
    const start = Math.min(startedAt, this.now());
    const heldStart = sql`case when created_at > ${start} then created_at else ${start} end`;
    const account = await this.database
      .updateTable('accounts')
      .set({ trial_started_at: sql`coalesce(trial_started_at, ${heldStart})` })
      .where('id', 'in', this.ownerOf('sessions', token))
      .returning('trial_started_at')
      .$narrowType<{ trial_started_at: number }>()
      .executeTakeFirst();
    if (!account) return undefined;
    await this.database
      .updateTable('sessions')
      .set({ expires_at: this.now() + SESSION_LIFE })
      .where('token_hash', '=', digest(token))
      .execute();
    return account.trial_started_at;
  }

  async delete({ id, password_hash }: Account): Promise<boolean> {
    const { numDeletedRows } = await this.database
      .deleteFrom('accounts')
      .where('id', '=', id)
      .where('password_hash', '=', password_hash)
      .executeTakeFirstOrThrow();
    return numDeletedRows > 0;
  }

  /** True if this token has deleted its account, now or lately. */
  deleteBySession(token: string): Promise<boolean> {
    return this.database.transaction().execute(async (transaction) => {
      const { numDeletedRows } = await transaction
        .deleteFrom('accounts')
        .where('id', 'in', this.ownerOf('sessions', token))
        .executeTakeFirstOrThrow();
      if (numDeletedRows > 0) {
        await transaction
          .insertInto('deletions')
          .values({ token_hash: digest(token), expires_at: this.now() + DELETION_MEMORY })
          .execute();
      }
      const deletion = await transaction
        .selectFrom('deletions')
        .select('token_hash')
        .where('token_hash', '=', digest(token))
        .where('expires_at', '>', this.now())
        .executeTakeFirst();
      return deletion !== undefined;
    });
  }

  private accounts(): SelectQueryBuilder<Tables, 'accounts', Account> {
    return this.database.selectFrom('accounts').select(ACCOUNT_COLUMNS);
  }

  private ownerOf(
    table: 'sessions' | 'reset_tokens',
    token: string,
  ): SelectQueryBuilder<Tables, 'sessions' | 'reset_tokens', { account_id: string }> {
    return this.database
      .selectFrom(table)
      .select('account_id')
      .where('token_hash', '=', digest(token))
      .where('expires_at', '>', this.now());
  }

  /**
   * A row to insert for the account, or none if a reset or a deletion landed while its password
   * was being checked. PostgreSQL needs the lock to see one that is under way; SQLite has one writer.
   */
  private rowIfUnchanged(
    { id, password_hash }: Account,
    hash: string,
    life: number,
  ): Expression<unknown> {
    return this.database
      .selectFrom('accounts')
      .select(['id', sql.val(hash).as('hash'), sql.val(this.now() + life).as('expires_at')])
      .where('id', '=', id)
      .where('password_hash', '=', password_hash)
      .$if(isPostgres(this.database), (query) => query.forShare());
  }

  private async addSession(
    database: Database,
    account: Account,
    address: string,
  ): Promise<Session | undefined> {
    await this.rememberAddress(database, account, address);
    const token = await this.addToken(database, 'sessions', account, SESSION_LIFE);
    return token === undefined ? undefined : { account, token };
  }

  private async addToken(
    database: Database,
    table: 'sessions' | 'reset_tokens',
    account: Account,
    life: number,
  ): Promise<string | undefined> {
    const token = newToken();
    const { numInsertedOrUpdatedRows } = await database
      .insertInto(table)
      .columns(['account_id', 'token_hash', 'expires_at'])
      .expression(this.rowIfUnchanged(account, digest(token), life))
      .modifyEnd(unflushed)
      .executeTakeFirstOrThrow();
    return numInsertedOrUpdatedRows ? token : undefined;
  }

  private async rememberAddress(
    database: Database,
    account: Account,
    address: string,
  ): Promise<void> {
    await database
      .insertInto('known_addresses')
      .columns(['account_id', 'address_hash', 'expires_at'])
      .expression(this.rowIfUnchanged(account, digest(account.email, address), KNOWN_ADDRESS_LIFE))
      .onConflict((conflict) =>
        conflict
          .columns(['account_id', 'address_hash'])
          .doUpdateSet({ expires_at: sql`excluded.expires_at` }),
      )
      .modifyEnd(unflushed)
      .execute();
  }
}
