import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { DurationLikeObject } from 'luxon';
import type { Instant } from '@splitstep/shared/utils/instant';
import { createSmtpMailer } from '../../server/adapters/smtpMailer';
import { startServer, type RunningServer, type ServerOptions } from '../../server/app';
import { queueNames, runJobs } from '../../server/jobs/queues';
import { sweepDeadlines, sweepRenewals } from '../../server/jobs/sweeps';
import { createLog } from '../../server/log';
import { atPresent } from '../../server/services/core/context';
import { createClock } from '../standIns/clock';
import { createLocalProcessor } from '../standIns/localProcessor';
import { serveProcessor } from '../standIns/processorServer';
import { createRecordingPushSender } from '../standIns/recordingPushSender';
import { startSmtpCatcher } from '../standIns/smtpCatcher';
import { createScratchDatabase } from './scratchDatabase';

/** Monday 1 March, 09:00 in New York. */
const START = '2027-03-01T14:00:00.000Z';

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/**
 * The real server on a scratch database, with stand-ins handed in. Its clock stands still, and its
 * sweeps and jobs run only in `catchUp`.
 */
export async function startBackend(overrides: Partial<ServerOptions> = {}) {
  const clock = createClock(START);
  const processor = createLocalProcessor();
  const push = createRecordingPushSender();
  const [smtp, billing] = await Promise.all([startSmtpCatcher(), serveProcessor(processor)]);
  const database = await createScratchDatabase();
  const logLines: string[] = [];
  const options: ServerOptions = {
    databaseUrl: database.url,
    jwtSecret: randomBytes(32).toString('hex'),
    supportEmail: 'support@splitstep.test',
    host: '127.0.0.1',
    port: 0,
    clock,
    gateway: processor.gateway,
    pushSender: push.sender,
    mailer: createSmtpMailer(smtp.url, 'Splitstep <hello@splitstep.test>'),
    log: createLog({ write: (line) => logLines.push(line) }),
    ...overrides,
  };

  const servers = new Set<RunningServer>();
  /** Another server on the same database, as a second process would be. */
  async function addServer(differences: Partial<ServerOptions> = {}) {
    const server = await startServer({ ...options, ...differences });
    servers.add(server);
    return {
      url: `http://127.0.0.1:${server.port}`,
      context: () => atPresent(server.context),
      close: () => {
        servers.delete(server);
        return server.close();
      },
    };
  }

  async function stopBackend(): Promise<void> {
    try {
      await Promise.all([...servers, smtp, billing].map((running) => running.close()));
    } finally {
      await database.drop();
    }
  }

  const { url, context } = await addServer().catch(async (error: unknown) => {
    await stopBackend();
    throw error;
  });
  const { db } = context();

  /** Runs the sweeps, then every waiting job. One that fails is tried again by the next call. */
  async function catchUp(): Promise<void> {
    await sweepDeadlines(context());
    await sweepRenewals(context());
    await sql`update pgboss.job set start_after = now() - interval '1 second' where state = 'retry'`.execute(
      db,
    );
    const runAll = () => Promise.all(queueNames.map((name) => runJobs(context(), name)));
    while ((await runAll()).includes(true));
  }

  return {
    url,
    databaseUrl: database.url,
    setDatabaseDown: database.setDown,
    processorUrl: billing.url,
    context,
    db,
    clock,
    processor,
    smtp,
    logLines,
    push,
    addServer,
    catchUp,
    /** Moves the clock by a duration or to an instant, and catches up. */
    travel: (time: DurationLikeObject | Instant) => {
      if (typeof time === 'string') clock.set(time);
      else clock.advance(time);
      return catchUp();
    },
    /** Puts the clock and the stand-ins back, and throws if a request or sweep crashed meanwhile. */
    reset: () => {
      clock.set(START);
      processor.reset();
      smtp.setDown(false);
      push.setDown(false);
      const crashes = logLines.splice(0).filter((line) => /"(request|sweep) failed"/.test(line));
      if (crashes.length > 0) throw new Error(crashes.slice(0, 3).join(''));
    },
    stop: stopBackend,
  };
}
