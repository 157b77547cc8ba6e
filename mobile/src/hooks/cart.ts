import { api } from '../api/client';
import { useCarts, type CartItem } from '../stores/carts';
import { useMe } from './account';
import { useClub } from './clubs';
import { useOrders } from './orders';

/** The player's cart at the active club. */
export function useCart() {
  const clubId = useClub().id;
  const key = `${useMe().id} ${clubId}`;
  const stored = useCarts((carts) => carts[key]);
  // The order may have been settled after the app was killed, with no screen there to empty it.
  const isBought = useOrders().data?.some(({ id }) => id === stored?.orderId);
  const items = stored && !isBought ? stored.items : [];
  const save = (next: CartItem[], orderId?: string) =>
    void useCarts.setState({ [key]: { items: next, orderId } });
  const quantityOf = (sku: string) => items.find((item) => item.sku === sku)?.qty ?? 0;

  return {
    items,
    quantityOf,
    /** A quantity of 0 removes the item. */
    put: ({ sku, qty, name }: CartItem) => {
      const next = quantityOf(sku)
        ? items.map((item) => (item.sku === sku ? { ...item, qty } : item))
        : [...items, { sku, qty, name }];
      save(next.filter((item) => item.qty > 0));
    },
    empty: () => save([]),
    reserve: async () => {
      const lines = items.map(({ sku, qty }) => ({ sku, qty }));
      const { order, checkout } = await api('createOrder', { clubId, lines });
      if (useCarts.getState()[key]?.items === items) save(items, order.id);
      return checkout;
    },
  };
}
