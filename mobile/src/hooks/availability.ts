import type { Availability, SlotChange } from '@splitstep/shared/api/types';
import { applySlotChanges } from '@splitstep/shared/rules/grid';
import { bookingWindow, type BookingWindow } from '@splitstep/shared/rules/slots';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryClient } from '../api/queryClient';
import { useClub } from './clubs';
import { useNow } from './now';
import { callClub, clubQuery, type ClubInput } from './reads';

type GridRequest = ClubInput<'getAvailability'>;

/** One buffer per in-flight request, holding the slot changes received since it was sent. */
const inFlightBuffers = new Set<SlotChange[]>();

/** The response may predate a slot event that arrives first, so buffered changes are replayed. */
async function fetchGrid(clubId: string, request: GridRequest): Promise<Availability> {
  const buffer: SlotChange[] = [];
  inFlightBuffers.add(buffer);
  try {
    return applySlotChanges(await callClub(clubId, 'getAvailability', request), buffer);
  } finally {
    inFlightBuffers.delete(buffer);
  }
}

export function useAvailability(request: GridRequest) {
  const clubId = useClub().id;
  return useQuery({
    queryKey: clubQuery(clubId, 'availability', 'getAvailability', request).queryKey,
    queryFn: () => fetchGrid(clubId, request),
  });
}

/** Applies `changes` to every cached and in-flight grid of the club, without a request. */
export function patchCachedGrids(clubId: string, changes: SlotChange[]) {
  for (const buffer of inFlightBuffers) buffer.push(...changes);

  const filters = { queryKey: [clubId, 'availability', 'getAvailability'] };
  for (const [queryKey, grid] of queryClient.getQueriesData<Availability>(filters)) {
    const patchedGrid = grid && applySlotChanges(grid, changes);
    if (patchedGrid === grid) continue;
    // `setQueryData` clears `isInvalidated`; an `updatedAt` of 0 keeps such a query stale.
    const state = queryClient.getQueryState(queryKey);
    const updatedAt = state?.isInvalidated ? 0 : state?.dataUpdatedAt;
    queryClient.setQueryData(queryKey, patchedGrid, { updatedAt });
  }
}

/** The range of bookable start times. `earliest` is the server time, updated every minute. */
export function useBookingWindow(): BookingWindow {
  const club = useClub();
  const now = useNow();
  return useMemo(() => bookingWindow(club, now), [club, now]);
}
