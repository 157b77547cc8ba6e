import { itemsOf, useClubQuery } from './reads';

export const useProducts = () => useClubQuery('products', 'listProducts', {}, { select: itemsOf });
