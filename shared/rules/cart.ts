import type { CartLine } from '../api/types';
import { sum } from '../utils/money';

/** One line for each variant, in the order that they first appear. */
export function mergeLines(lines: CartLine[]): CartLine[] {
  const quantities = new Map<string, number>();
  for (const { sku, qty } of lines) quantities.set(sku, (quantities.get(sku) ?? 0) + qty);
  return [...quantities].map(([sku, qty]) => ({ sku, qty }));
}

export const totalOf = (lines: { qty: number; price: number }[]): number =>
  sum(lines.map(({ qty, price }) => qty * price));

/** "Club tee, Overgrips" */
export const nameLines = (lines: { name: string }[]): string =>
  [...new Set(lines.map(({ name }) => name))].join(', ');
