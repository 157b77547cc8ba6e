import { describe, expect, test } from 'vitest';
import { changeRefusal, moveBill, moveDifference, moveRefusal } from '../move';

const booking = {
  type: 'court',
  status: 'confirmed',
  start: '2027-03-03T18:00:00.000Z',
  price: 40_00,
  paidWith: 'card',
  terms: { rescheduleHours: 12 },
  guests: [],
};
const DEADLINE = '2027-03-03T06:00:00.000Z';

describe('changeRefusal', () => {
  test('allows a change until the start, inclusive', () => {
    expect(changeRefusal(booking, booking.start)).toBeNull();
    expect(changeRefusal(booking, '2027-03-03T18:00:01.000Z').code).toBe('already_started');
  });

  test.each(['pending', 'cancelled'])('refuses a %s booking', (status) => {
    expect(changeRefusal({ ...booking, status }, DEADLINE).code).toBe('booking_not_active');
  });
});

describe('moveRefusal', () => {
  test('allows a move exactly rescheduleHours before the start', () => {
    expect(moveRefusal(booking, DEADLINE)).toBeNull();
  });

  test('reports rescheduleHours after the deadline', () => {
    expect(moveRefusal(booking, '2027-03-03T06:00:00.001Z')).toMatchObject({
      code: 'reschedule_too_late',
      details: { hours: 12 },
    });
  });

  test('refuses once a share is paid, even by a guest who has declined', () => {
    const guests = [{ status: 'declined', sharePaid: true }];

    expect(moveRefusal({ ...booking, guests }, DEADLINE).code).toBe('share_paid');
  });
});

test.each([
  { paidWith: 'card', price: 40_00, included: false, expected: 10_00 },
  { paidWith: 'credit', price: 60_00, included: false, expected: -10_00 },
  { paidWith: 'card', price: 40_00, included: true, expected: -40_00 },
  { paidWith: 'pack', price: 40_00, included: false, expected: 0 },
  { paidWith: 'membership', price: 0, included: true, expected: 0 },
  { paidWith: 'membership', price: 0, included: false, expected: 50_00 },
])(
  'moveDifference from $price by $paidWith to 5000 with included=$included is $expected',
  ({ paidWith, price, included, expected }) => {
    expect(moveDifference({ paidWith, price }, 50_00, included)).toBe(expected);
  },
);

test('moveBill accepts a pack only for a booking that was free', () => {
  expect(moveBill(booking, booking.start, 10_00).packType).toBeNull();
  expect(moveBill({ ...booking, price: 0 }, booking.start, 50_00).packType).toBe('court');
});
