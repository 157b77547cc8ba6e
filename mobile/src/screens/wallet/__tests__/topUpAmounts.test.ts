import { readTypedAmount, suggestTopUps } from '../topUpAmounts';

test.each([
  ['42.50', 'USD', 4250],
  ['42,5', 'EUR', 4250],
  ['19.99', 'USD', 1999],
  ['3000', 'JPY', 3000],
  ['3', 'KWD', 3000],
])('"%s" in %s is %d minor units', (text, currency, expected) => {
  expect(readTypedAmount(text, currency)).toBe(expected);
});

test.each(['', '0', '-5', '1,000', '1.000,50', '1e3', 'ten', '99999999999'])(
  '"%s" is not a valid amount in USD',
  (text) => {
    expect(readTypedAmount(text, 'USD')).toBeUndefined();
  },
);

test('suggestions are round amounts that cover an hour on the cheapest paid court', () => {
  const courts = [{ ratePerHour: 0 }, { ratePerHour: 1800 }, { ratePerHour: 4000 }];

  expect(suggestTopUps(courts, 'USD')).toEqual([2000, 5000, 10_000]);
});
