import AsyncStorage from '@react-native-async-storage/async-storage';
import { refuse } from '@splitstep/shared/api/errors';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../mobile/src/api/queryClient';
import { ConnectionBanner } from '../../mobile/src/features/status/ConnectionBanner';
import { signOut, useStage, useVerifyCode } from '../../mobile/src/hooks/account';
import { useActiveClub, useJoinClub } from '../../mobile/src/hooks/clubs';
import { useClubWrite } from '../../mobile/src/hooks/clubWrite';
import { useNow } from '../../mobile/src/hooks/now';
import { useClubQuery } from '../../mobile/src/hooks/reads';
import { useWallet } from '../../mobile/src/hooks/wallet';
import { i18n } from '../../mobile/src/i18n';
import { switchClub } from '../../mobile/src/stores/session';
import { NO_REPLY } from './support/network';
import { elapse, preparePhone } from './support/phone';
import { accountOf, clubNamed, scriptServer } from './support/scriptedServer';

jest.useFakeTimers();

const walletOf = (credit: number) => ({ credit, packs: [], subscriptions: [] });
const CREDIT = { harbor: 1234, lakeside: 5678 };

const useApp = () => ({
  stage: useStage(),
  club: useActiveClub()?.id,
  credit: useWallet().data?.credit,
  taken: useClubQuery('availability', 'getAvailability', { date: '2027-03-01' }).data?.taken,
  now: useNow(),
  verify: useVerifyCode(),
  join: useJoinClub(),
  cancel: useClubWrite('cancelBooking', ['wallet']),
});

async function startApp(answers = {}) {
  const server = scriptServer({
    getWallet: ({ request }) => walletOf(CREDIT[request.clubId]),
    getAvailability: () => ({ taken: { court: '..' } }),
    ...answers,
  });
  const phone = await preparePhone(accountOf('ana'));
  const shown = [];
  const wrapper = ({ children }) => (
    <phone.wrapper>
      <ConnectionBanner />
      {children}
    </phone.wrapper>
  );
  async function launch() {
    const { result } = renderHook(() => shown.push(useApp()), { wrapper });
    await waitFor(() => expect(result.current).not.toBeNull());
    await elapse();
  }
  async function goLive() {
    await act(async () => server.sockets.at(-1).emit({ type: 'ready', now: server.now }));
    await elapse();
  }
  async function setConnected(isConnected: boolean) {
    server.isDown = !isConnected;
    await act(async () => phone.connectivity.set(isConnected));
    await elapse();
  }

  await launch();
  await goLive();
  return { server, phone, shown, app: () => shown.at(-1), launch, goLive, setConnected };
}

const storedOnPhone = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

