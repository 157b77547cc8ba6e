import type { Booking } from '@splitstep/shared/api/types';
import { changeRefusal } from '@splitstep/shared/rules/move';
import { owesShare } from '@splitstep/shared/rules/shares';
import { useMe } from '../../hooks/account';
import { useNow } from '../../hooks/now';

/** The signed-in player's role in `booking` and the actions that are currently permitted. */
export function useParticipation(booking: Booking) {
  const currentUserId = useMe().id;
  const now = useNow();
  const isOwner = booking.ownerId === currentUserId;
  const isChangeable = !changeRefusal(booking, now);
  const guest = booking.guests.find(({ userId }) => userId === currentUserId);
  return {
    currentUserId,
    now,
    isOwner,
    isChangeable,
    guest,
    canManage: isOwner && isChangeable,
    isInvited: isChangeable && guest?.status === 'invited',
    /** A share stays payable after play has started. */
    isShareDue: booking.status !== 'cancelled' && owesShare(booking, currentUserId),
  };
}
