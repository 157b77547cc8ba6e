import { expect, test } from 'vitest';
import { divideRounded, formatMoney } from '../money';

test.each([
  ['JPY', '¥3,000'],
  ['USD', '$30.00'],
  ['KWD', 'KWD\u00a03.000'],
])('3000 minor units of %s are formatted as %s', (currency, expected) => {
  expect(formatMoney(3000, currency, 'en')).toBe(expected);
});

test.each([
  [30_00, '$30'],
  [30_50, '$30.50'],
])('the short style formats %i as %s', (amount, expected) => {
  expect(formatMoney(amount, 'USD', 'en', 'short')).toBe(expected);
});

test.each([
  [149, 100, 1],
  [150, 100, 2],
  [250, 100, 3],
])('divideRounded(%i, %i) is %i', (numerator, denominator, expected) => {
  expect(divideRounded(numerator, denominator)).toBe(expected);
});
