import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { api } from '../api/client';
import { myKey, queryClient, refetch } from '../api/queryClient';
import { itemsOf } from './reads';
import { useWrite } from './write';

export type NotificationToggle = 'reminders' | 'waitlist' | 'offers';

const inboxQuery = infiniteQueryOptions({
  queryKey: myKey('notifications'),
  queryFn: ({ pageParam }) => api('listNotifications', { cursor: pageParam || undefined }),
  initialPageParam: '',
  getNextPageParam: (page) => page.nextCursor,
});

export const refetchInbox = () => refetch(inboxQuery.queryKey);

/** The notifications of all the player's clubs, newest first. */
export const useInbox = () =>
  useInfiniteQuery({ ...inboxQuery, select: ({ pages }) => pages.flatMap(itemsOf) });

export function useUnreadCount(): number {
  const { data } = useInfiniteQuery(inboxQuery);
  return data?.pages[0]?.unread ?? 0;
}

/** Not a `useWrite`: the player does not start this write, so its failure shows no toast. */
export const useMarkNotificationsRead = () =>
  useMutation({
    mutationFn: (upTo: string) => api('markNotificationsRead', { upTo }),
    onSuccess: refetchInbox,
  });

const preferencesQuery = queryOptions({
  queryKey: [...myKey('settings'), 'notifications'],
  queryFn: () => api('getNotificationPref', {}),
});

export const useNotificationPreferences = () => useQuery(preferencesQuery);

export const useSetNotificationToggle = (toggle: NotificationToggle) =>
  useWrite((isEnabled: boolean) => api('updateNotificationPref', { [toggle]: isEnabled }), {
    // Only `toggle` is copied, because replies for different toggles can arrive out of order.
    onSuccess: (saved) =>
      queryClient.setQueryData(
        preferencesQuery.queryKey,
        (cached) => cached && { ...cached, [toggle]: saved[toggle] },
      ),
  });