describe('accounts and clubs', () => {
  test('after an offline sign-out, the next player gets nothing of the first', async () => {
    const { server, shown, app, setConnected } = await startApp();
    await elapse(2000);
    expect(await storedOnPhone()).toContain('credit');

    await setConnected(false);
    await act(signOut);
    await elapse(2000);
    expect(app().stage).toBe('signedOut');
    expect(await storedOnPhone()).not.toMatch(/credit|ana@/);

    shown.splice(0, shown.length - 1);
    const ben = accountOf('ben');
    server.isDown = false;
    server.answers.verifyCode = () => ({ ...ben.tokens, user: ben.user });
    server.answers.getWallet = () => walletOf(0);
    await act(async () => app().verify.mutate({ email: ben.user.email, code: '123456' }));
    await waitFor(() => expect(app()).toMatchObject({ stage: 'inClub', credit: 0 }));

    expect(shown.map(({ credit }) => credit)).not.toContain(CREDIT.harbor);
    expect(server.callsTo('signOut').at(-1).request).toEqual({ refreshToken: 'ana-refresh' });
    expect(await storedOnPhone()).not.toContain('ana-');
  });

  test('signing out removes cached data from storage immediately', async () => {
    await startApp();
    await elapse(2000);

    await act(signOut);
    await elapse();

    expect(await storedOnPhone()).not.toContain('credit');
  });

  test('a write that succeeds after sign-out leaves nothing in the cache', async () => {
    let resolveJoin;
    const { app } = await startApp({
      joinClub: () => new Promise((resolve) => (resolveJoin = resolve)),
    });
    await act(async () => app().join.mutate({ clubId: 'unlisted' }));
    await act(signOut);

    resolveJoin({ club: clubNamed('unlisted') });
    await elapse();

    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('unlisted');
  });

  test('a write that fails after sign-out offers no Retry', async () => {
    let rejectJoin;
    const { app } = await startApp({
      joinClub: () => new Promise((_, reject) => (rejectJoin = reject)),
    });
    await act(async () => app().join.mutate({ clubId: 'unlisted' }));
    await act(signOut);

    rejectJoin(NO_REPLY);
    await elapse();

    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('an offline sign-out reaches the server when the connection returns', async () => {
    const { phone, setConnected } = await startApp();
    await setConnected(false);
    await act(signOut);
    expect(await phone.tokenStore.load()).toEqual({ current: null, retired: ['ana-refresh'] });

    await setConnected(true);
    expect(await phone.tokenStore.load()).toEqual({ current: null, retired: [] });
  });

  test('a slow reply from one club is never shown under the club switched to', async () => {
    const slowReplies = [];
    const { shown, app } = await startApp({
      getWallet: ({ request }) =>
        request.clubId === 'harbor'
          ? new Promise((reply) => slowReplies.push(reply))
          : walletOf(CREDIT.lakeside),
    });
    act(() => switchClub('lakeside'));
    expect(app()).toMatchObject({ club: 'lakeside', credit: CREDIT.lakeside });

    slowReplies.forEach((reply) => reply(walletOf(CREDIT.harbor)));
    await elapse();
    expect(shown.map(({ credit }) => credit)).not.toContain(CREDIT.harbor);
  });

  test("the app takes up the player's stored language, and the phone's on sign-out", async () => {
    await startApp({ getMe: () => accountOf('ana', { language: 'es' }).user });
    expect(i18n.language).toBe('es');
    await act(signOut);
    expect(i18n.language).toBe('en');
  });
});

test('a double tap sends a write once', async () => {
  const { server, app } = await startApp({ cancelBooking: () => ({}) });
  const { cancel } = app();

  await act(async () => {
    cancel.mutate({ id: 'booking' });
    cancel.mutate({ id: 'booking' });
  });
  await elapse();

  expect(server.callsTo('cancelBooking')).toHaveLength(1);
});

describe('offline', () => {
  test("every club's wallet is readable from a cold start days later", async () => {
    const { app, launch, setConnected } = await startApp();
    await elapse(2000);
    await setConnected(false);
    expect(screen.getByText('Offline — last updated 9:00 AM')).toBeTruthy();

    screen.unmount();
    queryClient.clear();
    jest.setSystemTime(Date.now() + 5 * 86_400_000);
    await launch();
    expect(screen.getByText('Offline — last updated 9:00 AM, Mar 1')).toBeTruthy();
    expect(app()).toMatchObject({ credit: CREDIT.harbor, cancel: { disabled: true } });
    await act(async () => switchClub('lakeside'));
    expect(app().credit).toBe(CREDIT.lakeside);
  });

  test('upcoming bookings are stored for every joined club', async () => {
    await startApp({
      listBookings: ({ request }) => ({ items: [{ id: `${request.clubId}-booking` }] }),
    });

    await elapse(2000);

    expect(await storedOnPhone()).toContain('harbor-booking');
    expect(await storedOnPhone()).toContain('lakeside-booking');
  });

  test('the credit ledger is stored before the wallet screen is opened', async () => {
    await startApp({ listCreditEntries: () => ({ items: [{ id: 'ledger-entry' }] }) });

    await elapse(2000);

    expect(await storedOnPhone()).toContain('ledger-entry');
  });

  test('a write that times out takes the app offline and is not sent again by itself', async () => {
    const { server, app } = await startApp();
    server.isDown = true;
    await act(async () => app().cancel.mutate({ id: 'booking' }));
    await screen.findByText(/^Offline — last updated/);

    server.isDown = false;
    await elapse(1000);
    expect(screen.queryByText(/^Offline/)).toBeNull();
    expect(server.callsTo('cancelBooking')).toHaveLength(1);
  });

  test('Retry after a 500 repeats the write with its key, at its own club', async () => {
    const { server, app } = await startApp({ cancelBooking: () => refuse('server_error') });
    const onSuccess = jest.fn();
    await act(async () => app().cancel.mutate({ id: 'booking' }, { onSuccess }));
    await act(async () => switchClub('lakeside'));

    server.answers.cancelBooking = () => ({});
    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
    await elapse();
    const [first, second] = server.callsTo('cancelBooking');
    expect(first).toMatchObject({ key: expect.any(String), request: { clubId: 'harbor' } });
    expect(second).toEqual(first);
    expect(onSuccess).toHaveBeenCalledTimes(1);
  });
});

describe('live', () => {
  test('a socket that died in the background is replaced once, and the slot shows as taken', async () => {
    const { server, phone, app, goLive } = await startApp();
    await phone.setAppState('background');
    server.answers.getAvailability = () => ({ taken: { court: 'b.' } });
    await elapse(5000);

    await phone.setAppState('active');
    expect(screen.queryByText('Reconnecting…')).toBeNull();
    await goLive();
    expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
    expect(app().taken).toEqual({ court: 'b.' });
  });

  test('"Reconnecting…" shows for a dropped socket, and not for a club switch', async () => {
    const { server, goLive } = await startApp();
    await act(async () => switchClub('lakeside'));
    expect(screen.queryByText('Reconnecting…')).toBeNull();

    await act(async () => server.sockets.at(-1).drop());
    expect(screen.getByText('Reconnecting…')).toBeTruthy();
    await elapse(1000);
    await goLive();
    expect(screen.queryByText('Reconnecting…')).toBeNull();
  });

  test('a changed topic is refetched, and no other', async () => {
    const { server, app } = await startApp();
    const gridReads = server.callsTo('getAvailability').length;
    server.answers.getWallet = () => walletOf(1);
    server.sockets[0].emit({ type: 'changed', clubId: 'harbor', topics: ['wallet'] });
    await elapse();
    expect(app().credit).toBe(1);
    expect(server.callsTo('getAvailability')).toHaveLength(gridReads);
  });

  test('a player who is no longer a member moves to their other club', async () => {
    const { server, app } = await startApp();
    server.answers.listMyClubs = () => ({ items: [clubNamed('lakeside')] });
    await act(async () => server.sockets[0].drop(4403));
    await elapse();
    expect(app().club).toBe('lakeside');
  });

  test("the time follows the server's clock when it jumps", async () => {
    const { server, app } = await startApp();
    act(() => server.sockets[0].emit({ type: 'beat', now: '2027-03-09T10:00:00.000Z' }));
    expect(app().now).toBe('2027-03-09T10:00:00.000Z');
  });
});
