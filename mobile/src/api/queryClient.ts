import type { Topic } from '@splitstep/shared/api/types';
import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { isOutage, isRefusal } from './failure';
import { showFailure } from './failureMessage';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The live channel says when to refetch; this is only the net beneath it.
      staleTime: 60_000,
      // Kept for reading offline. A query that sets its own `gcTime` is not stored.
      gcTime: Infinity,
      // An unreachable server takes the app offline, so that retry waits for its return.
      retry: (failures, error) => isOutage(error) && failures < (error.kind === 'server' ? 1 : 3),
    },
    // A write fails at once, and is never queued to surprise the player later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  queryCache: new QueryCache({
    onError(error, query) {
      if (isRefusal(error, 'not_a_member')) void refetch(myKey('clubs'));
      // With nothing to show, the screen offers its own Retry.
      if (isOutage(error, 'server') && query.state.data !== undefined && query.isActive()) {
        showFailure(error, retryFailedReads);
      }
    },
  }),
});

function retryFailedReads() {
  void queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => query.state.status === 'error',
  });
}

/** The start of a key for what belongs to the player across clubs. */
export const myKey = (
  subject: 'profile' | 'clubs' | 'notifications' | 'settings' | 'checkoutRecovery',
) => ['me', subject] as const;

/** Refetches what is on screen under `queryKey`, and the rest when it is next shown. */
export async function refetch(queryKey: QueryKey) {
  // Invalidating alone would settle for a first load in flight, which may predate the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function keysOf(clubId: string, topic: Topic): QueryKey[] {
  if (topic === 'club') return [[clubId], myKey('clubs')];
  return [topic === 'notifications' ? myKey(topic) : [clubId, topic]];
}

export function refetchTopics(clubId: string, topics: readonly Topic[]) {
  for (const key of topics.flatMap((topic) => keysOf(clubId, topic))) void refetch(key);
}

/**
 * Refetches after a refusal too, which often means that the screen was out of date. After an outage
 * the reads would fail as well, and their toast would replace the write's Retry.
 */
export function refetchAfter<T>(write: Promise<T>, clubId: string, topics: readonly Topic[]) {
  write.then(
    () => refetchTopics(clubId, topics),
    (error) => isRefusal(error) && refetchTopics(clubId, topics),
  );
  return write;
}
