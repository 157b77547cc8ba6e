import { setTimeout as delay } from 'node:timers/promises';
import type { ServerContext } from '../services/core/context';
import { queueNames, runJobs } from './queues';
import { sweepDeadlines, sweepRenewals, tidyUp } from './sweeps';

const POLL_MS = 1000;
const TIDY_MS = 60_000;

/** Runs sweeps and jobs. Returns a function that lets the work in hand finish, then stops. */
export function startBackgroundWork(ctx: ServerContext): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function repeat(pauseMs: number, work: () => Promise<boolean | void>): Promise<void> {
    while (!signal.aborted) {
      const mayHaveMore = await work().catch((err: unknown) =>
        ctx.log.error({ err }, 'background work failed'),
      );
      if (!mayHaveMore) await delay(pauseMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const loops = [
    repeat(POLL_MS, () => sweepDeadlines(ctx)),
    repeat(POLL_MS, () => sweepRenewals(ctx)),
    repeat(TIDY_MS, () => tidyUp(ctx)),
    ...queueNames.map((name) => repeat(POLL_MS, () => runJobs(ctx, name))),
  ];
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
