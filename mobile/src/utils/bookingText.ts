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

/** "Today, 6:00 PM" */
export const formatDayAndTime = (start: Instant, now: Instant, format: Format): string =>
  `${format.day(start, now)}, ${format.time(start)}`;

/** "Wed, Mar 3 · 6:00–7:30 PM" */
export const formatDateAndTimeRange = ({ start, end }: TimeRange, format: Format): string =>
  dotted(format.dateWithWeekday(start), format.timeRange(start, end));
