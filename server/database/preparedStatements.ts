import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { DatabaseOutage, markOutage } from './outage';

// Bounds what each connection keeps, since a multi-row insert has a text for every row count.
const MAX_STATEMENTS = 1000;
const MAX_PARAMETERS = 60;

const names = new Map<string, string>();

function nameOf(text: string, values: unknown[]): string | undefined {
  const isWorthNaming = values.length > 0 && values.length <= MAX_PARAMETERS;
  if (isWorthNaming && !names.has(text) && names.size < MAX_STATEMENTS) {
    names.set(text, `s${names.size}`);
  }
  return names.get(text);
}

/** Names each statement, so that PostgreSQL plans it once a connection and not once a call. */
export const withPreparedStatements = (pool: pg.Pool): PostgresPool => ({
  async connect() {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseOutage(error);
    });
    let isLost = false;
    function fail(error: unknown): never {
      const failure = markOutage(error);
      isLost ||= failure instanceof DatabaseOutage;
      throw failure;
    }
    const query = (text: string, values: unknown[]) =>
      client.query({ text, values, name: nameOf(text, values) }).catch(fail);
    // A connection that may still be inside a transaction must never serve another request.
    const release = (isSpoiled = false) => client.release(isSpoiled || isLost);
    return { query, release } as unknown as PostgresPoolClient;
  },
  end: () => pool.end(),
});
