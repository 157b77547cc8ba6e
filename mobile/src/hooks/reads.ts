import type { RouteName, Routes } from '@splitstep/shared/api/routes';
import type { Reply, Request, Topic } from '@splitstep/shared/api/types';
import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { api } from '../api/client';
import { useClub } from './clubs';

export type ClubRoute = {
  [N in RouteName]: Routes[N]['access'] extends 'member' ? N : never;
}[RouteName];
type PagedRoute = { [N in ClubRoute]: 'cursor' extends keyof Request<N> ? N : never }[ClubRoute];

/** A request without the club, which the hook supplies. */
export type ClubInput<N extends ClubRoute> = Omit<Request<N>, 'clubId'>;

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}
type ItemOf<N extends PagedRoute> = Reply<N> extends Page<infer Item> ? Item : never;

// No `placeholderData`: the previous key's data may be another club's.
type ReadOptions<Data, Selected> = Pick<
  UseQueryOptions<Data, Error, Selected>,
  'enabled' | 'select' | 'staleTime' | 'gcTime' | 'refetchInterval'
>;

export const callClub = <N extends ClubRoute>(clubId: string, name: N, input: ClubInput<N>) =>
  api(name, { ...input, clubId } as unknown as Request<N>);

/** A `select` for a list that comes in one reply. */
export const itemsOf = <Item>(list: Page<Item>) => list.items;

/** Options for a search or a quote: asked afresh each time, and never stored. */
export const uncached = { staleTime: 0, gcTime: 0 };

/** Keys are `[clubId, topic, route, input]`, which is all that live events need to know. */
export function clubQuery<N extends ClubRoute>(
  clubId: string,
  topic: Topic,
  name: N,
  input: ClubInput<N>,
) {
  const queryKey: QueryKey = [clubId, topic, name, input];
  return queryOptions<Reply<N>>({ queryKey, queryFn: () => callClub(clubId, name, input) });
}

/** A read from the active club: `useClubQuery('bookings', 'getBooking', { id })`. */
export function useClubQuery<N extends ClubRoute, Selected = Reply<N>>(
  topic: Topic,
  name: N,
  input: ClubInput<N>,
  options?: ReadOptions<Reply<N>, Selected>,
) {
  const { queryKey, queryFn } = clubQuery(useClub().id, topic, name, input);
  return useQuery<Reply<N>, Error, Selected>({ queryKey, queryFn, ...options });
}

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>) => pages.flatMap(itemsOf);

export const clubPages = <N extends PagedRoute>(
  clubId: string,
  topic: Topic,
  name: N,
  input: ClubInput<N>,
) =>
  infiniteQueryOptions({
    queryKey: [clubId, topic, name, input, 'pages'],
    queryFn: ({ pageParam }) =>
      callClub(clubId, name, { ...input, cursor: pageParam || undefined }) as Promise<
        Page<ItemOf<N>>
      >,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<ItemOf<N>>,
  });

/** A paged list from the active club. `data` is every item so far. */
export function useClubPages<N extends PagedRoute>(topic: Topic, name: N, input: ClubInput<N>) {
  return useInfiniteQuery(clubPages(useClub().id, topic, name, input));
}
