import { clubPages, useClubPages } from './reads';

export const upcomingBookingsQuery = (clubId: string) =>
  clubPages(clubId, 'bookings', 'listBookings', { when: 'upcoming' });

export const useBookings = (when: 'upcoming' | 'past') =>
  useClubPages('bookings', 'listBookings', { when });
