import { connect } from '../../server/database/connection';

export type StateStore = Awaited<ReturnType<typeof openStateStore>>;

interface StateRow {
  map: string;
  key: string;
  value: unknown;
}

/**
 * Write-through maps that keep the stand-ins' state across restarts. They are stored in the dev
 * database, so dropping it also drops the charges that its payments refer to.
 */
export async function openStateStore(databaseUrl: string) {
  const { pool } = connect(databaseUrl);
  await pool.query(`create schema if not exists dev;
    create table if not exists dev.state (map text, key text, value jsonb, primary key (map, key))`);
  const { rows } = await pool.query<StateRow>('select * from dev.state');

  // Writes are chained so that they commit in call order.
  let pendingWrites: Promise<unknown> = Promise.resolve();
  function saveRow({ map, key, value }: StateRow): void {
    const upsert = `insert into dev.state values ($1, $2, $3)
      on conflict (map, key) do update set value = $3`;
    pendingWrites = pendingWrites
      .then(() => pool.query(upsert, [map, key, JSON.stringify(value)]))
      .catch(console.error);
  }

  /** Persists `set` only: no stand-in deletes entries. */
  class PersistentMap<Value> extends Map<string, Value> {
    constructor(private readonly name: string) {
      super();
      for (const row of rows) {
        if (row.map === name) super.set(row.key, row.value as Value);
      }
    }

    override set(key: string, value: Value): this {
      saveRow({ map: this.name, key, value });
      return super.set(key, value);
    }
  }

  return {
    openMap: <Value>(name: string): Map<string, Value> => new PersistentMap<Value>(name),
    close: () => pendingWrites.then(() => pool.end()),
  };
}
