import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { livePath } from '@splitstep/shared/api/routes';
import { liveCloseCodes } from '@splitstep/shared/api/values';
import { backendForFile } from '../../../test/support/backendForFile';
import { createClub } from '../../../test/support/club';
import { watchClub } from '../../../test/support/liveClient';
import { signInDevice } from '../../../test/support/player';
import { tellClub, tellPlayers } from '../../services/core/signals';
import { transact } from '../../services/core/transaction';

const backend = await backendForFile();

const commit = (work) => transact(backend.context(), async (tx) => work(tx));
// Joining announces `club` to the player, which may still be on its way as the socket opens.
const topicsOf = ({ events }) =>
  events.flatMap((event) => event.topics).filter((topic) => topic !== 'club');

test('a commit reaches the club on every server, and a personal event its player alone', async () => {
  const [club, otherClub] = [await createClub(backend), await createClub(backend)];
  const [ana, ben] = await club.addMembers(2);
  const anaSees = await ana.watch();
  const benSees = await ben.watch((await backend.addServer()).url);
  const outsiderSees = await (await otherClub.addMember()).watch();
  const crowd = [...Array.from({ length: 1000 }, () => randomUUID()), ana.id];

  await commit((tx) => {
    tellPlayers(tx, club.id, crowd, 'wallet');
    tellClub(tx, club.id, 'standings');
    tellClub(tx, otherClub.id, 'programs');
  });

  await expect
    .poll(() => [anaSees, benSees, outsiderSees].map(topicsOf))
    .toEqual([['wallet', 'standings'], ['standings'], ['programs']]);
});

test('a bad token and a stranger to the club are turned away', async () => {
  const club = await createClub(backend);
  const stranger = await (await createClub(backend)).addMember();
  const closeCodeFor = async (token) => (await watchClub(backend.url, club.id, token)).closed;

  expect(await closeCodeFor('made-up')).toBe(liveCloseCodes.unauthenticated);
  expect(await closeCodeFor(stranger.token())).toBe(liveCloseCodes.notAMember);
});

test("signing out closes that device's socket and not the player's other one", async () => {
  const club = await createClub(backend);
  const phone = await club.addMember();
  const tablet = await club.admit(await signInDevice(backend, phone.id));
  const [phoneSees, tabletSees] = [await phone.watch(), await tablet.watch()];

  await phone.call('signOut', phone.tokens);
  await commit((tx) => tellClub(tx, club.id, 'standings'));

  expect(await phoneSees.closed).toBe(liveCloseCodes.unauthenticated);
  await expect.poll(() => [phoneSees, tabletSees].map(topicsOf)).toEqual([[], ['standings']]);
});

test('when the listener drops, apps are sent to reconnect and events flow again', async () => {
  const club = await createClub(backend);
  const member = await club.addMember();
  let sees = await member.watch();

  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'splitstep-listener'`.execute(
    backend.db,
  );

  expect(await sees.closed).toBe(1013);
  await expect
    .poll(async () => (sees = await member.watch()).socket.readyState, { interval: 100 })
    .toBe(sees.socket.OPEN);
  await commit((tx) => tellClub(tx, club.id, 'standings'));
  await expect.poll(() => topicsOf(sees)).toEqual(['standings']);
});

test('a client that resets its connection during the handshake does not crash the server', async () => {
  const member = await (await createClub(backend)).addMember();
  const onUncaughtException = vi.fn();
  process.once('uncaughtExceptionMonitor', onUncaughtException);
  const { hostname, port } = new URL(backend.url);
  const connection = connect(Number(port), hostname);
  await once(connection, 'connect');

  connection.write(
    `GET ${livePath(member.clubId)} HTTP/1.1\r\nHost: ${hostname}\r\n` +
      'Connection: Upgrade\r\nUpgrade: websocket\r\nSec-WebSocket-Version: 13\r\n' +
      'Sec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==\r\n\r\n',
  );
  connection.resetAndDestroy();
  // By the time a later socket is ready, the server has handled the reset one.
  await member.watch();

  expect(onUncaughtException).not.toHaveBeenCalled();
});
