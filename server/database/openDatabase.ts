import { Kysely } from 'kysely';

import type { Settings } from '../settings';
import { migrate } from './migrations';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

export async function openDatabase(
  { DATABASE_URL, DATA_DIR }: Settings,
  onLostConnection: (error: Error) => void,
): Promise<Database> {
  const dialect = DATABASE_URL
    ? postgresDialect(DATABASE_URL, onLostConnection)
    : sqliteDialect(DATA_DIR);
  const database = new Kysely<Tables>({ dialect });
  try {
    await migrate(database);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return database;
}
