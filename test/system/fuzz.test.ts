import { once } from 'node:events';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { endpoints } from '@splitstep/shared/api/endpoints';
import { livePath, routeNames, routes, type RouteName } from '@splitstep/shared/api/routes';
import { errorReply, id } from '@splitstep/shared/api/schemas/common';
import { liveCloseCodes } from '@splitstep/shared/api/values';
import { limits } from '../../server/limits';
import { auditBooks } from '../../server/services/audit/audit';
import { backendForFile } from '../support/backendForFile';
import { createClub } from '../support/club';
import { snapshotTables } from '../support/databaseSnapshot';
import { populateClub } from '../support/populatedClub';
import { SAMPLE_CLUB } from '../support/sampleClub';
import { buildValidRequest } from '../support/validRequests';
import { EDGE_VALUES, generateRequests, SEED } from './generatedInput';

const MESSAGE_TOO_BIG = 1009;

// One player sends every request, and a 429 would hide the reply under test.
vi.spyOn(limits, 'callsPerPlayer', 'get').mockReturnValue(1_000_000);
const backend = await backendForFile();
const createScenario = async () => populateClub(await createClub(backend, SAMPLE_CLUB));

/** A lone surrogate has no URL encoding, so it is sent as the invalid UTF-8 of U+D800. */
function encodeUrlValue(value: unknown): string {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

function sendRequest(name: RouteName, request: object, token: string) {
  const { method, path } = routes[name];
  const fields = { ...request };
  const url =
    backend.url +
    path.replace(/:(\w+)/g, (_match, parameter) => {
      delete fields[parameter];
      // An empty segment would address a different route.
      return encodeUrlValue(request[parameter]) || '%20';
    });
  const headers = { authorization: `Bearer ${token}` };
  if (method !== 'GET') return fetch(url, { method, headers, body: JSON.stringify(fields) });

  const query = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => `${field}=${encodeUrlValue(value)}`);
  return fetch(`${url}?${query.join('&')}`, { headers });
}

/** Omits `rate_limits`, which counts rejected sign-in attempts by design. */
const snapshotData = async () => ({ ...(await snapshotTables(backend.db)), rate_limits: [] });

function passesValidation(name: RouteName, request: object): boolean {
  const parameterNames = routes[name].path.match(/(?<=:)\w+/g) ?? [];
  return (
    parameterNames.every((parameter) => id.safeParse(request[parameter]).success) &&
    endpoints[name].input.safeParse(request).success
  );
}

function listRequests(name: RouteName, scenario) {
  const idsOfOtherTypes = [scenario.owner.id, scenario.ids.product];
  return generateRequests(name, buildValidRequest(name, scenario), idsOfOtherTypes);
}

/** Sends `request`, asserts a success or a well-formed 4xx, and returns the status. */
async function expectNoServerError(name: RouteName, request: object, { owner }): Promise<number> {
  const description = JSON.stringify(request).slice(0, 500);
  const response = await sendRequest(name, request, owner.token());
  expect(response.status, description).toBeLessThan(500);
  const body = await response.json();
  if (!response.ok) expect(errorReply.safeParse(body).success, description).toBe(true);
  return response.status;
}

const sharedScenario = await createScenario();
const inputRoutes = routeNames.filter((name) => listRequests(name, sharedScenario).length > 0);
const readRoutes = inputRoutes.filter((name) => routes[name].method === 'GET');
const writeRoutes = inputRoutes.filter((name) => routes[name].method !== 'GET');

describe('generated requests', () => {
  test.each(readRoutes)('to %s cause no server error and change nothing', async (name) => {
    const initialData = await snapshotData();
    for (const request of listRequests(name, sharedScenario)) {
      await expectNoServerError(name, request, sharedScenario);
    }
    expect(await snapshotData()).toEqual(initialData);
  });

  test.each(writeRoutes)(
    'to %s that violate the schema get a 4xx and change nothing',
    async (name) => {
      const initialData = await snapshotData();
      for (const request of listRequests(name, sharedScenario)) {
        if (passesValidation(name, request)) continue;
        expect(await expectNoServerError(name, request, sharedScenario)).toBeGreaterThanOrEqual(
          400,
        );
      }
      expect(await snapshotData()).toEqual(initialData);
    },
  );

  // These reach the services, and some are legitimate, such as an unusual name.
  test.each(writeRoutes)('to %s that pass the schema change data only on success', async (name) => {
    const scenario = await createScenario();
    let previousData = await snapshotData();
    for (const request of listRequests(name, scenario)) {
      if (!passesValidation(name, request)) continue;
      const status = await expectNoServerError(name, request, scenario);
      const data = await snapshotData();
      if (status >= 400) expect(data, JSON.stringify(request)).toEqual(previousData);
      previousData = data;
    }
  });

  test('leave the audit clean', async () => {
    expect(await auditBooks(backend.context())).toEqual([]);
  });
});

describe('the live socket', () => {
  const { club, owner } = sharedScenario;

  async function getCloseCode(clubId: string, firstMessage: string | Uint8Array): Promise<number> {
    const socket = new WebSocket(backend.url + livePath(clubId));
    await once(socket, 'open');
    socket.send(firstMessage);
    const [closeCode] = await once(socket, 'close');
    return closeCode;
  }

  test('closes on a generated first message and changes nothing', async () => {
    const initialData = await snapshotData();
    const randomMessage = fc.oneof(fc.uint8Array(), fc.json(), fc.string({ unit: 'binary' }));
    const messages = [
      ...EDGE_VALUES.map((token) => JSON.stringify({ token })),
      ...fc.sample(randomMessage, { seed: SEED, numRuns: 50 }),
      '['.repeat(1000) + ']'.repeat(1000),
    ];
    for (const message of messages) {
      expect(await getCloseCode(club.id, message)).toBeOneOf([
        liveCloseCodes.unauthenticated,
        MESSAGE_TOO_BIG,
      ]);
    }
    expect(await snapshotData()).toEqual(initialData);
  });

  test('closes on a generated club id', async () => {
    const validMessage = JSON.stringify({ token: owner.token() });
    for (const clubId of EDGE_VALUES.map(encodeUrlValue)) {
      expect(await getCloseCode(clubId, validMessage)).toBe(liveCloseCodes.notAMember);
    }
  });
});
