import { appendFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, type Dialect, type SqliteDatabase } from 'kysely';

import { UNFLUSHED_MARK } from './dialects';

/** Kysely migrates SQLite outside a transaction, where a crash would leave half a schema. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function openFile(dataDir: string): Sqlite.Database {
  const file = path.join(dataDir, 'accounts.sqlite');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // Made here so that only its owner can read it; SQLite gives its journal the same mode.
  appendFileSync(file, '', { mode: 0o600 });
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  return connection;
}

/**
 * Prepares each query once, and has every commit flushed unless it is marked. Values are
 * always bound, so a query's text is one of a fixed few.
 */
function tuned(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  let currentLevel = '';
  return {
    close: () => connection.close(),
    prepare(query) {
      const level = query.endsWith(UNFLUSHED_MARK) ? 'NORMAL' : 'FULL';
      if (level !== currentLevel && !connection.inTransaction) {
        connection.exec(`pragma synchronous = ${level}`);
        currentLevel = level;
      }
      const statement = statements.get(query) ?? connection.prepare(query);
      statements.set(query, statement);
      return statement;
    },
  };
}

export function sqliteDialect(dataDir: string): Dialect {
  const dialect = new SqliteDialect({ database: tuned(openFile(dataDir)) });
  return Object.assign(dialect, { createAdapter: () => new AtomicMigrations() });
}
