import { useClub } from './clubs';
import { useClubWrite } from './clubWrite';
import { PLAYER_TOPICS } from './guests';
import { useNow } from './now';
import { callClub, useClubQuery } from './reads';

export function useOpenGames() {
  const now = useNow();
  return useClubQuery(
    'openGames',
    'listOpenGames',
    {},
    { select: ({ items }) => items.filter(({ start }) => start >= now) },
  );
}

export const usePublishGame = () => useClubWrite('openGame', PLAYER_TOPICS);

export const useCloseGame = () => useClubWrite('closeGame', PLAYER_TOPICS);

/** The returned function resolves to the share's checkout, or undefined if joining is free. */
export function useJoinGame(id: string) {
  const clubId = useClub().id;
  return async () => (await callClub(clubId, 'joinOpenGame', { id })).checkout;
}
