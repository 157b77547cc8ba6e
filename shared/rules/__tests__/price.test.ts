import { expect, test } from 'vitest';
import { bookingBill, priceOf } from '../price';

test.each([
  [[25_55], 12_78],
  [[25_55, 25_55], 25_55],
  [[25_55, 25_55, 25_55], 38_33],
  [[32_00, 40_00], 36_00],
  [[0], 0],
])('half hours at hourly rates %j cost %i', (rates, expectedPrice) => {
  expect(priceOf(rates)).toBe(expectedPrice);
});

test.each([
  { included: false, amount: 70_00 },
  { included: true, amount: 0 },
])('a 70.00 lesson with included=$included is billed $amount', ({ included, amount }) => {
  const play = { type: 'lesson', start: '2027-03-03T10:00:00.000Z', price: 70_00 };

  expect(bookingBill(play, included)).toMatchObject({
    amount,
    included,
    packType: 'lesson',
    playAt: play.start,
  });
});
