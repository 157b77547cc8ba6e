import type { Booking, BookingGuest, BookingType } from '../api/types';

/** How many can play, the owner included. A ball machine is solo. */
export const capacityOf = (type: BookingType, court: { capacity: number }): number =>
  type === 'ballMachine' ? 1 : court.capacity;

/** Those who hold a place: declining frees it. */
export const activeGuests = ({ guests }: Pick<Booking, 'guests'>): BookingGuest[] =>
  guests.filter(({ status }) => status !== 'declined');

export const playerCount = (booking: Pick<Booking, 'guests'>): number =>
  1 + activeGuests(booking).length;

export const placesLeft = (booking: Pick<Booking, 'capacity' | 'guests'>): number =>
  Math.max(0, booking.capacity - playerCount(booking));
