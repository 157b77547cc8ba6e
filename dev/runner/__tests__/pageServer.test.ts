import { afterEach, beforeEach, expect, test } from 'vitest';
import { createSmtpMailer } from '../../../server/adapters/smtpMailer';
import { createScratchDatabase } from '../../../test/support/scratchDatabase';
import { startPageServer } from '../pageServer';
import { startStandIns } from '../standIns';
import { openStateStore } from '../stateStore';

const SETTINGS = { host: '127.0.0.1', page: { port: 0 }, app: { url: 'http://localhost' } };
const PRODUCT = { productId: 'checkout-1', amount: 4000, currency: 'USD' };

let database, stateStore, standIns, pageServer;

async function startServices() {
  stateStore = await openStateStore(database.url);
  standIns = await startStandIns(stateStore);
  pageServer = await startPageServer(SETTINGS, standIns);
}

const stopServices = () =>
  Promise.all([pageServer.close(), standIns.smtp.close(), stateStore.close()]);

const getUrl = (path) => `http://127.0.0.1:${pageServer.port}${path}`;
const getState = async () => (await fetch(getUrl('/state'))).json();
const postJson = (path, body) =>
  fetch(getUrl(path), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });

beforeEach(async () => {
  database = await createScratchDatabase();
  await startServices();
});

afterEach(async () => {
  await stopServices();
  await database.drop();
});

test('the state includes the code of a sign-in mail', async () => {
  const mailer = createSmtpMailer(standIns.smtp.url, 'hello@splitstep.test');

  await mailer.send({ to: 'ana@demo.test', subject: '123456 is your code', text: '123456' });

  expect((await getState()).messages).toMatchObject([
    { recipient: 'ana@demo.test', signInCode: '123456' },
  ]);
});

test('a requested decline applies to the next purchase only', async () => {
  await standIns.processor.gateway.announce(PRODUCT);

  await postJson('/card', { decline: true });

  expect(standIns.processor.purchase(PRODUCT.productId).status).toBe('declined');
  expect(standIns.processor.purchase(PRODUCT.productId).status).toBe('approved');
});

test('the clock does not move backward', async () => {
  expect((await postJson('/clock', { minutes: -5 })).status).toBe(400);
  expect((await getState()).offsetMinutes).toBe(0);
});

test('the clock offset survives a restart', async () => {
  const { now: timeBeforeRestart } = await (await postJson('/clock', { minutes: 1440 })).json();

  await stopServices();
  await startServices();

  const state = await getState();
  expect(state.offsetMinutes).toBe(1440);
  expect(Date.parse(state.now)).toBeGreaterThanOrEqual(Date.parse(timeBeforeRestart));
});

test('a card charge survives a restart', async () => {
  await standIns.processor.gateway.announce(PRODUCT);
  const { receipt } = standIns.processor.purchase(PRODUCT.productId);

  await stopServices();
  await startServices();

  expect(await standIns.processor.gateway.verify(receipt)).toMatchObject(PRODUCT);
});
