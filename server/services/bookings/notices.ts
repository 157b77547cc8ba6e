import type { Booking, Notice } from '@splitstep/shared/api/types';
import { nextShare, owesShare } from '@splitstep/shared/rules/shares';
import type { ClubContext } from '../core/context';
import type { Tx } from '../core/transaction';
import { notify } from '../notifications/notify';

export const noticeOf = (kind: Notice['kind'], booking: Booking, amount?: number): Notice => ({
  kind,
  subjectId: booking.id,
  title: booking.courtName,
  at: booking.start,
  sport: booking.sport,
  amount,
});

/** Asks those of the friends who owe a share to pay it. */
export function requestShares(tx: Tx<ClubContext>, booking: Booking, friends: string[]) {
  const debtors = friends.filter((userId) => owesShare(booking, userId));
  const notice = noticeOf('shareRequested', booking, nextShare(booking));
  return notify(tx, debtors, notice, booking.ownerId);
}

export async function sendInvites(tx: Tx<ClubContext>, booking: Booking, friends: string[]) {
  await notify(tx, friends, noticeOf('invited', booking), booking.ownerId);
  await requestShares(tx, booking, friends);
}
