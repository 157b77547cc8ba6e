import type { Enrollment, Program, Terms, WeeklyRange } from '@splitstep/shared/api/types';
import { refundPercent } from '@splitstep/shared/rules/refund';
import { addHours, type Instant } from '@splitstep/shared/utils/instant';
import { i18n } from '../../i18n';
import type { Format } from '../../utils/format';
import { dotted } from '../../utils/text';

/** "Wednesdays 7:00 PM" or "Mon, Wed 7:00 PM". */
function formatWeeklyRange({ days, from }: WeeklyRange, format: Format): string {
  const time = format.wallTime(from);
  const [firstDay] = days;
  if (firstDay && days.length === 1) {
    return i18n.t('programs.weekly', { weekday: format.weekdayName(firstDay, 'long'), time });
  }
  return `${days.map((day) => format.weekdayName(day)).join(', ')} ${time}`;
}

/** "Wednesdays 7:00 PM · Nov 18 – Mar 3", or "Wed, Mar 10 · 6:00–7:30 PM" for a single session. */
export function formatSchedule(program: Program, format: Format): string {
  const { sessionCount, startsAt, endsAt, weekly, start, end } = program;
  if (sessionCount === 1) {
    return dotted(format.dateWithWeekday(startsAt), format.timeRange(startsAt, endsAt));
  }
  const weeklyTimes = weekly.map((range) => formatWeeklyRange(range, format));
  // No-break spaces and a word joiner make a narrow card wrap before the date range, not inside it.
  const dateRange = format.dateRange(start, end).replaceAll(' ', '\u00a0').replace('–', '–\u2060');
  return dotted(...weeklyTimes, dateRange);
}

/** "2 spots left", "Full · 3 waiting", or the reason that enrollment is not open. */
export function formatAvailability(program: Program, now: Instant): string {
  const { status, endsAt, spotsLeft, waiting } = program;
  if (status === 'cancelled') return i18n.t('programs.availability.cancelled');
  if (endsAt <= now) return i18n.t('programs.availability.finished');
  if (status === 'closed') return i18n.t('programs.availability.closed');
  if (spotsLeft > 0) return i18n.t('programs.availability.spotsLeft', { count: spotsLeft });
  return dotted(
    i18n.t('programs.availability.full'),
    waiting > 0 && i18n.t('programs.availability.waiting', { waitingCount: waiting }),
  );
}

/** "Enrolled" or "Waitlist #2". Undefined unless `enrollment` is active. */
export function formatEnrollmentStatus(enrollment: Enrollment | null): string | undefined {
  if (!enrollment) return undefined;
  const { status, position } = enrollment;
  if (status === 'expired' || status === 'withdrawn') return undefined;
  return i18n.t(`programs.status.${status}`, { position });
}

/** The withdrawal policy for a player who pays at `now`. Undefined for a free program. */
export function formatWithdrawalPolicy(
  { price, startsAt }: Pick<Program, 'price' | 'startsAt'>,
  terms: Terms,
  now: Instant,
  format: Format,
): string | undefined {
  if (price === 0) return undefined;
  const percent = refundPercent(terms, startsAt, now);
  if (percent === 0) return i18n.t('programs.policy.noRefund');
  if (percent < 100) return i18n.t('programs.policy.partialRefund', { percent });

  const latePercent = terms.refundPercentLate;
  const deadline = latePercent === 100 ? startsAt : addHours(startsAt, -terms.cancelHours);
  const values = { date: format.date(deadline), time: format.time(deadline), percent: latePercent };
  return latePercent > 0 && latePercent < 100
    ? i18n.t('programs.policy.fullThenPartialRefund', values)
    : i18n.t('programs.policy.fullRefund', values);
}
