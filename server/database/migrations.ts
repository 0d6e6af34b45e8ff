import { Migrator, sql, type ColumnDefinitionBuilder, type Kysely, type Migration } from 'kysely';

import { isPostgres } from './dialects';
import type { Database } from './tables';

type Column = ColumnDefinitionBuilder;

const required = (column: Column): Column => column.notNull();
const key = (column: Column): Column => column.notNull().primaryKey();
const owner = (column: Column): Column =>
  column.notNull().references('accounts.id').onDelete('cascade');

async function createAccountTables(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema
    .createTable('accounts')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('password_hash', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .addColumn('trial_started_at', 'bigint')
    .execute();

  for (const table of ['sessions', 'reset_tokens']) {
    await schema
      .createTable(table)
      .addColumn('token_hash', 'text', key)
      .addColumn('account_id', 'text', owner)
      .addColumn('expires_at', 'bigint', required)
      .execute();
    await schema.createIndex(`${table}_by_account`).on(table).column('account_id').execute();
  }

  await schema
    .createTable('known_addresses')
    .addColumn('account_id', 'text', owner)
    .addColumn('address_hash', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .addPrimaryKeyConstraint('known_addresses_key', ['account_id', 'address_hash'])
    .execute();

  await schema
    .createTable('deletions')
    .addColumn('token_hash', 'text', key)
    .addColumn('expires_at', 'bigint', required)
    .execute();

  await schema
    .createTable('rate_counters')
    .addColumn('key_hash', 'text', key)
    .addColumn('uses', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();

  // Counters are written four times a login, and a crash may as well clear them.
  if (isPostgres(database)) await sql`alter table rate_counters set unlogged`.execute(database);
}

/** Run in the order of their names. Add to the list; never edit one that was deployed. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': { up: createAccountTables },
};

export async function migrate(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw error;
}
