import type { Club, Request } from '@splitstep/shared/api/types';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { api } from '../api/client';
import { myKey, queryClient, refetch } from '../api/queryClient';
import { useSession } from '../stores/session';
import { useLastKnown } from './lastKnown';
import { useWrite } from './write';

export const myClubsQuery = queryOptions({
  queryKey: myKey('clubs'),
  queryFn: async () => (await api('listMyClubs', {})).items,
});

export function useMyClubs() {
  const enabled = useSession(({ user }) => user !== null && !user.deletionRequestedAt);
  return useQuery({ ...myClubsQuery, enabled });
}

/** A context, so that the hundreds of cells and rows that ask do not each observe a query. */
export const ActiveClubContext = createContext<Club | undefined>(undefined);

/** Undefined before sign-in and for a player with no club. `switchClub` changes it. */
export const useActiveClub = () => use(ActiveClubContext);

/** The active club, on a screen that is only reached with one. */
export const useClub = (): Club => useLastKnown(useActiveClub(), 'an active club');

/** By name or join code. */
export const useClubSearch = (q: string) =>
  useQuery({
    queryKey: ['clubSearch', q],
    queryFn: async () => (await api('searchClubs', { q })).items,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

function changeMyClubs(change: (clubs: Club[]) => Club[]) {
  queryClient.setQueryData(myClubsQuery.queryKey, (clubs = []) => change(clubs));
  void refetch(myClubsQuery.queryKey);
}

export const useJoinClub = () =>
  useWrite((request: Request<'joinClub'>) => api('joinClub', request), {
    onSuccess: ({ club }) =>
      changeMyClubs((clubs) => [...clubs.filter(({ id }) => id !== club.id), club]),
  });

export const useLeaveClub = () =>
  useWrite((request: Request<'leaveClub'>) => api('leaveClub', request), {
    handles: ['still_upcoming'],
    onSuccess: (_, { clubId }) => changeMyClubs((clubs) => clubs.filter(({ id }) => id !== clubId)),
  });
