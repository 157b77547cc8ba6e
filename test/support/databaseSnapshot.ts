import { sql } from 'kysely';
import type { Database } from '../../server/database/connection';

/** Returns the sorted rows of every table in `schema` as JSON text, keyed by table name. */
export async function snapshotTables(db: Database, schema = 'public') {
  const tables = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = ${schema} order by 1`.execute(db);
  const snapshot: Record<string, string[]> = {};
  for (const { name } of tables.rows) {
    const { rows } = await sql<{ json: string }>`
      select to_jsonb(record)::text as json from ${sql.id(schema, name)} as record order by 1
    `.execute(db.withoutPlugins());
    snapshot[name] = rows.map(({ json }) => json);
  }
  return snapshot;
}
