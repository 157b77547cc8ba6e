import { describe, expect, test } from 'vitest';
import {
  leaverRepaidBy,
  maxSplitWays,
  nextShare,
  owesShare,
  ownerShare,
  shareAmount,
} from '../shares';

const unpaid = { userId: 'unpaid', status: 'invited', sharePaid: false };
const paid = { userId: 'paid', status: 'accepted', sharePaid: true };
const paidAndDeclined = { userId: 'declined', status: 'declined', sharePaid: true };

test.each([
  { price: 40_01, ways: 4, guestAmount: 10_00, ownerAmount: 10_01 },
  { price: 40_03, ways: 4, guestAmount: 10_00, ownerAmount: 10_03 },
  { price: 50_00, ways: 3, guestAmount: 16_66, ownerAmount: 16_68 },
])(
  '$price split $ways ways leaves the remainder with the owner',
  ({ price, ways, guestAmount, ownerAmount }) => {
    expect([shareAmount(price, ways), ownerShare(price, ways)]).toEqual([guestAmount, ownerAmount]);
  },
);

test.each([
  [{}, 4],
  [{ paidWith: 'credit' }, 4],
  [{ price: 3 }, 3],
  [{ price: 0 }, 0],
  [{ paidWith: 'pack' }, 0],
  [{ paidWith: 'membership' }, 0],
  [{ type: 'lesson' }, 0],
])('maxSplitWays with %o is %i', (overrides, expected) => {
  expect(
    maxSplitWays({ type: 'court', paidWith: 'card', price: 40_00, capacity: 4, ...overrides }),
  ).toBe(expected);
});

test.each([
  { name: 'without a split', splitWays: null, guests: [unpaid], amount: 0 },
  { name: 'while a share is unpaid', splitWays: 4, guests: [paid, unpaid], amount: 10_00 },
  { name: 'once every share is paid', splitWays: 2, guests: [paid, unpaid], amount: 0 },
  {
    name: 'after the payer declined',
    splitWays: 2,
    guests: [paidAndDeclined, unpaid],
    amount: 20_00,
  },
])('a guest owes $amount $name', ({ splitWays, guests, amount }) => {
  const booking = { price: 40_00, splitWays, guests };

  expect(nextShare(booking)).toBe(amount);
  expect(owesShare(booking, unpaid.userId)).toBe(amount > 0);
});

describe('leaverRepaidBy', () => {
  test('returns the guest who declined before the payer was added', () => {
    expect(leaverRepaidBy({ splitWays: 4, guests: [paidAndDeclined, unpaid] }, 'unpaid')).toBe(
      paidAndDeclined,
    );
  });

  test('returns nobody for an earlier guest while the owner is still owed a share', () => {
    expect(
      leaverRepaidBy({ splitWays: 4, guests: [unpaid, paidAndDeclined] }, 'unpaid'),
    ).toBeUndefined();
  });

  test('returns the guest who declined once the owner is fully reimbursed', () => {
    expect(leaverRepaidBy({ splitWays: 2, guests: [unpaid, paidAndDeclined] }, 'unpaid')).toBe(
      paidAndDeclined,
    );
  });
});
