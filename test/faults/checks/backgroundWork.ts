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
export const checkInvitePushes: Check = async ({ backend, services }) => {
  const pushedInvites = new Set(
    services.deliveredPushes
      .filter(({ data }) => data.body.kind === 'invited')
      .map(({ tokens, data }) => `${tokens[0]} ${data.body.subjectId}`),
  );
  const invites = await backend.db
    .selectFrom('bookingGuests')
    .innerJoin('bookings', 'bookings.id', 'bookingId')
    .innerJoin('sessions', 'sessions.userId', 'bookingGuests.userId')
    .select(['deviceToken', 'bookingId'])
    .where('paymentId', 'is not', null)
    .execute();
  return invites
    .filter(({ deviceToken, bookingId }) => !pushedInvites.has(`${deviceToken} ${bookingId}`))
    .map(({ deviceToken, bookingId }) => `Device ${deviceToken} got no push for ${bookingId}`);
};

/** Only open offers count: the server discards the mail of one that is answered before delivery. */
export const checkOfferMails: Check = async ({ backend, services }) => {
  const recipients = await backend.db
    .selectFrom('enrollments')
    .innerJoin('users', 'users.id', 'userId')
    .select('email')
    .where('status', '=', 'offered')
    .execute();
  return recipients
    .filter(({ email }) => !services.deliveredMails.some(({ to }) => to === email))
    .map(({ email }) => `${email} got no mail`);
};
