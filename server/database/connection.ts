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
 * `timeoutMs` bounds queries and idle transactions, so that a network failure leaves no request
 * hanging and no row locked. `poolSize` defaults to pg's 10 connections.
 */
export function connect(
  databaseUrl: string,
  timeoutMs?: number,
  poolSize?: number,
): { db: Database; pool: pg.Pool } {
  const pool = new pg.Pool({
    ...connectionOptions(databaseUrl),
    max: poolSize,
    query_timeout: timeoutMs,
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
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
