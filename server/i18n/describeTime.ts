import { DateTime } from 'luxon';
import type { Instant, TimeRange } from '@splitstep/shared/utils/instant';

/** For a club's operator: the club's clock, in a luxon format. */
export const wallTime = (instant: Instant, zone: string, format = 'yyyy-MM-dd HH:mm'): string =>
  DateTime.fromISO(instant, { zone, locale: 'en' }).toFormat(format);

export function describeTime({ start, end }: TimeRange, zone: string): string {
  const [from, to] = [wallTime(start, zone), wallTime(end, zone)];
  return from.slice(0, 10) === to.slice(0, 10) ? `${from}–${to.slice(11)}` : `${from} to ${to}`;
}
