import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_AMOUNT } from '@splitstep/shared/api/values';
import { formatMoney } from '@splitstep/shared/utils/money';
import { moneyIn } from '../money';

test.each([
  ['32', 'USD', 3200],
  ['19.99', 'USD', 1999],
  ['32.5', 'USD', 3250],
  ['$1,200.00', 'USD', 120_000],
  ['usd 8', 'USD', 800],
  ['32,50 €', 'EUR', 3250],
  ['1.200,00', 'EUR', 120_000],
  ['1 200', 'EUR', 120_000],
  ["1'200.50", 'CHF', 120_050],
  ['1,20,000', 'INR', 12_000_000],
  ['3,000', 'JPY', 3000],
  ['3000.00', 'JPY', 3000],
  ['3.000', 'KWD', 3000],
  ['0', 'USD', 0],
])('%s in %s is %i minor units', (text, currency, amount) => {
  expect(moneyIn(currency).parse(text)).toBe(amount);
});

test.each([
  ['1,200', 'USD', 'write 1200 or 1.20'],
  ['1.200', 'EUR', 'write 1200 or 1.20'],
  ['3,000', 'KWD', 'write 3000 or 3.000'],
  ['0.125', 'USD', 'more decimals'],
  ['30.5', 'JPY', 'more decimals'],
  ['€32', 'USD', 'not an amount of USD'],
  ['-5', 'USD', 'not an amount'],
  ['1e3', 'USD', 'not an amount'],
  ['1,2,3', 'USD', 'not an amount'],
  ['99999999999', 'USD', 'is more than'],
])('%s in %s is rejected', (text, currency, expectedMessage) => {
  expect(moneyIn(currency).safeParse(text).error.issues[0].message).toContain(expectedMessage);
});

test('parsing a formatted amount returns the original amount', () => {
  const formats = fc.constantFrom(
    ['USD', 'en'],
    ['EUR', 'es'],
    ['EUR', 'fr'],
    ['JPY', 'en'],
    ['KWD', 'en'],
  );
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), formats, (amount, [currency, locale]) => {
      expect(moneyIn(currency).parse(formatMoney(amount, currency, locale))).toBe(amount);
    }),
  );
});
