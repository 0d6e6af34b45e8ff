import { PostgresDialect, type Dialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

const CONNECT_PATIENCE_MS = 5000;

export function postgresDialect(
  connectionString: string,
  onLostConnection: (error: Error) => void,
): Dialect {
  const timesAsNumbers = new TypeOverrides();
  timesAsNumbers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: timesAsNumbers,
    connectionTimeoutMillis: CONNECT_PATIENCE_MS,
    keepAlive: true,
  });
  // Unheard, either event would end the process. The pool replaces the connection by itself.
  pool.on('connect', (client) => client.on('error', onLostConnection));
  pool.on('error', () => undefined);
  return new PostgresDialect({ pool });
}
