import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import axios from 'axios';
import { DateTime } from 'luxon';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { stringify } from 'yaml';
import { livePath } from '@splitstep/shared/api/routes';
import { clubFile } from '../support/clubFile';
import { snapshotTables } from '../support/databaseSnapshot';
import { whileMemberIsLocked } from '../support/locks';
import { serveOnFreePort } from '../support/serveOnFreePort';
import { createDeployment, runCommand } from './deployment';

vi.setConfig({ testTimeout: 180_000, hookTimeout: 180_000 });

const GOING_AWAY = 1001;
const CLUB = clubFile();
const PLAY_DATE = DateTime.now().setZone(CLUB.timezone).plus({ days: 3 }).toISODate();

let deployment, server;
beforeAll(async () => {
  await runCommand('npm', ['run', 'build']);
  deployment = await createDeployment();
  const clubFilePath = join(deployment.directory, 'club.yaml');
  await writeFile(clubFilePath, stringify(CLUB));
  await deployment.runClubCommand('apply', clubFilePath);
  server = await deployment.startServer();
});
afterAll(() => deployment?.destroy());

async function createEmptyDeployment() {
  const emptyDeployment = await createDeployment();
  onTestFinished(emptyDeployment.destroy);
  return emptyDeployment;
}

/** An HTTPS client that trusts only the server's certificate and resolves to the reply body. */
function createClient({ url, certificate }, accessToken?: string) {
  const client = axios.create({
    baseURL: url,
    httpsAgent: new Agent({ ca: certificate }),
    proxy: false,
    headers: { authorization: accessToken && `Bearer ${accessToken}` },
  });
  client.interceptors.response.use((response) => response.data);
  return client;
}

/** Signs a new player in with the code received by SMTP, and joins the club by its code. */
async function signUpMember() {
  const email = `${randomUUID().slice(0, 8)}@players.test`;
  await createClient(server).post('/auth/otp/request', { email });
  const code = deployment.smtp.latestCode(email);
  const { user, ...tokens } = await createClient(server).post('/auth/otp/verify', { email, code });
  const client = createClient(server, tokens.accessToken);
  const [club] = (await client.get('/clubs', { params: { q: CLUB.joinCode } })).items;
  await client.post(`/clubs/${club.id}/join`, { joinCode: CLUB.joinCode });
  return { ...user, ...tokens, code, client, clubId: club.id };
}

async function holdCourt({ client, clubId }, time: string) {
  const [court] = (await client.get(`/clubs/${clubId}/courts`)).items;
  const start = DateTime.fromSQL(`${PLAY_DATE} ${time}`, { zone: CLUB.timezone }).toISO();
  return client.post(`/clubs/${clubId}/bookings`, {
    type: 'court',
    courtId: court.id,
    start,
    minutes: 60,
  });
}

const payCheckout = ({ client, clubId }, checkout, choice) =>
  client.post(`/clubs/${clubId}/checkouts/${checkout.id}/pay`, choice);

const getCredit = async ({ client, clubId }) =>
  (await client.get(`/clubs/${clubId}/wallet`)).credit;

async function openLiveSocket({ url, certificate }, { clubId, accessToken }) {
  const socket = new WebSocket(url.replace('https:', 'wss:') + livePath(clubId), {
    ca: certificate,
  });
  onTestFinished(() => socket.terminate());
  const events = [];
  socket.on('message', (data) => events.push(JSON.parse(String(data))));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: accessToken }));
  await expect.poll(() => events.map(({ type }) => type)).toContain('ready');
  return { events, closeCode: once(socket, 'close').then(([code]) => code) };
}

describe('a club on the built server', () => {
  test('sells desk credit, takes a booking, refunds it after a closure and audits clean', async () => {
    const ana = await signUpMember();
    const { events } = await openLiveSocket(server, await signUpMember());
    const listClaimKinds = () =>
      events.flatMap(({ changes = [] }) => changes.map(({ kind }) => kind));

    await deployment.runClubCommand('credit', CLUB.slug, ana.email, '50');
    const { booking, checkout } = await holdCourt(ana, '10:00');
    await payCheckout(ana, checkout, { method: 'credit' });
    expect(await getCredit(ana)).toBe(10_00);
    await expect.poll(listClaimKinds).toContain('booking');

    const closure = `padel-1 --date ${PLAY_DATE} --from 09:00 --to 12:00 --reason Rain --yes`;
    await deployment.runClubCommand('close', CLUB.slug, ...closure.split(' '));
    expect(await ana.client.get(`/clubs/${ana.clubId}/bookings/${booking.id}`)).toMatchObject({
      status: 'cancelled',
      payments: [{ refunds: [{ amount: 40_00, reason: 'club' }] }],
    });
    expect(await getCredit(ana)).toBe(50_00);
    await expect.poll(listClaimKinds).toContain('closure');
    await expect.poll(() => deployment.smtp.mailsTo(ana.email).at(-1).text).toContain('$40.00');

    expect(await deployment.runClubCommand('audit')).toContain('The audit is clean');
  });

  test('rejects a card receipt', async () => {
    const ana = await signUpMember();
    const { checkout } = await holdCourt(ana, '13:00');

    await expect(
      payCheckout(ana, checkout, { method: 'card', receipt: 'rcpt_1' }),
    ).rejects.toMatchObject({
      response: { status: 422, data: { error: { code: 'card_not_accepted' } } },
    });
  });

  test('does not serve plain HTTP', async () => {
    await expect(fetch(`${server.url.replace('https:', 'http:')}/health`)).rejects.toThrow();
  });

  test('logs no address, sign-in code or token', async () => {
    const { email, code, accessToken, refreshToken } = await signUpMember();

    for (const secret of [email, code, accessToken, refreshToken]) {
      expect(server.logLines.join()).not.toContain(secret);
    }
  });
});

