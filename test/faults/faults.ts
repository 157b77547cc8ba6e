import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'kysely';
import { getApplicationName, SERVER_COUNT } from './environment/cluster';
import type { Environment } from './environment/environment';
import type { FailureMode } from './environment/faultPoint';
import type { Random } from './random';
import type { Report } from './report';

const DATABASE_OUTAGE_MS = 700;

interface FaultContext extends Environment {
  /** Selects the server, for a fault that targets one. */
  serverIndex: number;
  /** Called once, when the fault first affects a process, connection or call. */
  onEffect: () => void;
}

type Fault = (context: FaultContext) => void | Promise<void>;

async function killServer({ cluster, serverIndex, onEffect }: FaultContext) {
  await cluster.killServer(serverIndex);
  onEffect();
}

async function terminateConnections({ backend, onEffect }: FaultContext, applicationName: string) {
  const { rows } = await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${applicationName}`.execute(
    backend.db,
  );
  if (rows.length > 0) onEffect();
}

async function suspendDatabase({ backend, onEffect }: FaultContext) {
  await backend.setDatabaseDown(true);
  onEffect();
  await delay(DATABASE_OUTAGE_MS);
  await backend.setDatabaseDown(false);
}

const createCallFault =
  (target: keyof Environment['faultPoints'], mode: FailureMode, callCount: number): Fault =>
  ({ faultPoints, onEffect }) =>
    faultPoints[target].arm(mode, callCount, onEffect);

const FAULTS: Record<string, Fault> = {
  serverKilled: killServer,
  poolCut: (context) => terminateConnections(context, getApplicationName(context.serverIndex)),
  listenersCut: (context) => terminateConnections(context, 'splitstep-listener'),
  databaseDown: suspendDatabase,
  repliesDropped: createCallFault('api', 'dropReply', 150),
  processorSlow: createCallFault('processor', 'delay', 20),
  processorFailing: createCallFault('processor', 'fail', 20),
  refundsSlow: createCallFault('refund', 'delay', 2),
  refundsFailing: createCallFault('refund', 'fail', 3),
  refundRepliesDropped: createCallFault('refund', 'dropReply', 3),
  smtpSlow: createCallFault('smtp', 'delay', 1),
  smtpFailing: createCallFault('smtp', 'fail', 2),
  pushSlow: createCallFault('push', 'delay', 10),
  pushFailing: createCallFault('push', 'fail', 10),
};

/** Injects every fault once, each at a random point of the current round. */
export async function injectFaults(environment: Environment, random: Random, report: Report) {
  const { timeline } = environment;
  const schedule = Object.entries(FAULTS)
    .map(([name, inject]) => ({
      name,
      inject,
      remainingCount: random.nextInteger(timeline.remainingCount),
      serverIndex: random.nextInteger(SERVER_COUNT),
    }))
    .sort((first, second) => second.remainingCount - first.remainingCount);

  for (const { name, inject, remainingCount, serverIndex } of schedule) {
    await timeline.waitUntilRemaining(remainingCount);
    await inject({ ...environment, serverIndex, onEffect: () => report.faults.increment(name) });
  }
}
