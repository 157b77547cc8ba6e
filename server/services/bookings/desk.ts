import type { Booking } from '@splitstep/shared/api/types';
import { DURATIONS } from '@splitstep/shared/api/values';
import { getDayRange, type LocalDate } from '@splitstep/shared/utils/clubTime';
import { addMinutes } from '@splitstep/shared/utils/instant';
import type { ClubContext } from '../core/context';
import { selectBookings } from './select';

/** The paid bookings that start on a day, in order of play. */
export function listDayBookings(ctx: ClubContext, date: LocalDate): Promise<Booking[]> {
  const { id, timezone } = ctx.club;
  const { start, end } = getDayRange(date, timezone);
  return (
    selectBookings(ctx)
      .where('clubId', '=', id)
      .where('bookings.status', '=', 'confirmed')
      .where('startsAt', '>=', start)
      .where('startsAt', '<', end)
      // Implied by the above, but the index is on the end.
      .where('endsAt', '>', start)
      .where('endsAt', '<', addMinutes(end, Math.max(...DURATIONS)))
      .orderBy('startsAt')
      .orderBy('courtName')
      .execute()
  );
}
