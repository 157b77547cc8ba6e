import { refuse } from '@splitstep/shared/api/errors';
import type { Reply } from '@splitstep/shared/api/types';
import { hasUpcomingBookings } from '../bookings/upcoming';
import type { PlayerContext } from '../core/context';
import { revokeSockets, tellPlayers } from '../core/signals';
import { transact, type Tx } from '../core/transaction';
import { listEnrollments } from '../programs/withdraw';
import { cancelCommitments, releaseOpenCheckouts } from './commitments';

async function updateMembership(
  { db, club, userId }: PlayerContext,
  changes: { status?: 'left'; barred?: boolean },
): Promise<void> {
  const membership = await db
    .updateTable('clubMemberships')
    .set(changes)
    .where('clubId', '=', club.id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirst();
  if (!membership) refuse('not_a_member');
}

function disconnectFromClub(tx: Tx<PlayerContext>): void {
  tellPlayers(tx, tx.club.id, [tx.userId], 'club');
  revokeSockets(tx, { userId: tx.userId, clubId: tx.club.id });
}

async function hasUpcomingPlay(ctx: PlayerContext): Promise<boolean> {
  if (await hasUpcomingBookings(ctx)) return true;
  const enrollments = await listEnrollments(ctx);
  return enrollments.some(({ status }) => status === 'enrolled');
}

/** Releases unpaid holds, offers and waitlist entries. Credit and packs are kept. */
export function leaveClub(ctx: PlayerContext): Promise<Reply<'leaveClub'>> {
  return transact(ctx, async (tx) => {
    await updateMembership(tx, { status: 'left' });
    // Precedes the check, so that a hold that is being paid concurrently counts as upcoming.
    await releaseOpenCheckouts(tx);
    if (await hasUpcomingPlay(tx)) refuse('still_upcoming');
    await cancelCommitments(tx, 'player');
    disconnectFromClub(tx);
    return {};
  });
}

/** Removes the member, refunds their upcoming play in full and prevents them from rejoining. */
export function barMember(ctx: PlayerContext): Promise<void> {
  return transact(ctx, async (tx) => {
    await updateMembership(tx, { status: 'left', barred: true });
    await cancelCommitments(tx, 'club');
    disconnectFromClub(tx);
  });
}

/** Allows the player to join the club again. It does not rejoin them. */
export const unbarMember = (ctx: PlayerContext): Promise<void> =>
  updateMembership(ctx, { barred: false });
