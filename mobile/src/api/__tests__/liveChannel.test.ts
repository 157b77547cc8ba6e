import { refuse } from '@splitstep/shared/api/errors';
import { LIVE_BEAT_SECONDS, liveCloseCodes } from '@splitstep/shared/api/values';
import { API_URL } from '../../../../test/app/support/network';
import { accountOf, scriptServer } from '../../../../test/app/support/scriptedServer';
import { localTokenStore as tokenStore } from '../../../../test/standIns/localTokenStore';
import { beginSession, useSession } from '../../stores/session';
import { connectApi } from '../client';
import { openLiveChannel } from '../liveChannel';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const ana = accountOf('ana');
const BEAT_MS = LIVE_BEAT_SECONDS * 1000;

async function connect(answers = {}) {
  const server = scriptServer(answers);
  beginSession(ana.user);
  await tokenStore.save({ current: ana.tokens, retired: [] });
  await connectApi({ apiUrl: API_URL, tokenStore });
  const onDrop = jest.fn();
  const close = openLiveChannel({
    apiUrl: API_URL,
    clubId: 'harbor',
    onDrop,
    onEvent() {},
    onNotAMember() {},
  });
  server.sockets[0].accept();
  server.sockets[0].emit({ type: 'ready', now: server.now });
  return { server, sockets: server.sockets, onDrop, close };
}

test('the token goes in the first message, never in the address', async () => {
  const { sockets } = await connect();
  expect(sockets).toMatchObject([
    { url: 'wss://api.splitstep.test/clubs/harbor/live', sent: [{ token: 'ana-access' }] },
  ]);
});

test('beats keep a socket, and silence replaces it', async () => {
  const { server, sockets, onDrop } = await connect();
  for (let beat = 0; beat < 5; beat++) {
    await jest.advanceTimersByTimeAsync(BEAT_MS);
    sockets[0].emit({ type: 'beat', now: server.now });
  }
  expect(onDrop).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(3 * BEAT_MS);
  expect(onDrop).toHaveBeenCalledTimes(1);
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('the wait doubles with each failure up to a limit, and starts over once connected', async () => {
  const { server, sockets } = await connect();
  async function expectWaitOfUpTo(longest: number) {
    const droppedAt = Date.now();
    sockets.at(-1).drop();
    await jest.advanceTimersToNextTimerAsync();
    expect(Date.now() - droppedAt).toBeGreaterThanOrEqual(longest / 2);
    expect(Date.now() - droppedAt).toBeLessThanOrEqual(longest);
  }
  for (const seconds of [1, 2, 4, 8, 16, 20, 20]) await expectWaitOfUpTo(seconds * 1000);
  sockets.at(-1).emit({ type: 'ready', now: server.now });
  await expectWaitOfUpTo(1000);
});

test('an expired token is refreshed and the socket reopened, with nothing shown', async () => {
  const { sockets, onDrop } = await connect({
    refreshTokens: () => ({ accessToken: 'renewed', refreshToken: 'next' }),
  });
  sockets[0].drop(liveCloseCodes.unauthenticated);
  await jest.advanceTimersByTimeAsync(0);
  sockets[1].accept();
  expect(sockets[1].sent).toEqual([{ token: 'renewed' }]);
  expect(onDrop).not.toHaveBeenCalled();
});

test('a rejected socket signs the player out only once the refresh is refused', async () => {
  const { server, sockets } = await connect({ refreshTokens: () => refuse('unauthenticated') });
  server.isDown = true;
  sockets[0].drop(liveCloseCodes.unauthenticated);
  await jest.advanceTimersByTimeAsync(2000);
  expect(useSession.getState().user).toEqual(ana.user);

  server.isDown = false;
  sockets[1].drop(liveCloseCodes.unauthenticated);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(useSession.getState().user).toBeNull();
  expect(sockets).toHaveLength(2);
});

test('a closed channel opens no more sockets', async () => {
  const { sockets, close } = await connect();
  sockets[0].drop();
  close();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sockets).toHaveLength(1);
});
