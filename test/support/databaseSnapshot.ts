import { sql } from 'kysely';
import type { Database } from '../../server/database/connection';

/** Returns the sorted rows of every table in `schema` as text, keyed by table name. */
export async function snapshotTables(db: Database, schema = 'public') {
  const tables = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = ${schema} order by 1`.execute(db);
  const selects = tables.rows.map(
    ({ name }) => sql`
      select ${sql.lit(name)} as name,
        string_agg(record::text, chr(10) order by record::text collate "C") as content
      from ${sql.id(schema, name)} as record`,
  );
  const { rows } = await sql.join(selects, sql` union all `).execute(db);
  return Object.fromEntries(rows.map(({ name, content }) => [name, content]));
}
