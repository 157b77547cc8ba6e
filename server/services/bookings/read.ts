import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { refuse } from '@splitstep/shared/api/errors';
import type { Input, Reply } from '@splitstep/shared/api/types';
import { toInstant } from '@splitstep/shared/utils/instant';
import type { PlayerContext } from '../core/context';
import { PAGE_FETCH, toPage } from '../core/paging';
import { describeCheckout, selectCheckouts } from '../payments/checkouts';
import { selectPayments } from '../payments/history';
import { assertIsOn } from './access';
import { isPlayedBy, selectBookings } from './select';

function upcoming({ now }: PlayerContext) {
  const key = sql`starts_at, id`;
  const where = sql`bookings.status = 'confirmed' and ends_at > ${now}`;
  return { where, key, follows: sql`>`, orderBy: key };
}

function past({ now }: PlayerContext) {
  const where = sql`payment_id is not null and (bookings.status = 'cancelled' or ends_at <= ${now})`;
  return { where, key: sql`ends_at, id`, follows: sql`<`, orderBy: sql`ends_at desc, id desc` };
}

export async function listBookings(
  ctx: PlayerContext,
  { when, cursor }: Input<'listBookings'>,
): Promise<Reply<'listBookings'>> {
  const { where: listed, key, follows, orderBy } = { upcoming, past }[when](ctx);
  const where = cursor
    ? sql`${listed} and (${key}) ${follows} (select ${key} from bookings where id = ${cursor})`
    : listed;
  const rows = await selectBookings(ctx)
    .where(isPlayedBy(ctx, { where, orderBy, limit: PAGE_FETCH }))
    .orderBy(orderBy)
    .limit(sql.lit(PAGE_FETCH))
    .execute();
  return toPage(rows);
}

export async function getBooking(
  ctx: PlayerContext,
  { id }: Input<'getBooking'>,
): Promise<Reply<'getBooking'>> {
  const ownPayments = selectPayments(ctx)
    .where('subjectId', '=', id)
    .where('checkouts.userId', '=', ctx.userId)
    .orderBy('payments.seq');
  const unpaid = selectCheckouts(ctx)
    .where('subjectId', '=', id)
    .where('userId', '=', ctx.userId)
    .where('status', '=', sql.lit('open'))
    .where('expiresAt', '>', ctx.now)
    .limit(sql.lit(1));
  const booking = await selectBookings(ctx)
    .select([jsonArrayFrom(ownPayments).as('payments'), jsonObjectFrom(unpaid).as('checkout')])
    .where('id', '=', id)
    .executeTakeFirst();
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
