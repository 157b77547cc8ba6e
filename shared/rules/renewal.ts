import { DateTime } from 'luxon';
import type { MembershipPlan } from '../api/types';
import type { LocalDate } from '../utils/clubTime';

const MONTHS_IN = { month: 1, year: 12 };

interface Term {
  startedOn: LocalDate;
  /** The day on which the period being paid for begins. */
  renewsAt: LocalDate;
  period: MembershipPlan['period'];
}

/**
 * The renewal date after one more payment, made `today`. It keeps the day of the month on which the
 * membership started. Periods that went by whole, with nobody asking for payment, are not owed.
 */
export function nextRenewal({ startedOn, renewsAt, period }: Term, today: LocalDate): LocalDate {
  const start = DateTime.fromISO(startedOn, { zone: 'utc' });
  const due = DateTime.fromISO(renewsAt, { zone: 'utc' });
  const monthsSoFar = (due.year - start.year) * MONTHS_IN.year + due.month - start.month;
  const next = start.plus({ months: monthsSoFar + MONTHS_IN[period] }).toISODate();
  if (next === null) throw new RangeError(`No renewal follows ${renewsAt}`);
  return next > today ? next : nextRenewal({ startedOn, renewsAt: next, period }, today);
}

export const firstRenewal = (period: Term['period'], today: LocalDate): LocalDate =>
  nextRenewal({ startedOn: today, renewsAt: today, period }, today);
