import type { Input, Reply } from '@splitstep/shared/api/types';
import type { PlayerContext } from '../core/context';
import { afterCursor, PAGE_FETCH, toPage } from '../core/paging';
import { purchaseOfCheckout, selectPayments } from '../payments/history';

export async function listCreditEntries(
  { db, club, userId }: PlayerContext,
  { cursor }: Input<'listCreditEntries'>,
): Promise<Reply<'listCreditEntries'>> {
  const rows = await db
    .selectFrom('creditEntries')
    .select((eb) => [
      'id',
      'amount',
      'reason',
      'createdAt',
      eb
        .selectFrom('payments')
        .innerJoin('checkouts', 'checkouts.id', 'checkoutId')
        .select(purchaseOfCheckout.as('purchase'))
        .whereRef('payments.id', '=', 'paymentId')
        .as('purchase'),
    ])
    .where('clubId', '=', club.id)
    .where('userId', '=', userId)
    .where(afterCursor('creditEntries', cursor))
    .orderBy('seq', 'desc')
    .limit(PAGE_FETCH)
    .execute();
  return toPage(rows);
}

export async function listPayments(
  ctx: PlayerContext,
  { cursor }: Input<'listPayments'>,
): Promise<Reply<'listPayments'>> {
  const rows = await selectPayments(ctx)
    .where('payments.clubId', '=', ctx.club.id)
    .where('payments.userId', '=', ctx.userId)
    .where(afterCursor('payments', cursor))
    .orderBy('payments.seq', 'desc')
    .limit(PAGE_FETCH)
    .execute();
  return toPage(rows);
}
