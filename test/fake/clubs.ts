import { refuse } from '@splitstep/shared/api/errors';
import { SPORTS } from '@splitstep/shared/api/values';
import { outlineSchema } from '../../server/services/clubFile/outline';
import { clubFileSchema } from '../../server/services/clubFile/schema';
import { findRecord, generateId, insertRecord, requireRecord } from './records';

function parseClubFile(fileContent: object) {
  // The schema expects every scalar as a string, which is how the server parses the YAML.
  const json = JSON.stringify(fileContent, (_key, value) =>
    ['number', 'boolean'].includes(typeof value) ? String(value) : value,
  );
  const values = JSON.parse(json);
  return clubFileSchema(outlineSchema.parse(values)).parse(values);
}

/** `fileContent` is a club file as an object. The club record also holds all of the club's data. */
export function insertClub({ store }, fileContent: object) {
  const file = parseClubFile(fileContent);
  const clubId = generateId();
  const addIds = (entries) => entries.map((entry) => ({ ...entry, id: generateId(), clubId }));
  const courts = addIds(file.courts);
  for (const court of courts) {
    court.covers = court.covers.map((key) => requireRecord(courts, { key }).id);
  }
  return insertRecord(store.clubs, {
    ...file,
    id: clubId,
    acceptsCard: true,
    sports: SPORTS.filter((sport) => findRecord(courts, { sport })),
    courts,
    coaches: addIds(file.coaches),
    packProducts: addIds(file.packs),
    plans: addIds(file.plans),
    products: addIds(file.products),
    programs: addIds(file.programs),
    announcements: [],
    bookings: [],
    checkouts: [],
    creditEntries: [],
    enrollments: [],
    memberships: [],
    orders: [],
    packs: [],
    packUses: [],
    payments: [],
    slotAlerts: [],
    subscriptions: [],
  });
}

export const isMember = (club, userId: string) => Boolean(findRecord(club.memberships, { userId }));

export const listJoinedClubs = ({ store, userId }) =>
  store.clubs.filter((club) => isMember(club, userId));

export const summarizeClub = ({ id, name, timezone, policy }) => ({
  id,
  name,
  timezone,
  currency: policy.currency,
});

const matchesQuery = (name: string, query: string) =>
  name.toLowerCase().includes(query.toLowerCase());
const hasJoinCode = (club, code = '') => club.joinCode === code.toUpperCase();

export const clubHandlers = {
  listMyClubs: (ctx) => ({ items: listJoinedClubs(ctx) }),
  listCourts: ({ club }) => ({ items: club.courts }),
  listCoaches: ({ club }) => ({ items: club.coaches }),
  listAnnouncements: ({ club }) => ({ items: club.announcements.toReversed() }),

  searchClubs: ({ store }, { q = '' }) => ({
    items: store.clubs
      .filter((club) => hasJoinCode(club, q) || (club.listed && matchesQuery(club.name, q)))
      .map((club) => ({ ...club, address: club.contact.address ?? null })),
  }),

  joinClub({ store, userId, now }, { clubId, joinCode }) {
    const club = requireRecord(store.clubs, { id: clubId });
    if (!club.listed && !hasJoinCode(club, joinCode)) refuse('not_found');
    const membership =
      findRecord(club.memberships, { userId }) ??
      insertRecord(club.memberships, { userId, clubId, status: 'active', joinedAt: now });
    return { club, membership };
  },

  searchMembers: ({ store, club, userId }, { q = '' }) => ({
    items: store.users
      .filter(({ id, name }) => id !== userId && isMember(club, id) && matchesQuery(name, q))
      .map((user) => ({ ...user, recent: false })),
  }),
};
