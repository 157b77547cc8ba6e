import { refuse } from '@splitstep/shared/api/errors';
import type { Input, RefundQuote, Reply } from '@splitstep/shared/api/types';
import { isActive } from '@splitstep/shared/rules/enrollment';
import {
  assertRefundAsShown,
  planRefund,
  quoteRefund,
  refundPercent,
} from '@splitstep/shared/rules/refund';
import { compileQuery, type PlayerScope } from '../../database/compileQuery';
import type { Context, MemberContext, PlayerContext } from '../core/context';
import { transactOnce } from '../core/idempotency';
import { tellClub } from '../core/signals';
import type { Tx } from '../core/transaction';
import { voidCheckouts } from '../payments/checkouts';
import { issueRefunds } from '../payments/refunds';
import {
  findOwnEnrollment,
  lockOwnEnrollment,
  paymentsOf,
  selectOwnEnrollments,
  type OwnEnrollment,
} from './ownEnrollment';
import { advanceQueue } from './queue';
import { readEnrollment } from './reads';

const canWithdraw = ({ now }: Context, own: OwnEnrollment) => isActive(own) && now < own.endsAt;

const percentByPolicy = ({ now }: Context, { terms, startsAt }: OwnEnrollment) =>
  refundPercent(terms, startsAt, now);

const quoteByPolicy = async (ctx: PlayerContext, own: OwnEnrollment) =>
  quoteRefund(await paymentsOf(ctx, own), percentByPolicy(ctx, own));

const queryCurrentEnrollments = compileQuery((scope: PlayerScope) =>
  selectOwnEnrollments(scope).where('endsAt', '>', scope.now).orderBy('programId'),
);

/** The player's places, holds, offers and waits, each with what withdrawing now gives back. */
export async function listEnrollments(ctx: PlayerContext) {
  const enrollments = await queryCurrentEnrollments(ctx);
  const listed = [];
  for (const own of enrollments.filter(isActive)) {
    const { id, programId, title, status } = own;
    listed.push({ id, programId, title, status, refund: await quoteByPolicy(ctx, own) });
  }
  return listed;
}

/**
 * Refunds by the enrollment's terms, or in full if the club is behind it, and offers the place on.
 * Null if the enrollment had ended by the time that its program was locked.
 */
export async function withdrawEnrollment(
  tx: Tx<PlayerContext>,
  id: string,
  by: 'player' | 'club' = 'player',
): Promise<RefundQuote | null> {
  const own = await lockOwnEnrollment(tx, id);
  if (!canWithdraw(tx, own)) return null;

  const payments = await paymentsOf(tx, own);
  const percent = by === 'club' ? 100 : percentByPolicy(tx, own);
  await issueRefunds(tx, planRefund(payments, percent), by === 'club' ? 'club' : 'cancelled');
  await voidCheckouts(tx, { subjectId: own.programId, userId: tx.userId });
  await tx.db
    .updateTable('enrollments')
    .set({ status: 'withdrawn', offerExpiresAt: null })
    .where('id', '=', id)
    .execute();
  tellClub(tx, tx.club.id, 'programs');
  await advanceQueue(tx, own.program);
  return quoteRefund(payments, percent);
}

export async function previewWithdrawal(
  ctx: PlayerContext,
  { id }: Input<'previewWithdrawal'>,
): Promise<RefundQuote> {
  const own = await findOwnEnrollment(ctx, id);
  if (!canWithdraw(ctx, own)) refuse('enrollment_not_active');
  return quoteByPolicy(ctx, own);
}

export function withdraw(ctx: MemberContext, input: Input<'withdraw'>): Promise<Reply<'withdraw'>> {
  return transactOnce(ctx, async (tx) => {
    const refund = (await withdrawEnrollment(tx, input.id)) ?? refuse('enrollment_not_active');
    assertRefundAsShown(refund, input);
    return { enrollment: await readEnrollment(tx, input.id), refund };
  });
}
