import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Booking } from '@splitstep/shared/api/types';
import { HOLD_MINUTES } from '@splitstep/shared/api/values';
import { type Instant } from '@splitstep/shared/utils/instant';
import {
  compileQuery,
  type Operand,
  type Placeholders,
  type PlayerScope,
  type Scope,
} from '../../database/compileQuery';
import { getOnlyRow } from '../../database/rows';
import type { Context } from '../core/context';

const field = <Name extends keyof Booking>(name: Name, value: RawBuilder<unknown>) =>
  value.$castTo<Booking[Name]>().as(name);

const lookedUp = [
  field('ownerName', sql`(select name from users where id = bookings.owner_id)`),
  field('sport', sql`(select sport from courts where id = bookings.court_id)`),
  field('courtName', sql`(select name from courts where id = bookings.court_id)`),
  field('coachName', sql`(select name from coaches where id = bookings.coach_id)`),
  field(
    'packUseId',
    sql`(select id from pack_uses
      where paid_with = 'pack' and payment_id = bookings.payment_id and change = -1)`,
  ),
  field(
    'guests',
    sql`(select coalesce(json_agg(json_build_object(
        'userId', user_id, 'name', (select name from users where id = user_id),
        'status', status, 'sharePaid', share_paid) order by seq), '[]')
      from booking_guests where booking_id = bookings.id)`,
  ),
  field(
    'openGame',
    sql`case when game_level is not null
      then json_build_object('level', game_level, 'note', game_note) end`,
  ),
];

/** The clock alone completes a booking, and cancels a lapsed hold whether swept or not. */
export const statusAt = (now: Operand<Instant>) => sql<Booking['status']>`case
  when bookings.status = 'confirmed' and bookings.ends_at <= ${now} then 'completed'
  when bookings.status = 'pending'
    and bookings.created_at + make_interval(mins => ${sql.lit(HOLD_MINUTES)}) <= ${now} then 'cancelled'
  else bookings.status::text end`;

export const bookingFields = (now: Operand<Instant>) =>
  [
    'id',
    'clubId',
    'ownerId',
    'type',
    'courtId',
    'coachId',
    'startsAt as start',
    'endsAt as end',
    statusAt(now).as('status'),
    'price',
    'paymentId',
    'paidWith',
    'version',
    'terms',
    'capacity',
    'splitWays',
    ...lookedUp,
  ] as const;

/** Rows in the shape of `Booking`, for the caller to narrow and order. */
export const selectBookings = ({ db, now }: Scope) =>
  db.selectFrom('bookings').select(bookingFields(now));

export const queryBooking = compileQuery((scope: Scope, { id }: Placeholders<{ id: string }>) =>
  selectBookings(scope).where('id', '=', id),
);

export const readBooking = async (ctx: Context, id: string): Promise<Booking> =>
  getOnlyRow(await queryBooking(ctx, { id }));

interface Selection {
  where: RawBuilder<unknown>;
  orderBy: RawBuilder<unknown>;
  limit: RawBuilder<number>;
}

/**
 * Matches bookings that the player owns, and those they were invited to and have not declined:
 * the first `limit` of each, so that the cost never follows the length of their history.
 */
export function isPlayedBy({ club, userId }: PlayerScope, { where, orderBy, limit }: Selection) {
  const first = sql`club_id = ${club.id} and ${where} order by ${orderBy} limit ${limit}`;
  return sql<SqlBool>`bookings.id = any(array(
    (select id from bookings where owner_id = ${userId} and ${first})
    union all
    (select id from booking_guests join bookings using (club_id, ends_at)
     where id = booking_id and user_id = ${userId} and booking_guests.status <> 'declined'
       and ${first})))`;
}
