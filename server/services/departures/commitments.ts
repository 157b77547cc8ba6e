import { cancelUpcomingBookings } from '../bookings/upcoming';
import type { PlayerContext } from '../core/context';
import { lockSubject, type Tx } from '../core/transaction';
import { selectCheckouts } from '../payments/checkouts';
import { stopRenewals } from '../plans/autoRenew';
import { listEnrollments, withdrawEnrollment } from '../programs/withdraw';
import { releaseIfOpen } from '../settlement/release';
import { findOwnCheckout } from '../settlement/withCheckout';

export async function releaseOpenCheckouts(tx: Tx<PlayerContext>): Promise<void> {
  const checkouts = await selectCheckouts(tx)
    .where('userId', '=', tx.userId)
    .where('clubId', '=', tx.club.id)
    .where('status', '=', 'open')
    .orderBy('subjectId')
    .execute();
  for (const { id, subjectId } of checkouts) {
    await lockSubject(tx, subjectId);
    await releaseIfOpen(tx, await findOwnCheckout(tx, id));
  }
}

/**
 * Cancels the player's holds, bookings, invitations, enrollments, renewals and slot alerts at one
 * club. Refunds follow the policy if `initiator` is `player`, and are in full if it is `club`. The
 * caller must first make `lockMember` reject this player, so that no checkout opens concurrently.
 */
export async function cancelCommitments(
  tx: Tx<PlayerContext>,
  initiator: 'player' | 'club',
): Promise<void> {
  // Runs first: it waits for payments in progress, so the queries below see what those bought.
  await releaseOpenCheckouts(tx);
  await cancelUpcomingBookings(tx, initiator === 'club' ? 'club' : 'owner');
  for (const enrollment of await listEnrollments(tx)) {
    await withdrawEnrollment(tx, enrollment.id, initiator);
  }
  await stopRenewals(tx);
  await tx.db
    .deleteFrom('slotAlerts')
    .where('userId', '=', tx.userId)
    .where('clubId', '=', tx.club.id)
    .execute();
}
