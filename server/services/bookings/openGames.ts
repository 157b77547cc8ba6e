import { sql, type SqlBool } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import type { Booking, GameInvitation, Input, OpenGame, Reply } from '@splitstep/shared/api/types';
import { PAGE_SIZE } from '@splitstep/shared/api/values';
import { placesLeft, playerCount } from '@splitstep/shared/rules/friends';
import { changeRefusal } from '@splitstep/shared/rules/move';
import { nextShare } from '@splitstep/shared/rules/shares';
import { compileQuery, type PlayerScope } from '../../database/compileQuery';
import type { MemberContext, PlayerContext } from '../core/context';
import { transactOnce } from '../core/idempotency';
import { transact, type Tx } from '../core/transaction';
import { voidCheckouts } from '../payments/checkouts';
import { isOn, lockBooking, lockOwnBooking, showChange } from './access';
import { listShareHolds, unheldPlaces } from './guests';
import { selectBookings } from './select';
import { addJoiningPlayer, reserveShare } from './shares';

async function saveInvitation(
  tx: Tx,
  bookingId: string,
  invitation: GameInvitation | null,
): Promise<void> {
  await tx.db
    .updateTable('bookings')
    .set({ gameLevel: invitation?.level ?? null, gameNote: invitation?.note ?? null })
    .where('id', '=', bookingId)
    .execute();
}

/** Opens the booking's spare places to the club, or updates an open game's `level` and `note`. */
export function openGame(
  ctx: PlayerContext,
  { id, level, note }: Input<'openGame'>,
): Promise<Booking> {
  return transact(ctx, async (tx) => {
    const current = await lockOwnBooking(tx, id);
    const refusal = changeRefusal(current, tx.now);
    if (refusal) throw refusal;
    if (current.type !== 'court') {
      refuse('invalid_input', { field: 'id', problem: 'Only a court booking can be an open game' });
    }
    if (!current.openGame && placesLeft(current) === 0) refuse('booking_full');

    const updated = { ...current, openGame: { level, note } };
    await saveInvitation(tx, id, updated.openGame);
    showChange(tx, updated);
    return updated;
  });
}

/** Players who have joined stay. The checkouts of those still paying to join are voided. */
export function closeGame(ctx: PlayerContext, { id }: Input<'closeGame'>): Promise<Booking> {
  return transact(ctx, async (tx) => {
    const booking = await lockOwnBooking(tx, id);
    for (const { userId } of await listShareHolds(tx, id)) {
      if (!isOn(booking, userId)) await voidCheckouts(tx, { subjectId: id, userId });
    }
    await saveInvitation(tx, id, null);
    showChange(tx, booking);
    return { ...booking, openGame: null };
  });
}

/** A player who paid, declined and has not been refunded rejoins without paying again. */
function getJoinPrice(booking: Booking, userId: string): number {
  const hasPaid = booking.guests.some((guest) => guest.userId === userId && guest.sharePaid);
  return hasPaid ? 0 : nextShare(booking);
}

function describeOpenGame(
  booking: Booking & { openGame: GameInvitation },
  userId: string,
): OpenGame {
  const { id, ownerName, sport, courtName, start, end, capacity, terms } = booking;
  return {
    id,
    ownerName,
    sport,
    courtName,
    start,
    end,
    capacity,
    terms,
    ...booking.openGame,
    players: playerCount(booking),
    share: getJoinPrice(booking, userId),
  };
}

const queryOpenGames = compileQuery((scope: PlayerScope) => {
  const { club, userId, now } = scope;
  const guestIds = sql`array(
    select user_id from booking_guests where booking_id = bookings.id and status <> 'declined')`;
  return selectBookings(scope)
    .where('clubId', '=', club.id)
    .where('gameLevel', 'is not', null)
    .where('startsAt', '>=', now)
    .where('ownerId', '<>', userId)
    .where(sql<SqlBool>`${userId} <> all(${guestIds})`)
    .where(sql<SqlBool>`1 + cardinality(${guestIds}) < capacity`)
    .orderBy('startsAt')
    .orderBy('id')
    .limit(sql.lit(PAGE_SIZE))
    .$narrowType<{ openGame: GameInvitation }>();
});

/** The soonest games that the player can join: not started, not full, and not their own. */
export async function listOpenGames(ctx: PlayerContext): Promise<Reply<'listOpenGames'>> {
  const bookings = await queryOpenGames(ctx);
  return { items: bookings.map((booking) => describeOpenGame(booking, ctx.userId)) };
}

/** With a share to pay, the returned checkout holds a place and paying it joins the game. */
export function joinOpenGame(
  ctx: MemberContext,
  { id }: Input<'joinOpenGame'>,
): Promise<Reply<'joinOpenGame'>> {
  return transactOnce(ctx, async (tx) => {
    const booking = await lockBooking(tx, id);
    if (!booking.openGame) refuse('not_found');
    if (isOn(booking, tx.userId)) return {};
    const refusal = changeRefusal(booking, tx.now);
    if (refusal) throw refusal;
    const otherHolds = (await listShareHolds(tx, id)).filter(({ userId }) => userId !== tx.userId);
    if (unheldPlaces(booking, otherHolds) <= 0) refuse('booking_full');

    if (getJoinPrice(booking, tx.userId) > 0) {
      const checkout = await reserveShare(tx, booking);
      if (checkout) return { checkout };
    }
    showChange(tx, await addJoiningPlayer(tx, booking));
    return {};
  });
}
