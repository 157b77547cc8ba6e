import { useClub } from './clubs';
import { useClubPages, useClubQuery } from './reads';

export const useOrders = () => useClubPages('orders', 'listOrders', {});

export const useOrder = (id: string) => useClubQuery('orders', 'getOrder', { id });

/** Orders stay within reach after the club has switched its shop off. */
export function useShowsOrders(): boolean {
  const { data: orders = [] } = useOrders();
  return useClub().features.shop || orders.length > 0;
}
