import { listMyClubs, searchClubs } from '../services/clubs/directory';
import { joinClub } from '../services/clubs/membership';
import { listCoaches, listCourts } from '../services/clubs/setup';

export const clubHandlers = {
  listMyClubs,
  searchClubs,
  joinClub,
  listCourts,
  listCoaches,
};