describe('start-up', () => {
  test('exits with code 1 and names every invalid setting', async () => {
    await expect(deployment.startServer({ JWT_SECRET: 'short', SMTP_URL: '' })).rejects.toThrow(
      /Exit code 1\n.*JWT_SECRET.*SMTP_URL/s,
    );
  });

  test('migrates an empty database once when two processes start together', async () => {
    const { startServer, db } = await createEmptyDeployment();
    const servers = await Promise.all([startServer(), startServer()]);

    for (const startedServer of servers) {
      expect(await createClient(startedServer).get('/health')).toEqual({ status: 'ok' });
    }
    const listMigrations = (database) =>
      database.selectFrom('migrations').select('name').orderBy('id').execute();
    expect(await listMigrations(db)).toEqual(await listMigrations(deployment.db));
  });
});

describe('SIGTERM', () => {
  test('closes sockets, answers the request in progress and exits with code 0', async () => {
    const stoppingServer = await deployment.startServer();
    const ana = await signUpMember();
    const { closeCode } = await openLiveSocket(stoppingServer, ana);
    const client = createClient(stoppingServer, ana.accessToken);

    let reply;
    await whileMemberIsLocked(deployment, ana, async (untilWaiting) => {
      reply = holdCourt({ ...ana, client }, '15:00');
      await untilWaiting();
      stoppingServer.sendSigterm();
      expect(await closeCode).toBe(GOING_AWAY);
    });

    expect((await reply).booking.status).toBe('pending');
    expect(await stoppingServer.exitCode).toBe(0);
  });

  test('lets a push to PUSH_GATEWAY_URL finish, so that it is not sent again', async () => {
    const gateway = await serveOnFreePort(() => {});
    onTestFinished(gateway.close);
    // Any process may take the job, so the one with the gateway must be the only one running.
    server.sendSigterm();
    await server.exitCode;
    server = await deployment.startServer({ PUSH_GATEWAY_URL: gateway.url });
    onTestFinished(async () => {
      server = await deployment.startServer();
    });
    const { client } = await signUpMember();
    await client.patch('/me/notification-prefs', {
      deviceToken: 'device-1',
      devicePlatform: 'ios',
    });

    const pushRequest = once(gateway.server, 'request');
    await deployment.runClubCommand('announce', CLUB.slug, 'Half-price tees', '--offer');
    const [request, response] = await pushRequest;
    expect(await json(request)).toMatchObject({ notifications: [{ tokens: ['device-1'] }] });
    server.sendSigterm();
    await expect.poll(() => server.logLines.join()).toContain('"stopping"');
    response.end(JSON.stringify({ logs: [] }));

    expect(await server.exitCode).toBe(0);
    expect(await deployment.db.selectFrom('pgboss.job').select('name').execute()).toEqual([]);
  });
});

test('a pg_dump backup restores completely, audits clean and serves requests', async () => {
  const ana = await signUpMember();
  await deployment.runClubCommand('credit', CLUB.slug, ana.email, '100');
  await payCheckout(ana, (await holdCourt(ana, '17:00')).checkout, { method: 'credit' });

  const restored = await createEmptyDeployment();
  const dumpFile = join(restored.directory, 'splitstep.dump');
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpFile}`, deployment.databaseUrl]);
  await runCommand('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${restored.databaseUrl}`,
    dumpFile,
  ]);

  expect(await snapshotTables(restored.db)).toEqual(await snapshotTables(deployment.db));
  expect(await restored.runClubCommand('audit')).toContain('The audit is clean');
  const restoredAna = {
    ...ana,
    client: createClient(await restored.startServer(), ana.accessToken),
  };
  await payCheckout(restoredAna, (await holdCourt(restoredAna, '18:00')).checkout, {
    method: 'credit',
  });
  expect(await getCredit(restoredAna)).toBe(20_00);
});
