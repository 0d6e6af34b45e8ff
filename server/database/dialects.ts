import { PostgresAdapter, sql, type QueryExecutorProvider } from 'kysely';

export const isPostgres = (database: QueryExecutorProvider): boolean =>
  database.getExecutor().adapter instanceof PostgresAdapter;

export const UNFLUSHED_MARK = '/* unflushed */';

/**
 * Ends a write that a power cut may cost with no harm done. SQLite then does not wait for the disk,
 * which would hold up every other request. It still survives a killed process.
 */
export const unflushed = sql.raw(UNFLUSHED_MARK);
