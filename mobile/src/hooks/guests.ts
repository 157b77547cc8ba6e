import type { Topic } from '@splitstep/shared/api/types';
import { useClub } from './clubs';
import { useClubWrite } from './clubWrite';
import { callClub } from './reads';

/** The topics that a change to guests or shares invalidates. */
export const PLAYER_TOPICS: readonly Topic[] = ['bookings', 'openGames'];

export const useAddGuests = () => useClubWrite('addGuests', PLAYER_TOPICS);

export const useRemoveGuest = () => useClubWrite('removeGuest', PLAYER_TOPICS);

export const useReplyToInvite = () => useClubWrite('replyToInvite', PLAYER_TOPICS);

export const useSplitCost = () => useClubWrite('splitCost', PLAYER_TOPICS);

export function useHoldShare(id: string) {
  const clubId = useClub().id;
  return async () => (await callClub(clubId, 'takeShare', { id })).checkout;
}
