import type pg from 'pg';
import PgBoss from 'pg-boss';

/** Opens pg-boss on the pool, with the named queues in place. */
export async function openQueue(
  pool: pg.Pool,
  names: string[],
  onError: (error: Error) => void,
): Promise<PgBoss> {
  const queue = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    schedule: false,
    // A killed process's jobs go to another within about a minute.
    expireInSeconds: 60,
    maintenanceIntervalSeconds: 10,
    // Waits double up to about a day, so a job is tried for some two months.
    retryLimit: 70,
    retryDelay: 1,
    retryBackoff: true,
    retentionDays: 90,
    archiveCompletedAfterSeconds: 600,
    deleteAfterHours: 1,
  });
  queue.on('error', onError);
  const lockHolder = await pool.connect();
  try {
    // Creating a queue alters a table, which deadlocks when two processes start together.
    await lockHolder.query(`select pg_advisory_lock(hashtext('queues'))`);
    await queue.start();
    for (const name of names) await queue.createQueue(name);
  } finally {
    lockHolder.release(true);
  }
  return queue;
}
