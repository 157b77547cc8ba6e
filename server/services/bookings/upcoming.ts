import { sql } from 'kysely';
import type { Booking, Reply } from '@splitstep/shared/api/types';
import { compileQuery, type PlayerScope } from '../../database/compileQuery';
import type { PlayerContext } from '../core/context';
import type { Tx } from '../core/transaction';
import { callOffBooking, quoteCancel } from './cancel';
import { leaveOthersBookings } from './guests';
import { isPlayedBy, selectBookings, statusAt } from './select';

type Cancellation = Reply<'cancelBooking'>;

/** Whether the player owns, or is a guest on, a confirmed booking or hold that has not ended. */
export async function hasUpcomingBookings(ctx: PlayerContext): Promise<boolean> {
  const where = sql`ends_at > ${ctx.now} and (bookings.status = 'confirmed'
    or (owner_id = ${ctx.userId} and ${statusAt(ctx.now)} = 'pending'))`;
  const booking = await ctx.db
    .selectFrom('bookings')
    .select('id')
    .where(isPlayedBy(ctx, { where, orderBy: sql`ends_at`, limit: sql.lit(1) }))
    .executeTakeFirst();
  return booking !== undefined;
}

const queryOwnBookings = compileQuery((scope: PlayerScope) =>
  selectBookings(scope)
    .where('ownerId', '=', scope.userId)
    .where('clubId', '=', scope.club.id)
    .where('endsAt', '>', scope.now)
    .where(statusAt(scope.now), '<>', 'cancelled')
    .orderBy('startsAt')
    .orderBy('id'),
);

/** The player's own confirmed bookings that have not started, and their holds, soonest first. */
async function listCancellableBookings(ctx: PlayerContext): Promise<Booking[]> {
  const bookings = await queryOwnBookings(ctx);
  return bookings.filter(({ status, start }) => status === 'pending' || start >= ctx.now);
}

/** The confirmed bookings that `cancelUpcomingBookings` would cancel, with the owner's refunds. */
export async function previewUpcomingCancellations(
  ctx: PlayerContext,
  cause: 'owner' | 'club',
): Promise<Cancellation[]> {
  const cancellations: Cancellation[] = [];
  for (const booking of await listCancellableBookings(ctx)) {
    if (booking.status !== 'confirmed') continue;
    cancellations.push({ booking, refund: await quoteCancel(ctx, booking, cause) });
  }
  return cancellations;
}

/**
 * Cancels the player's holds and unstarted bookings at the club, and frees their guest places.
 * `cause: 'owner'` refunds under the policy and `'club'` in full.
 */
export async function cancelUpcomingBookings(
  tx: Tx<PlayerContext>,
  cause: 'owner' | 'club',
): Promise<void> {
  for (const { id } of await listCancellableBookings(tx)) await callOffBooking(tx, id, cause);
  await leaveOthersBookings(tx);
}
