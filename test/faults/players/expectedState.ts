import type { Booking, Order, Payment, RefundQuote } from '@splitstep/shared/api/types';

/** `queued` is waitlisted or offered: the server moves between them without the player. */
type EnrollmentStatus = 'enrolled' | 'queued' | 'withdrawn';

/**
 * What the database must hold for one player once every unpaid hold has expired, derived only from
 * the replies that the player received. Maps are keyed by the row's id.
 */
export class ExpectedState {
  readonly checkoutStatuses = new Map<string, 'paid' | 'released'>();
  readonly payments: (Pick<Payment, 'method' | 'amount'> & { checkoutId: string })[] = [];
  readonly bookings = new Map<string, Booking>();
  readonly enrollmentStatuses = new Map<string, EnrollmentStatus>();
  readonly orders = new Map<string, Order>();
  packSessions = 0;
  refundedToCard = 0;

  constructor(public credit: number) {}

  listConfirmedBookings(): Booking[] {
    return [...this.bookings.values()].filter(({ status }) => status === 'confirmed');
  }

  recordRefund({ toCard, toCredit, packSessions }: RefundQuote): void {
    this.refundedToCard += toCard;
    this.credit += toCredit;
    this.packSessions += packSessions;
  }
}
