import { refuse } from '@splitstep/shared/api/errors';
import { compileQuery, type Placeholders, type PlayerScope } from '../../database/compileQuery';
import type { PlayerContext } from '../core/context';
import type { Tx } from '../core/transaction';
import { listPaymentsFor } from '../payments/history';
import { advanceQueue, lockProgram } from './queue';
import { selectEnrollments } from './reads';

export const selectOwnEnrollments = (scope: PlayerScope) =>
  selectEnrollments(scope)
    .select(['reservedUntil', 'paymentId', 'terms', 'title', 'startsAt', 'endsAt'])
    .where('userId', '=', scope.userId)
    .where('enrollments.clubId', '=', scope.club.id);

export type OwnEnrollment = Awaited<ReturnType<typeof findOwnEnrollment>>;

const queryOwnEnrollment = compileQuery(
  (scope: PlayerScope, { id }: Placeholders<{ id: string }>) =>
    selectOwnEnrollments(scope).where('enrollments.id', '=', id),
);

export async function findOwnEnrollment(ctx: PlayerContext, id: string) {
  const [enrollment] = await queryOwnEnrollment(ctx, { id });
  return enrollment ?? refuse('not_found');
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
