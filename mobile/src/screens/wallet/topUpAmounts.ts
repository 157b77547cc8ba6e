import { MAX_AMOUNT } from '@splitstep/shared/api/values';
import { currencyDecimals } from '@splitstep/shared/utils/money';

const ROUND_AMOUNTS = Array.from({ length: 9 }, (_, power) =>
  [1, 2, 5].map((digit) => digit * 10 ** power),
).flat();
const SUGGESTIONS = 3;
const USUAL_UNITS = 20;

/** Round amounts, starting from an hour on the cheapest court, so that they suit any currency. */
export function suggestTopUps(courts: { ratePerHour: number }[], currency: string): number[] {
  const rates = courts.map((court) => court.ratePerHour).filter((rate) => rate > 0);
  const least =
    rates.length > 0 ? Math.min(...rates) : USUAL_UNITS * 10 ** currencyDecimals(currency);
  return ROUND_AMOUNTS.filter((amount) => amount >= least).slice(0, SUGGESTIONS);
}

/** Minor units, from a keypad that has a point or a comma. Undefined for what cannot be charged. */
export function readTypedAmount(text: string, currency: string): number | undefined {
  const decimals = currencyDecimals(currency);
  const [, units, fraction = ''] = /^(\d*)(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  if (units === undefined || fraction.length > decimals) return undefined;
  const amount = Number(units + fraction.padEnd(decimals, '0'));
  return amount > 0 && amount <= MAX_AMOUNT ? amount : undefined;
}
