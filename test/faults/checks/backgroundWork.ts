import { sql } from 'kysely';
import type { Backend } from '../../support/backend';
import type { Check } from './check';

/**
 * pg-boss reads the database's clock, so its delays are skipped by backdating the jobs. A job that
 * has been active for longer than any injected delay is treated as a killed server's.
 */
async function backdateJobs(backend: Backend): Promise<void> {
  await sql`update pgboss.job set started_on = now() - expire_in
    where state = 'active' and started_on < now() - interval '3 seconds'`.execute(backend.db);
  await backend.context().queue.maintain();
  await sql`update pgboss.job set start_after = now()
    where state = 'retry' and start_after > now()`.execute(backend.db);
}

export const checkNoPendingWork: Check = async ({ backend, skipJobDelays }) => {
  if (skipJobDelays) await backdateJobs(backend);
  const { rows } = await sql<{ problem: string }>`
    select format('Job %s in queue %s is %s', id, name, state) as problem from pgboss.job
    union all select format('Checkout %s is open', id) from checkouts where status = 'open'
    union all select format('Claim %s is held', seq) from claims where expires_at is not null
    union all select format('Order %s holds stock', order_id) from stock_holds`.execute(backend.db);
  return rows.map(({ problem }) => problem);
};

/** Delivery is at least once, so duplicates pass. */
export const checkDeliveries: Check = async ({ backend, services }) => {
  const pushed = new Set(
    services.deliveredPushes.map(
      ({ tokens, data: { body } }) => `${tokens[0]} ${body.kind} ${body.subjectId}`,
    ),
  );
  const mailed = new Set<string | null>(services.deliveredMails.map(({ to }) => to));
  const notifications = await backend.db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select(['notifications.id', 'notice', 'email', 'deviceToken'])
    .execute();

  const problems: string[] = [];
  for (const { id, notice, email, deviceToken } of notifications) {
    const { kind, subjectId } = notice;
    // The server discards a reminder whose booking is moved or cancelled before delivery.
    if (kind !== 'reminder' && !pushed.has(`${deviceToken} ${kind} ${subjectId}`)) {
      problems.push(`Notification ${id} (${kind}) was not pushed`);
    }
    if (kind === 'waitlistOffer' && !mailed.has(email)) {
      problems.push(`Notification ${id} (${kind}) was not mailed`);
    }
  }
  return problems;
};
