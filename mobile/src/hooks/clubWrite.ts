import type { Reply, Topic } from '@splitstep/shared/api/types';
import { refetchTopics } from '../api/queryClient';
import { useClub } from './clubs';
import { callClub, type ClubInput, type ClubRoute } from './reads';
import { useWrite, type WriteOptions } from './write';

/**
 * A write to the active club: `useClubWrite('cancelBooking', ['bookings', 'wallet'])`. The topics
 * are refetched after a failure too, since a refusal often means that the screen was out of date.
 */
export function useClubWrite<N extends ClubRoute>(
  name: N,
  changes: readonly Topic[],
  options?: WriteOptions<ClubInput<N>, Reply<N>>,
) {
  const clubId = useClub().id;
  return useWrite<ClubInput<N>, Reply<N>>(
    (input) => callClub(clubId, name, input).finally(() => refetchTopics(clubId, changes)),
    options,
  );
}
