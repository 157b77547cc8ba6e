import { memoize } from './memoize';

/** `numerator / denominator`, rounded half up. Both are whole and not negative. */
export const divideRounded = (numerator: number, denominator: number): number =>
  Math.floor((2 * numerator + denominator) / (2 * denominator));

export const sum = (amounts: number[]): number => amounts.reduce((total, next) => total + next, 0);

// Building a formatter costs far more than using one, and a grid shows hundreds of prices.
const formatters = new Map<string, Intl.NumberFormat>();

function formatterFor(currency: string, locale: string, digits?: number): Intl.NumberFormat {
  const key = `${currency} ${locale} ${digits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formatters.set(key, formatter);
  return formatter;
}

export const currencyDecimals = memoize(
  (currency: string) => formatterFor(currency, 'en').resolvedOptions().maximumFractionDigits ?? 2,
);

/** `short` drops the decimals of a whole amount, for tight places such as the grid. */
export function formatMoney(
  minorUnits: number,
  currency: string,
  locale: string,
  style: 'full' | 'short' = 'full',
): string {
  const major = minorUnits / 10 ** currencyDecimals(currency);
  const digits = style === 'short' && Number.isInteger(major) ? 0 : undefined;
  return formatterFor(currency, locale, digits).format(major);
}
