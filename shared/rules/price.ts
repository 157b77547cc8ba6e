import type { BookingType, Coach, Court } from '../api/types';
import { SLOT_MINUTES } from '../api/values';
import type { Instant } from '../utils/instant';
import { divideRounded, sum } from '../utils/money';
import { isWithin, type HalfHour } from './hours';
import type { Bill } from './paymentMethods';

interface Play {
  type: BookingType;
  court: Court;
  coach: Coach | null;
}

/** The hourly rate during one half hour. A lesson costs its coach's rate alone. */
export function rateAt(halfHour: HalfHour, { type, court, coach }: Play): number {
  if (coach) return coach.ratePerHour;
  const { ratePerHour } = court.peak.find((range) => isWithin(halfHour, range)) ?? court;
  return ratePerHour + (type === 'ballMachine' ? court.ballMachineFeePerHour : 0);
}

/** The price of a half hour at each of these hourly rates, rounded once. */
export const priceOf = (rates: number[]): number => divideRounded(sum(rates) * SLOT_MINUTES, 60);

/** `included` is whether a membership covers the play. */
export const bookingBill = (
  { type, start, price }: { type: BookingType; start: Instant; price: number },
  included: boolean,
): Bill => ({
  kind: 'booking',
  amount: included ? 0 : price,
  packType: type,
  playAt: start,
  included,
});
