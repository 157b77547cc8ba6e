import { beforeAll, describe, expect, test } from 'vitest';
import { auditBooks } from '../../../server/services/audit/audit';
import { startBackend } from '../../../test/support/backend';
import { signInDevice } from '../../../test/support/player';
import { MAYA } from '../players';
import { seedDemo } from '../seed';

describe.each([
  ['at 00:05 on the day that daylight saving time starts', '2027-03-14T05:05:00.000Z'],
  ['at 23:50 on a league night, when the date in Madrid differs', '2027-12-30T04:50:00.000Z'],
])('the demo seeded %s', (_description, now) => {
  let backend, maya, harbor, sol;

  beforeAll(async () => {
    backend = await startBackend();
    return backend.stop;
  });

  beforeAll(async () => {
    backend.clock.set(now);
    await seedDemo(backend.context(), backend.processor, 'http://localhost/pictures');
    await backend.catchUp();
    const user = await backend.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', MAYA.email)
      .executeTakeFirstOrThrow();
    maya = await signInDevice(backend, user.id);
    [harbor, sol] = (await maya.call('listMyClubs')).items;
  }, 180_000);

  const listAtHarbor = async (route) => (await maya.call(route, { clubId: harbor.id })).items;

  test('passes the audit', async () => {
    expect(await auditBooks(backend.context())).toEqual([]);
  });

  test('has a three-sport club, a euro club without a shop, and an empty club', async () => {
    expect(harbor.sports).toEqual(['padel', 'pickleball', 'tennis']);
    expect(sol).toMatchObject({ policy: { currency: 'EUR' }, features: { shop: false } });
    expect((await maya.call('searchClubs', { q: 'north' })).items).toMatchObject([{ sports: [] }]);
  });

  test("fills the demo login's wallet", async () => {
    expect(await maya.call('getWallet', { clubId: harbor.id })).toMatchObject({
      credit: 4250,
      packs: [{ remaining: 7 }],
      subscriptions: [{ status: 'active' }],
    });
  });

  test('gives the demo login a split game, a lesson, an invite and a ball machine slot', async () => {
    expect(await listAtHarbor('listBookings')).toMatchObject([
      { type: 'court', splitWays: 3 },
      { type: 'lesson' },
      { guests: [{ userId: maya.id, status: 'invited' }] },
      { type: 'ballMachine' },
    ]);
  });

  test('gives the demo login a league enrollment and a waitlist offer', async () => {
    const programs = (await listAtHarbor('listPrograms')).filter((program) => program.enrollment);

    expect(programs.map(({ enrollment }) => enrollment.status).sort()).toEqual([
      'enrolled',
      'offered',
    ]);
  });

  test.each([
    ['listOpenGames', 3],
    ['listSlotAlerts', 1],
    ['listOrders', 2],
    ['listAnnouncements', 2],
  ])('answers %s with %i items', async (route, expectedCount) => {
    expect(await listAtHarbor(route)).toHaveLength(expectedCount);
  });
});
