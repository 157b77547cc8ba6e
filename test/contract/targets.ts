import { announce } from '../../server/services/announcements/announcements';
import { publishStandings } from '../../server/services/standings/standings';
import { createFakeBackend } from '../fake/backend';
import { createFakeClub } from '../fake/scenario';
import type { Backend } from '../support/backend';
import { createClub } from '../support/club';

const formatCsv = (standings) =>
  [
    'participant,played,won,lost,points',
    ...standings.map((row) =>
      [row.participantName, row.played, row.won, row.lost, row.points].join(),
    ),
  ].join('\n');

/** The real server behind the interface that the contract suite drives. */
export const createServerTarget = (backend: Backend) => ({
  moveClock: backend.travel,
  getSignInCode: backend.smtp.latestCode,
  async createClub(scenario) {
    const club = await createClub(backend, scenario);
    return {
      ...club,
      publishStandings: (key, standings) =>
        publishStandings(club.context(), key, formatCsv(standings)),
      postNews: (news) => announce(club.context(), { ...news, kind: 'news' }),
    };
  },
});

/** A new fake backend behind the same interface. */
export function createFakeTarget() {
  const backend = createFakeBackend();
  return { ...backend, createClub: (scenario) => createFakeClub(backend, scenario) };
}
