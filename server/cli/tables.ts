// The tables that several commands print.
import type { Booking } from '@splitstep/shared/api/types';
import { describeTime } from '../i18n/describeTime';
import type { Closure } from '../services/closures/closures';
import type { ClubContext } from '../services/core/context';
import { formatAmount, formatTable } from './output';

const SHORT_ID_LENGTH = 8;

export const formatClosureId = ({ id }: Closure): string => id.slice(0, SHORT_ID_LENGTH);

export const formatCourtNames = ({ club }: ClubContext, courtIds: string[]): string =>
  club.courts
    .filter((court) => courtIds.includes(court.id))
    .map((court) => court.name)
    .join(', ');

function formatBookingType({ type, coachName }: Booking): string {
  if (type === 'lesson') return `lesson with ${coachName}`;
  return type === 'ballMachine' ? 'ball machine' : 'court';
}

export function formatBookingTable(ctx: ClubContext, bookings: Booking[]): string[] {
  const rows = bookings.map((booking) => ({
    Time: describeTime(booking, ctx.club.timezone),
    Court: booking.courtName,
    Type: formatBookingType(booking),
    Player: booking.ownerName,
    Price: formatAmount(ctx, booking.price),
    Paid: booking.paidWith ?? 'not yet',
    Friends: booking.guests
      .filter((guest) => guest.status !== 'declined')
      .map((guest) => guest.name)
      .join(', '),
  }));
  return formatTable(rows, 'No bookings.');
}

export function formatClosureTable(ctx: ClubContext, closures: Closure[]): string[] {
  const rows = closures.map((closure) => ({
    Closure: formatClosureId(closure),
    Time: describeTime(closure, ctx.club.timezone),
    Courts: formatCourtNames(ctx, closure.courtIds),
    Reason: closure.reason,
  }));
  return formatTable(rows, 'No closures.');
}
