import { itemsOf, useClubQuery } from './reads';

export const useCoaches = () => useClubQuery('club', 'listCoaches', {}, { select: itemsOf });
