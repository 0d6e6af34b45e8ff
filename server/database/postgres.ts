import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely';
import { Pool, TypeOverrides, types, type PoolClient } from 'pg';

import { MINUTE_MS } from '@/shared/time/units';
import { digest } from '../accounts/tokens';

const CONNECT_PATIENCE_MS = 5000;

/** A named query is planned once per connection, and planning is most of a small one's cost. */
function namingQueries(client: PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): Promise<unknown> =>
    client.query({ text, values, name: values.length > 0 ? digest(text) : undefined });
  return { query: query as PostgresPoolClient['query'], release: () => client.release() };
}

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
    idleTimeoutMillis: 4 * MINUTE_MS,
    keepAlive: true,
  });
  // Unheard, either event would end the process. The pool replaces the connection by itself.
  pool.on('connect', (client) => client.on('error', onLostConnection));
  pool.on('error', () => undefined);
  return new PostgresDialect({
    pool: { connect: () => pool.connect().then(namingQueries), end: () => pool.end() },
  });
}
