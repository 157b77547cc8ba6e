import { listMyClubs, searchClubs } from '../services/clubs/directory';
import { joinClub } from '../services/clubs/membership';
import { listCoaches, listCourts } from '../services/clubs/setup';
import { leaveClub } from '../services/departures/leaving';

export const clubHandlers = {
  listMyClubs,
  searchClubs,
  joinClub,
  leaveClub,
  listCourts,
  listCoaches,
};
