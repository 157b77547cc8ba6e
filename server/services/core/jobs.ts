import { CompiledQuery } from 'kysely';
import type { Tx } from './transaction';

interface PushJob {
  deliveries: { notificationId: string; sessionId: string }[];
}

/** Work for the outside world, by queue. Every job is retried, so it must be safe to run twice. */
export interface Jobs {
  deletionMail: { userId: string };
  noticeMail: { notificationId: string };
  push: PushJob;
  bulkPush: PushJob;
  cardRefund: { refundId: string };
}

/** The jobs exist only if the transaction commits. */
export async function enqueue<Name extends keyof Jobs>(
  tx: Tx,
  name: Name,
  jobs: Jobs[Name][],
): Promise<void> {
  if (jobs.length === 0) return;
  await tx.queue.insert(
    jobs.map((data) => ({ name, data })),
    { db: { executeSql: (text, values) => tx.db.executeQuery(CompiledQuery.raw(text, values)) } },
  );
}
