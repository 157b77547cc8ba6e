import { connect } from './database/connection';
import { migrate } from './database/migrate';
import { openQueue } from './database/queue';
import { queueNames } from './jobs/queues';
import type { Context } from './services/core/context';

/** Brings the database up to date and opens it, for the server and the club command alike. */
export async function openContext(
  databaseUrl: string,
  { clock, log, poolSize }: Pick<Context, 'clock' | 'log'> & { poolSize?: number },
  timeoutMs?: number,
) {
  await migrate(databaseUrl);
  const { db, pool } = connect(databaseUrl, timeoutMs, poolSize);
  const queue = await openQueue(pool, queueNames, (err) => log.error({ err }, 'job queue failed'));
  return {
    context: { db, pool, queue, clock, log, now: clock.now() },
    close: async () => {
      await queue.stop({ graceful: false });
      await pool.end();
    },
  };
}
