import { refuse } from '@splitstep/shared/api/errors';
import type { Booking, Reply } from '@splitstep/shared/api/types';
import { overlaps, type TimeRange } from '@splitstep/shared/utils/instant';
import { isAnyOf } from '../../database/expressions';
import { lockBooking } from '../bookings/access';
import { callOffBooking } from '../bookings/cancel';
import { dropPendingMove } from '../bookings/move';
import { selectBookings } from '../bookings/select';
import { listClaims, lockResources, type ResourceTime } from '../claims/claims';
import type { ClubContext } from '../core/context';
import { transact, type Tx } from '../core/transaction';
import { closureFields, groundOf, sealClosures, type Closure } from './closures';

interface ClosureRequest extends TimeRange {
  courtIds: string[];
  reason?: string;
}

/** A program's session on one of the courts, which keeps its time. */
interface SessionInTheWay extends TimeRange {
  holderId: string;
  courtId: string;
}

type Cancellation = Reply<'cancelBooking'>;

/** Play that is over was played, so a closure begins no earlier than now. */
function timeToClose(
  { club, now }: ClubContext,
  { courtIds, start, end }: ClosureRequest,
): ResourceTime {
  if (courtIds.length === 0) refuse('unknown_court');
  if (end <= start) refuse('invalid_input', { field: 'end', problem: 'It must follow the start' });
  if (end <= now) refuse('start_in_past');
  return { resourceIds: groundOf(club, courtIds), start: start < now ? now : start, end };
}

/** False for a booking that only holds the time for a move. */
const liesIn = ({ club }: ClubContext, booking: Booking, time: ResourceTime): boolean =>
  overlaps(booking, time) &&
  groundOf(club, [booking.courtId]).some((id) => time.resourceIds.includes(id));

async function findInTheWay(ctx: ClubContext, time: ResourceTime) {
  const claims = await listClaims(ctx, time);
  const holders = claims.filter(({ kind }) => kind === 'booking').map(({ holderId }) => holderId);
  const sessions = claims
    .filter(({ kind }) => kind === 'program')
    .map(({ holderId, resourceId, start, end }) => ({ holderId, courtId: resourceId, start, end }))
    .sort((a, b) => a.start.localeCompare(b.start));
  return { bookingIds: [...new Set(holders)].sort(), sessions };
}

/** Whom the closure would affect, soonest first. Unpaid holds are listed as `pending`. */
export async function previewClosure(
  ctx: ClubContext,
  request: ClosureRequest,
): Promise<{ bookings: Booking[]; sessions: SessionInTheWay[] }> {
  const time = timeToClose(ctx, request);
  const { bookingIds, sessions } = await findInTheWay(ctx, time);
  const bookings = await selectBookings(ctx)
    .where(isAnyOf('id', bookingIds))
    .orderBy('startsAt')
    .orderBy('courtName')
    .execute();
  return { bookings: bookings.filter((booking) => liesIn(ctx, booking, time)), sessions };
}

async function clearBookings(tx: Tx<ClubContext>, time: ResourceTime) {
  const { bookingIds, sessions } = await findInTheWay(tx, time);
  const bookings: Booking[] = [];
  for (const id of bookingIds) bookings.push(await lockBooking(tx, id));

  const cancelled: Cancellation[] = [];
  for (const booking of bookings) {
    if (liesIn(tx, booking, time)) {
      const cancellation = await callOffBooking(tx, booking.id, 'club');
      if (cancellation) cancelled.push(cancellation);
    } else {
      await dropPendingMove(tx, booking);
    }
  }
  return { cancelled, sessions };
}

/** Cancels the bookings in the way, refunds and tells everyone on them, and takes the time. */
export function closeCourts(
  ctx: ClubContext,
  request: ClosureRequest,
): Promise<{ closure: Closure; cancelled: Cancellation[]; sessions: SessionInTheWay[] }> {
  return transact(ctx, async (tx) => {
    const time = timeToClose(tx, request);
    // Bookings are locked before courts, so a second pass clears any that were made meanwhile.
    const first = await clearBookings(tx, time);
    await lockResources(tx, time.resourceIds);
    const second = await clearBookings(tx, time);

    const closure = await tx.db
      .insertInto('closures')
      .values({
        clubId: tx.club.id,
        courtIds: [...new Set(request.courtIds)],
        startsAt: time.start,
        endsAt: time.end,
        reason: request.reason ?? '',
      })
      .returning(closureFields)
      .executeTakeFirstOrThrow();
    await sealClosures(tx);
    const cancelled = [...first.cancelled, ...second.cancelled].sort((a, b) =>
      a.booking.start.localeCompare(b.booking.start),
    );
    return { closure, cancelled, sessions: second.sessions };
  });
}
