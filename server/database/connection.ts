import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { toInstant } from '@splitstep/shared/utils/instant';
import { withPreparedStatements } from './preparedStatements';
import type { DB } from './schema';

export type Database = Kysely<DB>;

const { builtins, setTypeParser } = pg.types;
setTypeParser(builtins.TIMESTAMPTZ, toInstant);
setTypeParser(builtins.DATE, String);
setTypeParser(builtins.INT8, Number);

/** pg takes a missing user from $USER, which containers often lack; psql asks the system. */
export function connectionOptions(databaseUrl: string): pg.ClientConfig {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  return { connectionString: url.href, connectionTimeoutMillis: 10_000, keepAlive: true };
}

/**
 * With `patienceMs`, each side gives up on the other after that long, so that a broken network
 * leaves no request hanging and no court locked.
 */
export function connect(databaseUrl: string, patienceMs?: number): { db: Database; pool: pg.Pool } {
  const pool = new pg.Pool({
    ...connectionOptions(databaseUrl),
    query_timeout: patienceMs,
    statement_timeout: patienceMs,
    idle_in_transaction_session_timeout: patienceMs,
  });
  // A lost connection fails the query that needs it. Unheard, the event would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db = new Kysely<DB>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
  return { db, pool };
}
