import { itemsOf, uncached, useClubQuery } from './reads';

/** Searches the club's other members by name. Recent partners are sorted first. */
export const useMemberSearch = (searchTerm: string) =>
  useClubQuery('club', 'searchMembers', { q: searchTerm }, { ...uncached, select: itemsOf });
