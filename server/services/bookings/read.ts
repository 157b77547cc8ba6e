import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { refuse } from '@splitstep/shared/api/errors';
import type { Input, Reply } from '@splitstep/shared/api/types';
import { toInstant } from '@splitstep/shared/utils/instant';
import {
  compileQuery,
  type Placeholders,
  type PlayerScope,
  type Scope,
} from '../../database/compileQuery';
import type { PlayerContext } from '../core/context';
import { PAGE_LIMIT, toPage, type PageQuery } from '../core/paging';
import { describeCheckout, selectCheckouts } from '../payments/checkouts';
import { selectPayments } from '../payments/history';
import { assertIsOn } from './access';
import { isPlayedBy, selectBookings } from './select';

const listings = {
  upcoming: {
    getFilter: ({ now }: Scope) => sql`bookings.status = 'confirmed' and ends_at > ${now}`,
    sortKey: sql`starts_at, id`,
    cursorOperator: sql`>`,
    orderBy: sql`starts_at, id`,
  },
  past: {
    getFilter: ({ now }: Scope) =>
      sql`payment_id is not null and (bookings.status = 'cancelled' or ends_at <= ${now})`,
    sortKey: sql`ends_at, id`,
    cursorOperator: sql`<`,
    orderBy: sql`ends_at desc, id desc`,
  },
};

function compilePageQueries(when: keyof typeof listings) {
  const { getFilter, sortKey, cursorOperator, orderBy } = listings[when];
  const selectPage = (scope: PlayerScope, where: RawBuilder<unknown>) =>
    selectBookings(scope)
      .where(isPlayedBy(scope, { where, orderBy, limit: PAGE_LIMIT }))
      .orderBy(orderBy)
      .limit(PAGE_LIMIT);
  return {
    queryFirstPage: compileQuery((scope: PlayerScope) => selectPage(scope, getFilter(scope))),
    queryNextPage: compileQuery((scope: PlayerScope, { cursor }: Placeholders<PageQuery>) =>
      selectPage(
        scope,
        sql`${getFilter(scope)}
          and (${sortKey}) ${cursorOperator} (select ${sortKey} from bookings where id = ${cursor})`,
      ),
    ),
  };
}

const pageQueries = { upcoming: compilePageQueries('upcoming'), past: compilePageQueries('past') };

export async function listBookings(
  ctx: PlayerContext,
  { when, cursor }: Input<'listBookings'>,
): Promise<Reply<'listBookings'>> {
  const { queryFirstPage, queryNextPage } = pageQueries[when];
  return toPage(await (cursor ? queryNextPage(ctx, { cursor }) : queryFirstPage(ctx)));
}

const queryBookingDetail = compileQuery(
  (scope: PlayerScope, { id }: Placeholders<{ id: string }>) => {
    const ownPayments = selectPayments(scope)
      .where('subjectId', '=', id)
      .where('checkouts.userId', '=', scope.userId)
      .orderBy('payments.seq');
    const unpaid = selectCheckouts(scope)
      .where('subjectId', '=', id)
      .where('userId', '=', scope.userId)
      .where('status', '=', sql.lit('open'))
      .where('expiresAt', '>', scope.now)
      .limit(sql.lit(1));
    return selectBookings(scope)
      .select([jsonArrayFrom(ownPayments).as('payments'), jsonObjectFrom(unpaid).as('checkout')])
      .where('id', '=', id);
  },
);

export async function getBooking(
  ctx: PlayerContext,
  { id }: Input<'getBooking'>,
): Promise<Reply<'getBooking'>> {
  const [booking] = await queryBookingDetail(ctx, { id });
  if (booking?.clubId !== ctx.club.id) refuse('not_found');
  assertIsOn(booking, ctx.userId);

  // Inside JSON, PostgreSQL spells instants its own way.
  const { payments, checkout } = booking;
  return {
    ...booking,
    payments: payments.map((payment) => ({ ...payment, createdAt: toInstant(payment.createdAt) })),
    checkout: checkout && {
      ...describeCheckout(checkout),
      playAt: checkout.playAt && toInstant(checkout.playAt),
      expiresAt: toInstant(checkout.expiresAt),
    },
  };
}
