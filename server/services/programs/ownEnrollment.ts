import { refuse } from '@splitstep/shared/api/errors';
import type { PlayerContext } from '../core/context';
import type { Tx } from '../core/transaction';
import { listPaymentsFor } from '../payments/history';
import { advanceQueue, lockProgram } from './queue';
import { selectEnrollments } from './reads';

export const selectOwnEnrollments = (ctx: PlayerContext) =>
  selectEnrollments(ctx)
    .select(['reservedUntil', 'paymentId', 'terms', 'title', 'startsAt', 'endsAt'])
    .where('userId', '=', ctx.userId)
    .where('enrollments.clubId', '=', ctx.club.id);

export type OwnEnrollment = Awaited<ReturnType<typeof findOwnEnrollment>>;

export async function findOwnEnrollment(ctx: PlayerContext, id: string) {
  const own = await selectOwnEnrollments(ctx).where('enrollments.id', '=', id).executeTakeFirst();
  return own ?? refuse('not_found');
}

/** The enrollment as it stands once its program is locked and the queue is up to date. */
export async function lockOwnEnrollment(tx: Tx<PlayerContext>, id: string) {
  const program = await lockProgram(tx, (await findOwnEnrollment(tx, id)).programId);
  await advanceQueue(tx, program);
  return { ...(await findOwnEnrollment(tx, id)), program };
}

/** What the club kept from an earlier, late withdrawal is no part of this enrollment. */
export async function paymentsOf(
  ctx: PlayerContext,
  { programId, paymentId }: Pick<OwnEnrollment, 'programId' | 'paymentId'>,
) {
  if (!paymentId) return [];
  return (await listPaymentsFor(ctx, programId)).filter(({ id }) => id === paymentId);
}
