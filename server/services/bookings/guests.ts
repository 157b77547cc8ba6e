import { sql } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import type { Booking, BookingGuest } from '@splitstep/shared/api/types';
import { activeGuests, placesLeft } from '@splitstep/shared/rules/friends';
import type { ClubScope } from '../../database/compileQuery';
import { isAnyOf } from '../../database/expressions';
import type { ClubContext, Context, PlayerContext } from '../core/context';
import type { Tx } from '../core/transaction';
import { notify } from '../notifications/notify';
import { listOpenCheckouts, voidCheckouts, type StoredCheckout } from '../payments/checkouts';
import { friendsOn, isOn, lockBooking, showChange } from './access';
import { noticeOf, sendInvites } from './notices';
import { readBooking } from './select';

/** The members who can be put on a booking. */
export const selectInvitable = ({ db, club }: ClubScope) =>
  db
    .selectFrom('clubMemberships')
    .innerJoin('users', 'users.id', 'clubMemberships.userId')
    .select('users.id')
    .where('clubMemberships.clubId', '=', club.id)
    .where('clubMemberships.status', '=', sql.lit('active'))
    .where('deletionRequestedAt', 'is', null);

export async function listShareHolds(ctx: Context, bookingId: string): Promise<StoredCheckout[]> {
  return (await listOpenCheckouts(ctx, bookingId)).filter(({ kind }) => kind === 'share');
}

/** A member who is paying to join an open game holds a place meanwhile. */
export const unheldPlaces = (booking: Booking, shareHolds: { userId: string }[]): number =>
  placesLeft(booking) - shareHolds.filter(({ userId }) => !isOn(booking, userId)).length;

/** Records that they came or left. One who paid a share keeps it. */
export async function placeGuests(
  tx: Tx,
  { id, clubId, end }: Booking,
  userIds: string[],
  status: BookingGuest['status'],
): Promise<void> {
  await sql`
    insert into booking_guests (club_id, booking_id, ends_at, user_id, status)
    select ${clubId}, ${id}, ${end}, unnest(${userIds}::uuid[]), ${status}
    on conflict (booking_id, user_id) do update set status = excluded.status, seq = default
  `.execute(tx.db);
}

/** Gives a place to those who have none, and returns them. It tells nobody. */
export async function seatFriends(
  tx: Tx<ClubContext>,
  booking: Booking,
  userIds: string[],
): Promise<string[]> {
  if (userIds.includes(booking.ownerId)) {
    refuse('invalid_input', { field: 'guestIds', problem: 'The owner already has a place' });
  }
  const seated = activeGuests(booking).map((guest) => guest.userId);
  const friends = [...new Set(userIds)].filter((userId) => !seated.includes(userId));
  if (friends.length === 0) return [];

  const holds = booking.openGame ? await listShareHolds(tx, booking.id) : [];
  const otherHolds = holds.filter(({ userId }) => !friends.includes(userId));
  if (friends.length > unheldPlaces(booking, otherHolds)) refuse('booking_full');
  // The row locks keep a guest from leaving the club before the invite commits. A hold skips
  // them: it has locked its owner, so players who invite each other would deadlock.
  const members = await selectInvitable(tx)
    .where(isAnyOf('users.id', friends))
    .$if(booking.status === 'confirmed', (query) => query.forShare())
    .execute();
  if (members.length < friends.length) refuse('guest_not_a_member');
  await placeGuests(tx, booking, friends, 'invited');
  return friends;
}

/** Invites the friends chosen with the hold, less any who have left the club since. */
export async function inviteOncePaid(tx: Tx<ClubContext>, bookingId: string): Promise<void> {
  const stillMember = selectInvitable(tx).where(
    'users.id',
    '=',
    sql<string>`booking_guests.user_id`,
  );
  await tx.db
    .deleteFrom('bookingGuests')
    .where('bookingId', '=', bookingId)
    .where((eb) => eb.not(eb.exists(stillMember)))
    .execute();
  const booking = await readBooking(tx, bookingId);
  await sendInvites(tx, booking, friendsOn(booking));
  showChange(tx, booking);
}

/** Frees the player's place on a booking that the caller has locked. */
export async function declinePlace(tx: Tx<PlayerContext>, booking: Booking): Promise<void> {
  const { userId } = tx;
  await voidCheckouts(tx, { subjectId: booking.id, userId });
  await placeGuests(tx, booking, [userId], 'declined');
  if (booking.status === 'confirmed') {
    await notify(tx, [booking.ownerId], noticeOf('guestDeclined', booking), userId);
  }
  showChange(tx, booking);
}

/** Takes the player off every booking of others at the club that has not ended. */
export async function leaveOthersBookings(tx: Tx<PlayerContext>): Promise<void> {
  const places = await tx.db
    .selectFrom('bookingGuests')
    .select('bookingId')
    .where('userId', '=', tx.userId)
    .where('clubId', '=', tx.club.id)
    .where('endsAt', '>', tx.now)
    .orderBy('bookingId')
    .execute();
  for (const { bookingId } of places) {
    const booking = await lockBooking(tx, bookingId);
    const hasPlace = activeGuests(booking).some(({ userId }) => userId === tx.userId);
    if (hasPlace && booking.status !== 'cancelled') await declinePlace(tx, booking);
  }
}
