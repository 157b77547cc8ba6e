import { errorStatus } from '@splitstep/shared/api/errors';
import type { Announcement, LiveEvent, Standing } from '@splitstep/shared/api/types';
import { DateTime } from 'luxon';
import { clubFile, type ClubScenario } from '../support/clubFile';
import { asMember } from '../support/member';
import { insertSession, insertUser, issueTokens } from './accounts';
import type { FakeBackend } from './backend';
import { insertClub } from './clubs';
import { changeCredit } from './ledgers';
import { generateId, insertRecord, requireRecord } from './records';
import { emitClubChange } from './sockets';

/** The fake's counterpart of `createPlayer`: a signed-in player who has joined no club. */
export function createFakePlayer(backend: FakeBackend, profile = {}) {
  const email = `${generateId().slice(-8)}@players.test`;
  const user = insertUser(backend.getContext(), { name: 'Maya Chen', email, ...profile });
  const session = insertSession(backend.getContext(), user.id);
  const createTokens = () => issueTokens(backend.getContext(), session);
  return {
    ...user,
    createTokens,
    /** Like the HTTP test client, rejects with an error that has `status`, `code` and `details`. */
    async call(name, request = {}, options = {}) {
      try {
        return await backend.handleCall({
          name,
          request,
          token: createTokens().accessToken,
          ...options,
        });
      } catch (error) {
        throw Object.assign(error, { status: errorStatus[error.code] });
      }
    },
  };
}

/** The fake's counterpart of `createClub`. */
export function createFakeClub(backend: FakeBackend, scenario?: ClubScenario) {
  const record = insertClub(backend.getContext(), clubFile(scenario));
  const getContext = () => ({ ...backend.getContext(), club: record });
  const club = {
    id: record.id,
    joinCode: record.joinCode,
    courtId: (key: string) => requireRecord(record.courts, { key }).id,
    coachId: (key: string) => requireRecord(record.coaches, { key }).id,
    at: (wallTime: string) => DateTime.fromSQL(wallTime, { zone: record.timezone }).toUTC().toISO(),
  };

  function watchClub(player) {
    const events: LiveEvent[] = [];
    const closed = new Promise((onClose) => {
      const token = player.createTokens().accessToken;
      const onEvent = (event) => event.type !== 'ready' && events.push(event);
      backend.connectSocket({ clubId: club.id, token, onEvent, onClose });
    });
    return { events, closed };
  }

  return {
    ...club,

    async addMember({ credit = 0, ...profile } = {}) {
      const player = createFakePlayer(backend, profile);
      await player.call('joinClub', { clubId: club.id, joinCode: club.joinCode });
      if (credit > 0) changeCredit({ ...getContext(), userId: player.id }, credit, 'topup');
      return { ...asMember(backend, club, player), watch: () => watchClub(player) };
    },

    publishStandings(programKey: string, standings: Standing[]) {
      requireRecord(record.programs, { key: programKey }).standings = standings;
      emitClubChange(getContext(), 'standings');
    },

    postNews(news: Pick<Announcement, 'title' | 'body'>) {
      insertRecord(record.announcements, { ...news, kind: 'news', createdAt: backend.clock.now() });
      emitClubChange(getContext(), 'announcements');
    },
  };
}
