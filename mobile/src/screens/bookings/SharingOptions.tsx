import type { Booking } from '@splitstep/shared/api/types';
import { placesLeft } from '@splitstep/shared/rules/friends';
import { maxSplitWays } from '@splitstep/shared/rules/shares';
import { ListCard } from '../../components/ListCard';
import { useParticipation } from '../../features/booking/useParticipation';
import { OpenGameRow } from './OpenGameRow';
import { MIN_SPLIT_WAYS, SplitCostRow } from './SplitCostRow';

export function SharingOptions({ booking }: { booking: Booking }) {
  const { now, isChangeable } = useParticipation(booking);
  const isActive = booking.status === 'confirmed' && now < booking.end;
  const canSplit = isActive && maxSplitWays(booking) >= MIN_SPLIT_WAYS;
  const canPublish =
    isChangeable && booking.type === 'court' && (placesLeft(booking) > 0 || !!booking.openGame);
  if (!canSplit && !canPublish) return null;
  return (
    <ListCard>
      {canSplit && <SplitCostRow booking={booking} />}
      {canPublish && <OpenGameRow booking={booking} />}
    </ListCard>
  );
}
