import { sql } from 'kysely';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { liveCloseCodes } from '@splitstep/shared/api/values';
import { backendForFile } from '../../test/support/backendForFile';
import { call, outcomes, send } from '../../test/support/client';
import { createClub } from '../../test/support/club';
import { whileMemberIsLocked } from '../../test/support/locks';
import { limits } from '../limits';
import { trustProxies } from '../network';

const backend = await backendForFile();
const club = await createClub(backend);

afterEach(() => vi.restoreAllMocks());

test('a database outage answers 503, even mid-transaction, and the server recovers', async () => {
  const ana = await club.addMember({ credit: 500 });
  let inFlight;

  await whileMemberIsLocked(backend, ana, async (untilWaiting) => {
    inFlight = outcomes([ana.call('createTopUp', { amount: 100 })]);
    const [pid] = await untilWaiting();
    await sql`select pg_terminate_backend(${pid})`.execute(backend.db);
    await inFlight;
  });
  await backend.setDatabaseDown(true);
  const during = await outcomes([
    ana.call('getHealth'),
    ana.call('getWallet'),
    ana.call('requestCode', { email: ana.email }),
    ana.call('refreshTokens', ana.tokens),
  ]);
  await backend.setDatabaseDown(false);

  expect([...(await inFlight), ...during]).toEqual(Array(5).fill('unavailable'));
  await expect.poll(() => outcomes([ana.call('getHealth')])).toEqual(['ok']);
  expect(await ana.credit()).toBe(500);
  await expect.poll(async () => (await ana.watch()).socket.readyState, { interval: 200 }).toBe(1);
});

test('closing answers the request in hand and says goodbye to sockets', async () => {
  const ana = await club.addMember();
  const server = await backend.addServer();
  const { closed } = await ana.watch(server.url);
  const request = { clubId: club.id, amount: 100 };
  let inFlight, closing;

  await whileMemberIsLocked(backend, ana, async (untilWaiting) => {
    inFlight = call(server.url, 'createTopUp', request, { token: ana.token() });
    await untilWaiting();
    closing = server.close();
    expect(await closed).toBe(1001);
  });

  expect((await inFlight).checkout.amount).toBe(100);
  await closing;
});

test('the log holds no address, code or token, whatever an error quotes', async () => {
  const ana = await club.addMember({ name: 'Ana Secreta' });
  let code;
  const server = await backend.addServer({
    mailer: {
      send: ({ to, subject }) => {
        code = subject.slice(0, 6);
        const response = `550 <${to}> refused "${subject}" for ${ana.token()}`;
        return Promise.reject(Object.assign(new Error(response), { response, rejected: [to] }));
      },
    },
  });

  await outcomes([call(server.url, 'requestCode', { email: ana.email })]);
  for (const mistake of [
    sql`insert into users (email, name, created_at) values (${ana.email}, ${ana.name}, now())`,
    sql`update users set language = null where id = ${ana.id}`,
    sql`select ${ana.name}::integer`,
  ]) {
    await mistake.execute(backend.db).catch((err) => backend.context().log.error({ err }, 'oops'));
  }

  const codes = backend.logLines.map((line) => JSON.parse(line).err?.code);
  expect(codes).toEqual(expect.arrayContaining(['23505', '23502', '22P02']));
  expect(backend.logLines.join()).toContain('550 [hidden] refused');
  for (const secret of [ana.email, ana.name, ana.token().slice(-20), code]) {
    expect(backend.logLines.join()).not.toContain(secret);
  }
});

describe('limits', () => {
  function serverWith(changes) {
    for (const [name, value] of Object.entries({ rateWindowSeconds: 600, ...changes })) {
      vi.spyOn(limits, name, 'get').mockReturnValue(value);
    }
    return backend.addServer({ trustProxy: trustProxies('1') });
  }

  test('slow down one player and not their neighbour', async () => {
    const { url } = await serverWith({ callsPerPlayer: 2, callsPerNetwork: 1 });
    const [ana, ben] = await club.addMembers(2);
    const replies = [];

    for (const player of [ana, ana, ana, ben]) {
      replies.push(await send(url, 'getMe', {}, { token: player.token() }));
    }

    expect(replies.map(({ status }) => status)).toEqual([200, 200, 429, 200]);
    expect(Number(replies[2].headers.get('retry-after'))).toBeGreaterThan(0);
    expect(await (await ana.watch(url)).closed).toBe(liveCloseCodes.overLimit);
  });

  test('slow down one network and not another', async () => {
    const { url } = await serverWith({ callsPerNetwork: 2 });
    const statuses = [];

    for (const caller of ['2001:db8::1', '2001:db8::2', '2001:db8::3', '2001:db8:1::1']) {
      const headers = { 'x-forwarded-for': caller };
      statuses.push((await fetch(`${url}/health`, { headers })).status);
    }

    expect(statuses).toEqual([200, 200, 429, 200]);
  });

  test('close a socket too many, and one that says too much', async () => {
    const ana = await club.addMember();
    const open = () => ana.watch();
    const [chatty, wordy] = await Promise.all(
      Array.from({ length: limits.socketsPerPlayer }, open),
    );

    expect(await (await open()).closed).toBe(liveCloseCodes.overLimit);
    chatty.socket.send('{}');
    wordy.socket.send('x'.repeat(limits.socketMessageBytes + 1));
    expect([await chatty.closed, await wordy.closed]).toEqual([liveCloseCodes.overLimit, 1009]);
  });
});
