import { sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import type { Payment, Purchase } from '@splitstep/shared/api/types';
import {
  compileQuery,
  type Placeholders,
  type Scope,
  type UserScope,
} from '../../database/compileQuery';
import { getOnlyRow } from '../../database/rows';
import { asInstant } from '../../database/expressions';
import type { Context, PlayerContext } from '../core/context';

/** For a query that joins `checkouts`. */
export const purchaseOfCheckout = jsonBuildObject({
  kind: sql.ref('checkouts.kind'),
  subjectId: sql.ref('checkouts.subjectId'),
  label: sql.ref('checkouts.label'),
  playAt: asInstant('checkouts.playAt'),
}).$castTo<Purchase>();

/** Rows in the shape of `Payment`, for the caller to narrow and order. */
export const selectPayments = ({ db }: Scope) =>
  db
    .selectFrom('payments')
    .innerJoin('checkouts', 'checkouts.id', 'checkoutId')
    .select([
      'payments.id',
      'payments.amount',
      'currency',
      'method',
      'providerRef',
      'payments.createdAt',
    ])
    .select((eb) => [
      sql<Payment['status']>`case when refunded > 0 and refunded = payments.amount
        then 'refunded' else 'succeeded' end`.as('status'),
      purchaseOfCheckout.as('purchase'),
      jsonArrayFrom(
        eb
          .selectFrom('refunds')
          .select(['refunds.id', 'refunds.amount', 'destination', 'reason', 'refunds.status'])
          .select(asInstant('refunds.createdAt').as('createdAt'))
          .whereRef('paymentId', '=', 'payments.id')
          .orderBy('refunds.seq'),
      ).as('refunds'),
    ]);

const queryOwnPayments = compileQuery(
  (scope: UserScope, { subjectId }: Placeholders<{ subjectId: string }>) =>
    selectPayments(scope)
      .where('subjectId', '=', subjectId)
      .where('checkouts.userId', '=', scope.userId)
      .orderBy('payments.seq'),
);

/** What the player has paid for one booking, program or order, oldest first. */
export const listPaymentsFor = (ctx: PlayerContext, subjectId: string): Promise<Payment[]> =>
  queryOwnPayments(ctx, { subjectId });

const queryPayment = compileQuery((scope: Scope, { id }: Placeholders<{ id: string }>) =>
  selectPayments(scope).where('payments.id', '=', id),
);

export const readPayment = async (ctx: Context, id: string): Promise<Payment> =>
  getOnlyRow(await queryPayment(ctx, { id }));
