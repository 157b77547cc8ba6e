import { refuse } from '../api/errors';
import type { ExpectedRefund, PaymentMethod, Refund, RefundQuote, Terms } from '../api/types';
import { minutesBetween, type Instant } from '../utils/instant';
import { divideRounded, sum } from '../utils/money';

export interface RefundablePayment {
  id: string;
  method: PaymentMethod;
  amount: number;
  refunds: Pick<Refund, 'amount'>[];
}

export interface RefundPart {
  paymentId: string;
  amount: number;
  destination: Refund['destination'];
}

/** Exactly that many hours before the start is still in time. */
export const isHoursAhead = (start: Instant, now: Instant, hours: number): boolean =>
  minutesBetween(now, start) >= hours * 60;

/** The share of the price that cancelling now gives back. */
export function refundPercent(terms: Terms, start: Instant, now: Instant): number {
  if (now > start) return 0;
  return isHoursAhead(start, now, terms.cancelHours) ? 100 : terms.refundPercentLate;
}

const unrefunded = (payment: RefundablePayment): number =>
  payment.amount - sum(payment.refunds.map((refund) => refund.amount));

export const netPaid = (payments: RefundablePayment[]): number => sum(payments.map(unrefunded));

/** Spreads `amount` over the payments in order. None gives back more than is left of it. */
export function spreadRefund(
  payments: RefundablePayment[],
  amount: number,
  to: 'source' | 'credit',
): RefundPart[] {
  const parts: RefundPart[] = [];
  let owed = amount;
  for (const payment of payments) {
    const part = Math.min(owed, unrefunded(payment));
    if (part === 0) continue;
    const destination = to === 'source' && payment.method === 'card' ? 'card' : 'credit';
    parts.push({ paymentId: payment.id, amount: part, destination });
    owed -= part;
  }
  return parts;
}

/** Gives back `percent` of one payer's payments. A pack's session itself returns only at 100. */
export function planRefund(payments: RefundablePayment[], percent: number): RefundPart[] {
  const sessions = payments.filter(
    ({ method, refunds }) => percent === 100 && method === 'pack' && refunds.length === 0,
  );
  const money = payments.filter((payment) => !sessions.includes(payment));
  return [
    ...sessions.map(({ id, amount }): RefundPart => ({
      paymentId: id,
      amount,
      destination: 'pack',
    })),
    ...spreadRefund(money, divideRounded(netPaid(money) * percent, 100), 'source'),
  ];
}

export function quoteRefund(payments: RefundablePayment[], percent: number): RefundQuote {
  const parts = planRefund(payments, percent);
  const amountsTo = (destination: RefundPart['destination']) =>
    parts.filter((part) => part.destination === destination).map((part) => part.amount);
  const toCard = sum(amountsTo('card'));
  const toCredit = sum(amountsTo('credit'));
  return {
    amount: toCard + toCredit,
    toCard,
    toCredit,
    packSessions: amountsTo('pack').length,
    percent,
  };
}

export function assertRefundAsShown(quote: RefundQuote, shown: ExpectedRefund): void {
  const hasFallen =
    quote.amount < (shown.expectedRefund ?? 0) ||
    quote.packSessions < (shown.expectedPackSessions ?? 0);
  if (hasFallen) refuse('refund_changed', quote);
}
