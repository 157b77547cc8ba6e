import { useEffect } from 'react';
import { useNow } from './now';
import { itemsOf, useClubQuery } from './reads';

/** Refetches when a suggested start time has passed. */
export function useSuggestions() {
  const now = useNow();
  const query = useClubQuery('bookings', 'listSuggestions', {}, { select: itemsOf });
  const { refetch } = query;
  const hasExpired = query.data?.some(({ start }) => start < now) ?? false;

  useEffect(() => {
    if (hasExpired) void refetch();
  }, [hasExpired, refetch]);

  return { data: query.data?.filter(({ start }) => start >= now), refetch };
}
