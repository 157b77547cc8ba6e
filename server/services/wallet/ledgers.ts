import type { Input, Reply } from '@splitstep/shared/api/types';
import { compileQuery, type Placeholders, type PlayerScope } from '../../database/compileQuery';
import type { PlayerContext } from '../core/context';
import { isAfterCursor, PAGE_LIMIT, toPage, type PageQuery } from '../core/paging';
import { purchaseOfCheckout, selectPayments } from '../payments/history';

const queryCreditEntries = compileQuery(
  ({ db, club, userId }: PlayerScope, { cursor }: Placeholders<PageQuery>) =>
    db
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
      .where(isAfterCursor('creditEntries', cursor))
      .orderBy('seq', 'desc')
      .limit(PAGE_LIMIT),
);

export async function listCreditEntries(
  ctx: PlayerContext,
  { cursor }: Input<'listCreditEntries'>,
): Promise<Reply<'listCreditEntries'>> {
  const rows = await queryCreditEntries(ctx, { cursor });
  return toPage(rows);
}

const queryPayments = compileQuery((scope: PlayerScope, { cursor }: Placeholders<PageQuery>) =>
  selectPayments(scope)
    .where('payments.clubId', '=', scope.club.id)
    .where('payments.userId', '=', scope.userId)
    .where(isAfterCursor('payments', cursor))
    .orderBy('payments.seq', 'desc')
    .limit(PAGE_LIMIT),
);

export async function listPayments(
  ctx: PlayerContext,
  { cursor }: Input<'listPayments'>,
): Promise<Reply<'listPayments'>> {
  const rows = await queryPayments(ctx, { cursor });
  return toPage(rows);
}
