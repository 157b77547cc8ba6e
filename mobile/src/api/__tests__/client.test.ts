import { refuse } from '@splitstep/shared/api/errors';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { API_URL, NO_REPLY } from '../../../../test/app/support/network';
import { accountOf, scriptServer } from '../../../../test/app/support/scriptedServer';
import { localTokenStore as tokenStore } from '../../../../test/standIns/localTokenStore';
import { beginSession, useSession } from '../../stores/session';
import { api, connectApi, credentials } from '../client';
import { describeFailure } from '../failureMessage';

const ana = accountOf('ana');
const renewed = { accessToken: 'renewed-access', refreshToken: 'renewed-refresh' };
const booking = { clubId: 'harbor', id: 'booking' };
const needsRenewedToken = ({ token }) =>
  token === renewed.accessToken ? ana.user : refuse('unauthenticated');

beforeEach(async () => {
  beginSession(ana.user);
  await tokenStore.save({ current: ana.tokens, retired: [] });
  await connectApi({ apiUrl: API_URL, tokenStore });
});

describe('tokens', () => {
  test('five calls that get 401 together share one refresh and all succeed', async () => {
    const server = scriptServer({ getMe: needsRenewedToken, refreshTokens: () => renewed });
    const replies = await Promise.all(Array.from({ length: 5 }, () => api('getMe', {})));
    expect(replies).toEqual(Array(5).fill(ana.user));
    expect(server.callsTo('refreshTokens')).toHaveLength(1);
    expect((await tokenStore.load()).current).toEqual(renewed);
  });

  test.each([
    ['is lost', () => Promise.reject(NO_REPLY)],
    ['is a 500', () => refuse('server_error')],
    ['is a 429', () => refuse('rate_limited')],
  ])('the player stays signed in when the refresh reply %s', async (_, refreshTokens) => {
    const server = scriptServer({ getMe: needsRenewedToken, refreshTokens });
    await expect(api('getMe', {})).rejects.toThrow();
    expect((await tokenStore.load()).current).toEqual(ana.tokens);

    server.answers.refreshTokens = () => renewed;
    expect(await api('getMe', {})).toEqual(ana.user);
    expect(useSession.getState().user).toEqual(ana.user);
  });

  test('a refused refresh signs the player out', async () => {
    scriptServer({ getMe: needsRenewedToken, refreshTokens: () => refuse('unauthenticated') });
    await expect(api('getMe', {})).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(useSession.getState().user).toBeNull();
    expect((await tokenStore.load()).current).toBeNull();
  });

  test("one player's late call is never repeated as the next player", async () => {
    const ben = accountOf('ben');
    const server = scriptServer({
      async updateMe() {
        await credentials().retire();
        await credentials().adopt(ben.tokens);
        refuse('unauthenticated');
      },
    });
    await expect(api('updateMe', { name: 'Ana' })).rejects.toThrow();
    expect(server.callsTo('updateMe')).toHaveLength(1);
    expect((await tokenStore.load()).current).toEqual(ben.tokens);
  });
});

describe('idempotency keys', () => {
  test('a write keeps its key until it is answered', async () => {
    const server = scriptServer({ cancelBooking: () => refuse('server_error') });
    await expect(api('cancelBooking', booking)).rejects.toMatchObject({ kind: 'server' });
    server.answers.cancelBooking = () => ({});
    await api('cancelBooking', booking);
    await api('cancelBooking', booking);

    const [failed, retried, fresh] = server.callsTo('cancelBooking').map(({ key }) => key);
    expect(retried).toBe(failed);
    expect(fresh).not.toBe(failed);
  });

  test('a write made again after it was undone is a new action', async () => {
    const server = scriptServer({
      addGuests: () => Promise.reject(NO_REPLY),
      removeGuest: () => ({}),
    });
    const add = () => expect(api('addGuests', { ...booking, guestIds: ['jo'] })).rejects.toThrow();
    await add();
    await api('removeGuest', { ...booking, userId: 'jo' });
    await add();
    expect(new Set(server.callsTo('addGuests').map(({ key }) => key)).size).toBe(2);
  });
});

describe('failures', () => {
  test('a refusal is worded from its code and details', async () => {
    scriptServer({ createOrder: () => refuse('out_of_stock', { count: 1 }) });
    expect(await api('createOrder', { clubId: 'harbor', lines: [] }).catch(describeFailure)).toBe(
      'Only 1 left',
    );
  });

  test('a Wi-Fi login page counts as unreachable, and is not taken for data', async () => {
    axios.defaults.adapter = async (config) => ({
      status: 200,
      data: '<html>',
      headers: {},
      config,
    });
    await expect(api('getMe', {})).rejects.toMatchObject({ kind: 'unreachable' });
    expect(onlineManager.isOnline()).toBe(false);
  });

  test('an id from a link stays one part of the path', async () => {
    const server = scriptServer({ getBooking: () => ({}) });
    await api('getBooking', { clubId: 'harbor', id: '../wallet?x' });
    expect(server.callsTo('getBooking')[0].request.id).toBe('..%2Fwallet%3Fx');
  });
});
