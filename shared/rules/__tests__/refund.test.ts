import { describe, expect, test } from 'vitest';
import { assertRefundAsShown, planRefund, quoteRefund, refundPercent } from '../refund';

const buildPayment = (method, amount, refunds = []) => ({ id: method, method, amount, refunds });

test.each([
  ['2027-03-02T18:00:00.000Z', 100],
  ['2027-03-02T18:00:00.001Z', 50],
  ['2027-03-03T18:00:00.000Z', 50],
  ['2027-03-03T18:00:00.001Z', 0],
])('refundPercent at %s for a start on 03-03 at 18:00 is %i', (now, expectedPercent) => {
  const terms = { cancelHours: 24, refundPercentLate: 50 };

  expect(refundPercent(terms, '2027-03-03T18:00:00.000Z', now)).toBe(expectedPercent);
});

describe('a refund', () => {
  test('is rounded half up, once over all payments', () => {
    const payments = [buildPayment('card', 10_01), buildPayment('credit', 28_31)];

    expect(quoteRefund([payments[0]], 50).amount).toBe(5_01);
    expect(quoteRefund(payments, 50)).toMatchObject({
      amount: 19_16,
      toCard: 10_01,
      toCredit: 9_15,
    });
  });

  test('excludes what was refunded earlier', () => {
    expect(quoteRefund([buildPayment('card', 50_00, [{ amount: 10_00 }])], 100).amount).toBe(40_00);
  });

  test('of 0% has no parts', () => {
    expect(planRefund([buildPayment('card', 40_00)], 0)).toEqual([]);
  });

  test.each([
    { percent: 100, packSessions: 1, toCredit: 0 },
    { percent: 50, packSessions: 0, toCredit: 14_00 },
  ])(
    'of $percent% of a pack session returns $packSessions sessions and $toCredit credit',
    (expected) => {
      expect(quoteRefund([buildPayment('pack', 28_00)], expected.percent)).toMatchObject(expected);
    },
  );
});

describe('assertRefundAsShown', () => {
  const quote = quoteRefund([buildPayment('card', 40_00)], 50);

  test.each([{}, { expectedRefund: 20_00 }, { expectedRefund: 10_00 }])('accepts %o', (shown) => {
    expect(() => assertRefundAsShown(quote, shown)).not.toThrow();
  });

  test.each([{ expectedRefund: 20_01 }, { expectedPackSessions: 1 }])('refuses %o', (shown) => {
    expect(() => assertRefundAsShown(quote, shown)).toThrow('refund_changed');
  });
});
