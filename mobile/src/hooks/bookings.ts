import type { Booking, BookingDetail, Topic } from '@splitstep/shared/api/types';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { isRefusal } from '../api/failure';
import { useClub } from './clubs';
import { useClubWrite } from './clubWrite';
import { useNow } from './now';
import {
  callClub,
  clubPages,
  itemsOf,
  uncached,
  useClubPages,
  useClubQuery,
  type ClubInput,
} from './reads';

/** `payments` and `checkout` are undefined until `getBooking` has loaded. */
export type CachedBooking = Booking & Partial<BookingDetail>;

/** The topics that claiming or releasing a slot invalidates. */
export const SLOT_TOPICS: readonly Topic[] = ['bookings', 'availability'];

export const upcomingBookingsQuery = (clubId: string) =>
  clubPages(clubId, 'bookings', 'listBookings', { when: 'upcoming' });

export const usePastBookings = () => useClubPages('bookings', 'listBookings', { when: 'past' });

/** Filters by the current time, because the offline cache may hold bookings that have ended. */
export function useUpcomingBookings() {
  const now = useNow();
  // Not a copy of the result, which would subscribe every caller to all of its fields.
  const select = useCallback(
    ({ pages }: InfiniteData<{ items: Booking[] }>) =>
      pages.flatMap(itemsOf).filter(({ end }) => end > now),
    [now],
  );
  return useInfiniteQuery({ ...upcomingBookingsQuery(useClub().id), select });
}

/** Merges in the cached upcoming list, so that a booking renders immediately and offline. */
export function useBooking(id: string) {
  const detail = useClubQuery('bookings', 'getBooking', { id });
  const list = useUpcomingBookings();
  const listedBooking = list.data?.find((booking) => booking.id === id);
  const isListNewer = list.dataUpdatedAt > detail.dataUpdatedAt;
  const mergedBooking = useMemo<CachedBooking | undefined>(
    () => (listedBooking && isListNewer ? { ...detail.data, ...listedBooking } : detail.data),
    [detail.data, listedBooking, isListNewer],
  );
  return { ...detail, data: isRefusal(detail.error, 'not_found') ? undefined : mergedBooking };
}

/** `reserve` callbacks for `usePay`. */
export function useSlotHolds() {
  const clubId = useClub().id;
  return {
    holdSlot: async (request: ClubInput<'createBooking'>) =>
      (await callClub(clubId, 'createBooking', request)).checkout,
    holdMove: async (request: ClubInput<'rescheduleBooking'>) =>
      (await callClub(clubId, 'rescheduleBooking', request)).checkout,
  };
}

export const useCancelPreview = (id: string) =>
  useClubQuery('bookings', 'previewCancel', { id }, uncached);

export const useCancelBooking = () =>
  useClubWrite('cancelBooking', [...SLOT_TOPICS, 'wallet'], { handles: ['refund_changed'] });
