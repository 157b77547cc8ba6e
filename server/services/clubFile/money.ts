import { z } from 'zod';
import { MAX_AMOUNT } from '@splitstep/shared/api/values';
import { currencyDecimals, formatMoney } from '@splitstep/shared/utils/money';

const PLAIN = /^(?<units>\d+)(?:[.,](?<fraction>\d+))?$/;
const GROUPED =
  /^(?<units>[1-9]\d{0,2}(?<mark>[.,\s'’])(?:\d{2,3}\k<mark>)*\d{3})(?:(?!\k<mark>)[.,](?<fraction>\d+))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** The currency's own code or symbol may stand before or after the number. */
function withoutSymbol(text: string, currency: string): string {
  const symbols = (['code', 'symbol', 'narrowSymbol'] as const).flatMap((currencyDisplay) =>
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay })
      .formatToParts(0)
      .filter((part) => part.type === 'currency')
      .map((part) => part.value.toUpperCase()),
  );
  const symbol = symbols.find((one) => text.startsWith(one) || text.endsWith(one));
  return text.replace(symbol ?? '', '').trim();
}

/** Minor units, or what is wrong with the text. */
function readAmount(text: string, currency: string): number | string {
  const decimals = currencyDecimals(currency);
  const number = PLAIN.test(text) ? text : withoutSymbol(text.toUpperCase(), currency);

  // 3.000 is how three dinars are written, and 3,000 yen have no decimals to be mistaken for.
  const isUsualSpelling = decimals === 3 && /^\d+\.\d+$/.test(number);
  if (THOUSANDS_OR_DECIMALS.test(number) && decimals > 0 && !isUsualSpelling) {
    const thousands = number.replace(/\D/, '');
    const small = number.replace(',', '.').slice(0, number.length - 3 + decimals);
    return `can be read two ways, and ${currency} has ${decimals} decimals: write ${thousands} or ${small}`;
  }

  const parts = ((isUsualSpelling ? null : GROUPED.exec(number)) ?? PLAIN.exec(number))?.groups;
  if (!parts?.units) return `is not an amount of ${currency}, such as ${(32).toFixed(decimals)}`;
  const fraction = (parts.fraction ?? '').padEnd(decimals, '0');
  if (Number(fraction.slice(decimals)) > 0)
    return `has more decimals than ${currency}'s ${decimals}`;

  const amount = Number(parts.units.replace(/\D/g, '') + fraction.slice(0, decimals));
  return amount > MAX_AMOUNT ? `is more than ${formatMoney(MAX_AMOUNT, currency, 'en')}` : amount;
}

/** An amount as people write it, in exact minor units. */
export const moneyIn = (currency: string) =>
  z.string().transform((text, ctx) => {
    const amount = readAmount(text.trim(), currency);
    if (typeof amount === 'number') return amount;
    ctx.addIssue(`"${text}" ${amount}`);
    return z.NEVER;
  });
