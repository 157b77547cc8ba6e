import type { Booking } from '@splitstep/shared/api/types';
import { activeGuests } from '@splitstep/shared/rules/friends';
import { minutesBetween, type Instant, type TimeRange } from '@splitstep/shared/utils/instant';
import { i18n } from '../i18n';
import type { Format } from './format';
import { dotted } from './text';

/** "Padel 2", "Lesson with Inés Vidal", "Ball machine". */
export function formatBookingTitle({ type, courtName, coachName }: Booking): string {
  if (type === 'lesson') return i18n.t('book.lessonWith', { coach: coachName });
  return type === 'court' ? courtName : i18n.t('common.bookingTypes.ballMachine');
}

/** Returns `courtName`, or false for a court booking, whose title already contains it. */
export const getCourtLabel = ({ type, courtName }: Booking) => type !== 'court' && courtName;

/** "Padel 2 · 90 min" */
export const formatBookingSummary = (booking: Booking, format: Format): string =>
  dotted(
    formatBookingTitle(booking),
    getCourtLabel(booking),
    format.minutes(minutesBetween(booking.start, booking.end)),
  );

export const listPlayerNames = (booking: Booking): string[] => [
  booking.ownerName,
  ...activeGuests(booking).map(({ name }) => name),
];

/** A title such as "Today, 6:00 PM": capitalized in every locale, with a non-breaking time. */
export function formatDayAndTime(start: Instant, now: Instant, format: Format): string {
  const day = format.day(start, now);
  const time = format.time(start).replaceAll(' ', '\u00a0');
  return `${day.charAt(0).toUpperCase()}${day.slice(1)}, ${time}`;
}

/** "Wed, Mar 3 · 6:00–7:30 PM" */
export const formatDateAndTimeRange = ({ start, end }: TimeRange, format: Format): string =>
  dotted(format.dateWithWeekday(start), format.timeRange(start, end));
