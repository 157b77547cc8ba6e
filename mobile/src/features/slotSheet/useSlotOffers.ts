import { Refusal } from '@splitstep/shared/api/errors';
import type { Availability, Booking, BookingType, Sport } from '@splitstep/shared/api/types';
import { DURATIONS } from '@splitstep/shared/api/values';
import {
  offerOnAnyCourt,
  offersAt,
  withoutBooking,
  type Offer,
} from '@splitstep/shared/rules/grid';
import { isIncluded } from '@splitstep/shared/rules/inclusion';
import type { BookingWindow } from '@splitstep/shared/rules/slots';
import { dateAt } from '@splitstep/shared/utils/clubTime';
import { addMinutes, minutesBetween, type Instant } from '@splitstep/shared/utils/instant';
import { useState } from 'react';
import { useAvailability, useBookingWindow } from '../../hooks/availability';
import { useClub } from '../../hooks/clubs';
import { useWallet } from '../../hooks/wallet';

export interface SlotSelection {
  type: BookingType;
  sport: Sport;
  start: Instant;
  /** Undefined for a new lesson, which uses any free court. */
  courtId?: string;
  coachId?: string;
  /** Defaults to 60, or to a rescheduled booking's duration, capped at the longest offer. */
  minutes?: number;
}

export type SlotOffers = ReturnType<typeof useSlotOffers>;

const DEFAULT_MINUTES = 60;

function listOffers(
  grid: Availability,
  { courtId, start }: SlotSelection,
  bookingWindow: BookingWindow,
): Offer[] {
  if (courtId) return offersAt(grid, { courtId, start }, bookingWindow);
  return DURATIONS.flatMap(
    (minutes) => offerOnAnyCourt(grid, { start, minutes }, bookingWindow) ?? [],
  );
}

/** Derives the bookable durations at `selection` from the live grid, and tracks the selected one. */
export function useSlotOffers(selection: SlotSelection, rescheduledBooking?: Booking) {
  const { type, sport, start, courtId, coachId } = selection;
  const { timezone, policy } = useClub();
  const bookingWindow = useBookingWindow();
  const subscriptions = useWallet().data?.subscriptions ?? [];
  const query = useAvailability({ date: dateAt(start, timezone), sport, type, coachId });
  const [selectedMinutes, setSelectedMinutes] = useState(selection.minutes);
  const [requestedOffers, setRequestedOffers] = useState<Offer[]>([]);
  const [hasConflict, setHasConflict] = useState(false);

  // The grid marks the player's own holds as taken, so they are removed before listing offers.
  const ownHolds = requestedOffers.map((requested) => ({
    ...requested,
    coachId: coachId ?? null,
    end: addMinutes(start, requested.minutes),
  }));
  const ownClaims = rescheduledBooking ? [rescheduledBooking, ...ownHolds] : ownHolds;
  const grid = query.data && ownClaims.reduce<Availability>(withoutBooking, query.data);
  const offers = grid ? listOffers(grid, selection, bookingWindow) : [];
  const findOffer = (duration: number) => offers.find(({ minutes }) => minutes === duration);

  const preferredMinutes = rescheduledBooking
    ? minutesBetween(rescheduledBooking.start, rescheduledBooking.end)
    : DEFAULT_MINUTES;
  const longestMinutes = offers.at(-1)?.minutes ?? preferredMinutes;
  const minutes = selectedMinutes ?? Math.min(preferredMinutes, longestMinutes);
  // Stored on first load, so that a later slot event never changes the duration silently.
  if (grid && selectedMinutes === undefined) setSelectedMinutes(minutes);

  const offer = hasConflict ? undefined : findOffer(minutes);
  const resolvedCourtId = courtId ?? (offer ?? offers[0])?.courtId;
  const court = grid?.courts.find(({ id }) => id === resolvedCourtId);

  function getRefusal({ starts }: Availability): Refusal {
    if (start < bookingWindow.earliest) return new Refusal('start_in_past');
    if (start > bookingWindow.latest) {
      return new Refusal('too_far_ahead', { count: policy.maxAdvanceDays });
    }
    if (courtId && !court) return new Refusal('unknown_court');
    return new Refusal(starts.includes(start) ? 'slot_taken' : 'outside_hours');
  }

  return {
    query,
    now: bookingWindow.earliest,
    court,
    minutes,
    end: addMinutes(start, minutes),
    offer,
    findOffer,
    isIncluded: isIncluded(subscriptions, selection, timezone),
    /** Defined when the grid has loaded and has no offer for `minutes`. */
    refusal: grid && !offer ? getRefusal(grid) : undefined,
    selectMinutes: (duration: number) => {
      setSelectedMinutes(duration);
      setHasConflict(false);
    },
    /** Calls `createHold` with the selected offer, and records that offer as the player's own. */
    reserveOffer: async <Hold>(createHold: (offer: Offer) => Promise<Hold>): Promise<Hold> => {
      if (!offer) throw new Refusal('slot_taken');
      setRequestedOffers((previous) => [...previous, offer]);
      return createHold(offer);
    },
    handleRefusal: ({ code }: Refusal) => {
      if (code !== 'slot_taken') return;
      setRequestedOffers([]);
      setHasConflict(true);
    },
  };
}
