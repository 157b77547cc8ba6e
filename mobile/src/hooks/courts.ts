import { itemsOf, useClubQuery } from './reads';

export const useCourts = () => useClubQuery('club', 'listCourts', {}, { select: itemsOf });
