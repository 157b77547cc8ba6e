import type { Order, Product } from '@splitstep/shared/api/types';
import type { CartItem } from '../../stores/carts';

/** `stock` is null for what the club no longer sells. */
export type PricedLine = Order['lines'][number] & { stock: number | null };

/** The cart at today's prices and stock. */
export function priceCart(items: CartItem[], products: Product[]): PricedLine[] {
  const onSale = products.flatMap(({ name, price, imageUrl, variants }) =>
    variants.map((variant) => ({ ...variant, name, price, imageUrl })),
  );
  const gone = { label: '', price: 0, imageUrl: null, stock: null };
  return items.map((item) => ({
    ...item,
    ...(onSale.find(({ sku }) => sku === item.sku) ?? gone),
  }));
}

export const fallsShort = ({ qty, stock }: PricedLine): boolean => qty > (stock ?? 0);
