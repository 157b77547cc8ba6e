import { atPresent, type ServerContext } from '../services/core/context';
import type { Jobs } from '../services/core/jobs';
import { sendDeletionMail } from '../services/departures/deletionRequests';
import { pushWorker, sendNoticeMail } from '../services/notifications/delivery';
import { sendCardRefund } from '../services/payments/refunds';

type Workers = { [Name in keyof Jobs]: (ctx: ServerContext, job: Jobs[Name]) => Promise<void> };

const workers: Workers = {
  deletionMail: sendDeletionMail,
  noticeMail: sendNoticeMail,
  push: pushWorker('push'),
  bulkPush: pushWorker('bulkPush'),
  cardRefund: sendCardRefund,
};

export const queueNames = Object.keys(workers) as (keyof Jobs)[];

const BATCH_SIZE = 10;

/**
 * Runs one batch of due jobs, and tells whether there was one. pg-boss's own workers fail a whole
 * batch for one job, and end the process if the database drops while they report on it.
 */
export async function runJobs<Name extends keyof Jobs>(
  ctx: ServerContext,
  name: Name,
): Promise<boolean> {
  // One at a time, or urgent pushes would wait behind these inside the gateway.
  const batchSize = name === 'bulkPush' ? 1 : BATCH_SIZE;
  const jobs = await ctx.queue.fetch<Jobs[Name]>(name, { batchSize });
  await Promise.all(
    jobs.map(async ({ id, data }) => {
      try {
        await workers[name](atPresent(ctx), data);
        // Deleted and not archived, since nothing reads a completed job.
        await ctx.queue.deleteJob(name, id);
      } catch (err) {
        ctx.log.warn({ err, queue: name, job: id }, 'job failed');
        await ctx.queue.fail(name, id);
      }
    }),
  );
  return jobs.length > 0;
}
