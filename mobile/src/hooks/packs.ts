import { itemsOf, useClubQuery } from './reads';

export const usePackProducts = () =>
  useClubQuery('club', 'listPackProducts', {}, { select: itemsOf });

export const usePackUses = (id: string) =>
  useClubQuery('wallet', 'listPackUses', { id }, { select: itemsOf });
