import type { Reply, Topic } from '@splitstep/shared/api/types';
import { refetchAfter } from '../api/queryClient';
import { useClub } from './clubs';
import { callClub, type ClubInput, type ClubRoute } from './reads';
import { useWrite, type WriteOptions } from './write';

/**
 * A write to the active club, with the topics that it changes:
 * `useClubWrite('cancelBooking', ['bookings', 'wallet'])`.
 */
export function useClubWrite<N extends ClubRoute>(
  name: N,
  changes: readonly Topic[],
  options?: WriteOptions<ClubInput<N>, Reply<N>>,
) {
  const clubId = useClub().id;
  return useWrite<ClubInput<N>, Reply<N>>(
    (input) => refetchAfter(callClub(clubId, name, input), clubId, changes),
    options,
  );
}
