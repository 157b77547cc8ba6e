import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { routeNames, routes, type RouteName } from '@splitstep/shared/api/routes';
import { limits } from '../../server/limits';
import { backendForFile } from '../support/backendForFile';
import { send } from '../support/client';
import { createClub } from '../support/club';
import { snapshotTables } from '../support/databaseSnapshot';
import { signInDevice } from '../support/player';
import { populateClub } from '../support/populatedClub';
import { SAMPLE_CLUB } from '../support/sampleClub';
import { buildValidRequest, getRouteResource } from '../support/validRequests';

const backend = await backendForFile();
const scenario = await populateClub(await createClub(backend, SAMPLE_CLUB));
const { owner, otherMember, ids } = scenario;

const otherClub = await createClub(backend, SAMPLE_CLUB);
const outsider = await otherClub.addMember();
await otherClub.admit(owner);
const signedOutDevice = await signInDevice(backend, owner.id);
await signedOutDevice.call('signOut', signedOutDevice.tokens);
const initialTables = await snapshotTables(backend.db);

const privateRoutes = routeNames.filter((name) => routes[name].access !== 'public');
const memberRoutes = routeNames.filter((name) => routes[name].access === 'member');
const bodyRoutes = routeNames.filter((name) => routes[name].method !== 'GET');
const recordRoutes = routeNames.filter(getRouteResource);
const personalRecordRoutes = recordRoutes.filter(
  (name) => !['program', 'openGame'].includes(getRouteResource(name)),
);

const sendValidRequest = (name: RouteName, token?: string, overrides = {}) =>
  send(backend.url, name, { ...buildValidRequest(name, scenario), ...overrides }, { token });

function sendRawBody(name: RouteName, body: string) {
  const { method, path } = routes[name];
  const request = buildValidRequest(name, scenario);
  const url = backend.url + path.replace(/:(\w+)/g, (_match, parameter) => request[parameter]);
  return fetch(url, { method, body, headers: { authorization: `Bearer ${owner.token()}` } });
}

async function expectError(response: Response, status: number, code: string) {
  expect({ status: response.status, body: await response.json() }).toEqual({
    status,
    body: { error: expect.objectContaining({ code }) },
  });
}

describe('access control', () => {
  test.each(privateRoutes)('%s rejects a request without a token', async (name) => {
    await expectError(await sendValidRequest(name), 401, 'unauthenticated');
  });

  test.each(privateRoutes)("%s rejects a signed-out device's token", async (name) => {
    await expectError(
      await sendValidRequest(name, signedOutDevice.token()),
      401,
      'unauthenticated',
    );
  });

  test.each(memberRoutes)("%s rejects another club's member", async (name) => {
    await expectError(await sendValidRequest(name, outsider.token()), 403, 'not_a_member');
  });

  test.each(personalRecordRoutes)("%s does not find another player's record", async (name) => {
    await expectError(await sendValidRequest(name, otherMember.token()), 404, 'not_found');
  });

  test.each(recordRoutes)("%s does not find a record under another club's path", async (name) => {
    const response = await sendValidRequest(name, owner.token(), { clubId: otherClub.id });
    await expectError(response, 404, 'not_found');
  });

  test.each(recordRoutes)('%s does not find an unknown id', async (name) => {
    const response = await sendValidRequest(name, owner.token(), { id: randomUUID() });
    await expectError(response, 404, 'not_found');
  });

  test.each([
    ['createBooking', 'unknown_court'],
    ['buyPack', 'not_found'],
    ['subscribe', 'not_found'],
  ])("%s does not sell another club's item", async (name, code) => {
    const response = await sendValidRequest(name, owner.token(), { clubId: otherClub.id });
    await expectError(response, 404, code);
  });

  test('joinOpenGame does not find a private booking', async () => {
    const response = await sendValidRequest('joinOpenGame', otherMember.token(), {
      id: ids.booking,
    });
    await expectError(response, 404, 'not_found');
  });
});

describe('request bodies', () => {
  test.each(bodyRoutes)('%s rejects malformed JSON', async (name) => {
    await expectError(await sendRawBody(name, '{"unclosed":'), 400, 'invalid_input');
  });

  test.each(bodyRoutes)('%s rejects JSON that is not an object', async (name) => {
    for (const body of ['[]', 'null', '"text"']) {
      await expectError(await sendRawBody(name, body), 400, 'invalid_input');
    }
  });

  test.each(bodyRoutes)('%s rejects deeply nested JSON', async (name) => {
    const body = `{"nested":${'['.repeat(5000)}${']'.repeat(5000)}}`;
    await expectError(await sendRawBody(name, body), 400, 'invalid_input');
  });

  test.each(bodyRoutes)('%s rejects an oversized body', async (name) => {
    const body = JSON.stringify({ padding: 'x'.repeat(limits.bodyBytes) });
    await expectError(await sendRawBody(name, body), 413, 'too_large');
  });
});

test('the rejected requests above changed no data', async () => {
  expect(await snapshotTables(backend.db)).toEqual(initialTables);
});
