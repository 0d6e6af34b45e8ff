import { appendFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteAdapter, SqliteDialect, type Dialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import type { Settings } from '../settings';
import { migrate } from './migrations';
import type { Database, Tables } from './tables';

const POSTGRES_PATIENCE_MS = 5000;

/** Kysely migrates SQLite outside a transaction, where a crash would leave half a schema. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function sqlite(dataDir: string): Dialect {
  const file = path.join(dataDir, 'accounts.sqlite');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // Made here so that only its owner can read it; SQLite gives its journal the same mode.
  appendFileSync(file, '', { mode: 0o600 });
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return Object.assign(new SqliteDialect({ database }), {
    createAdapter: () => new AtomicMigrations(),
  });
}

function postgres(connectionString: string, onLostConnection: (error: Error) => void): Dialect {
  const timesAsNumbers = new TypeOverrides();
  timesAsNumbers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: timesAsNumbers,
    connectionTimeoutMillis: POSTGRES_PATIENCE_MS,
    keepAlive: true,
  });
  // Unheard, either event would end the process. The pool replaces the connection by itself.
  pool.on('connect', (client) => client.on('error', onLostConnection));
  pool.on('error', () => undefined);
  return new PostgresDialect({ pool });
}

export async function openDatabase(
  { DATABASE_URL, DATA_DIR }: Settings,
  onLostConnection: (error: Error) => void,
): Promise<Database> {
  const dialect = DATABASE_URL ? postgres(DATABASE_URL, onLostConnection) : sqlite(DATA_DIR);
  const database = new Kysely<Tables>({ dialect });
  try {
    await migrate(database);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return database;
}
