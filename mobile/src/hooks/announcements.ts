import { itemsOf, useClubQuery } from './reads';

export const useAnnouncements = () =>
  useClubQuery('announcements', 'listAnnouncements', {}, { select: itemsOf });
