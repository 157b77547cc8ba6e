import DataLoader from 'dataloader';
import { sql, type RawBuilder } from 'kysely';
import { compileQuery, type Placeholders, type Scope } from '../../database/compileQuery';
import type { Database } from '../../database/connection';
import type { Context } from './context';

// Small enough that Node handles one batch's results while PostgreSQL runs the next.
const MAX_BATCH_SIZE = 16;

interface Batch {
  /** The key's fields as SQL columns, such as `"clubId" uuid`. */
  keyColumns: RawBuilder<unknown>;
  /** The query for one key, which it reads from the row `key`. */
  buildQuery: (scope: Scope) => RawBuilder<unknown>;
}

/**
 * Calls made in one event loop iteration share one round trip, and equal keys share their rows.
 * The query is sent after every call in its batch and nothing is cached, so no result is stale.
 */
export function batchQuery<Key, Row>({ keyColumns, buildQuery }: Batch) {
  // `offset 0` keeps the planner from turning the index lookups into a join over the whole table.
  const queryRows = compileQuery((scope: Scope, { keys }: Placeholders<{ keys: string }>) => ({
    compile: () =>
      sql<Row & { keyNumber: number }>`
        select key.ordinality as key_number, result.*
        from rows from (json_to_recordset(${keys}) as (${keyColumns})) with ordinality as key,
          lateral (${buildQuery(scope)} offset 0) as result`.compile(scope.db),
  }));

  function createLoader({ db, clock }: Context) {
    async function loadBatch(keys: readonly string[]): Promise<Row[][]> {
      const distinctKeys = [...new Set(keys)];
      const rows = await queryRows({ db, now: clock.now() }, { keys: `[${distinctKeys.join()}]` });
      const rowGroups = distinctKeys.map((): Row[] => []);
      for (const row of rows) rowGroups[row.keyNumber - 1]?.push(row);
      return keys.map((key) => rowGroups[distinctKeys.indexOf(key)] ?? []);
    }
    return new DataLoader(loadBatch, {
      cache: false,
      batchScheduleFn: setImmediate,
      maxBatchSize: MAX_BATCH_SIZE,
    });
  }

  const loaders = new WeakMap<Database, DataLoader<string, Row[]>>();
  return (ctx: Context, key: Key): Promise<Row[]> => {
    const loader = loaders.get(ctx.db) ?? createLoader(ctx);
    loaders.set(ctx.db, loader);
    return loader.load(JSON.stringify(key));
  };
}
