import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { routeNames, routes } from '@splitstep/shared/api/routes';
import { liveCloseCodes } from '@splitstep/shared/api/values';
import { applySlotChanges } from '@splitstep/shared/rules/grid';
import { backendForFile } from '../support/backendForFile';
import { buyPack, buyPlan, placeOrder } from '../support/catalog';
import { outcomes } from '../support/client';
import { populateClub } from '../support/populatedClub';
import { getEnrollment, joinProgram, SAMPLE_CLUB } from '../support/sampleClub';
import { buildValidRequest } from '../support/validRequests';
import { createFakeTarget, createServerTarget } from './targets';

const backend = await backendForFile();

const STANDINGS = [
  { rank: 1, participantName: 'Chen / Cole', played: 2, won: 2, lost: 0, points: 6 },
];

const expectError = (call: Promise<unknown>, status: number, code: string) =>
  expect(call).rejects.toMatchObject({ status, code });

describe.each([
  ['the server', () => createServerTarget(backend)],
  ['the fake backend', createFakeTarget],
])('%s', (_targetName, createTarget) => {
  let target, club, ana, ben;
  beforeEach(async () => {
    target = createTarget();
    club = await target.createClub(SAMPLE_CLUB);
    ana = await club.addMember({ name: 'Ana', credit: 100_00 });
    ben = await club.addMember({ name: 'Ben' });
  });

  async function signIn(email = `${randomUUID()}@players.test`) {
    await ana.call('requestCode', { email });
    return ana.call('verifyCode', { email, code: target.getSignInCode(email) });
  }

  const rescheduleBooking = ({ id, version }, court: string, wallTime = '2027-03-04 10:00') =>
    ana.call('rescheduleBooking', {
      id,
      version,
      courtId: club.courtId(court),
      start: club.at(wallTime),
      minutes: 60,
    });

  describe('accounts', () => {
    test('signs a new player in with the code that it sent', async () => {
      const { accessToken, user } = await signIn();

      expect(await ana.call('getMe', {}, { token: accessToken })).toEqual({ ...user, name: '' });
    });

    test('rejects a code after 10 minutes', async () => {
      const { email } = ana;
      await ana.call('requestCode', { email });
      await target.moveClock({ minutes: 10 });

      const code = target.getSignInCode(email);
      await expectError(ana.call('verifyCode', { email, code }), 400, 'code_not_valid');
    });

    test('replaces an expired access token on refresh', async () => {
      const { accessToken, refreshToken, user } = await signIn();
      await target.moveClock({ minutes: 15 });
      await expectError(ana.call('getMe', {}, { token: accessToken }), 401, 'unauthenticated');

      const renewed = await ana.call('refreshTokens', { refreshToken });
      expect(await ana.call('getMe', {}, { token: renewed.accessToken })).toEqual(user);
    });

    test('ends every session on a deletion request', async () => {
      const { closed } = await ana.watch();
      await ana.call('requestDeletion');

      expect(await closed).toBe(liveCloseCodes.unauthenticated);
      await expectError(ana.call('getMe'), 401, 'unauthenticated');
    });

    test('keeps the refunds of a deletion request after it is withdrawn', async () => {
      await ana.book({}, 'credit');
      await ana.call('requestDeletion');
      const { accessToken: token } = await signIn(ana.email);
      await expectError(ana.call('getWallet', {}, { token }), 403, 'deletion_requested');

      await ana.call('withdrawDeletion', {}, { token });
      expect((await ana.call('getWallet', {}, { token })).credit).toBe(100_00);
    });
  });

  describe('clubs', () => {
    test('hides an unlisted club from a player without its join code', async () => {
      const { id: clubId } = await target.createClub();

      await expectError(ana.call('joinClub', { clubId }), 404, 'not_found');
      await expectError(ana.call('listCourts', { clubId }), 403, 'not_a_member');
    });

    test('keeps credit separate for each club', async () => {
      const { id: clubId, joinCode } = await target.createClub();
      await ana.call('joinClub', { clubId, joinCode });

      expect((await ana.call('getWallet', { clubId })).credit).toBe(0);
    });
  });

  describe('bookings', () => {
    test('suggests the soonest open slot to a new member', async () => {
      expect((await ana.call('listSuggestions')).items).toMatchObject([
        { reason: 'soonest', courtName: 'Padel 1', start: club.at('2027-03-01 09:00') },
      ]);
    });

    test('confirms a hold that is paid by card', async () => {
      const booking = await ana.book();

      expect(booking).toMatchObject({ status: 'confirmed', price: 40_00, paidWith: 'card' });
      expect((await ana.call('listBookings')).items).toMatchObject([{ id: booking.id }]);
    });

    test('answers 409 for a slot that overlaps a hold', async () => {
      await ana.hold();

      await expectError(ben.hold({ at: '2027-03-03 10:30' }), 409, 'slot_taken');
    });

    test('gives a slot to one of two simultaneous requests', async () => {
      expect(await outcomes([ana.hold(), ben.hold()])).toEqual(['ok', 'slot_taken']);
    });

    test('answers 409 for a lesson whose coach is on another court', async () => {
      const lesson = { type: 'lesson', coachId: club.coachId('coach') };
      await ana.book(lesson);

      await expectError(ben.hold({ ...lesson, court: 'padel-2' }), 409, 'slot_taken');
    });

    test('answers 400 for malformed input', async () => {
      await expectError(ana.hold({ minutes: 'sixty' }), 400, 'invalid_input');
    });

    test('releases a hold after 5 minutes', async () => {
      const { checkout } = await ana.hold();
      await target.moveClock({ minutes: 5 });

      await expectError(ana.pay(checkout, 'credit'), 409, 'hold_expired');
      expect((await ben.book()).status).toBe('confirmed');
    });

    test('keeps a hold after a failed payment', async () => {
      const { checkout } = await ben.hold();
      await expectError(ben.pay(checkout, 'credit'), 402, 'not_enough_credit');

      expect((await ben.pay(checkout, 'card')).checkout.status).toBe('paid');
    });

    test('rejects a receipt that the processor does not know', async () => {
      const { id } = (await ana.hold()).checkout;

      const payment = ana.call('payCheckout', { id, method: 'card', receipt: 'unknown' });
      await expectError(payment, 422, 'receipt_not_valid');
    });

    test('repeats its reply for a repeated idempotency key', async () => {
      const firstReply = await ana.hold({}, { key: 'retry' });

      expect(await ana.hold({}, { key: 'retry' })).toEqual(firstReply);
    });

    test('charges nothing for play that a membership includes', async () => {
      await buyPlan(ana);

      const booking = await ana.book({ type: 'ballMachine', court: 'tennis-1' });
      expect(booking).toMatchObject({ price: 0, paidWith: 'membership' });
    });

    test('returns the pack session on an early cancellation', async () => {
      await buyPack(ana);
      const { id } = await ana.book({}, 'pack');

      expect((await ana.call('cancelBooking', { id })).refund.packSessions).toBe(1);
      expect((await ana.call('getWallet')).packs).toMatchObject([{ remaining: 10 }]);
    });

    test('refunds the previewed percentage on a late cancellation', async () => {
      const { id } = await ana.book({ at: '2027-03-01 11:00' });
      const preview = await ana.call('previewCancel', { id });

      expect(preview).toMatchObject({ toCard: 20_00, percent: 50 });
      expect((await ana.call('cancelBooking', { id })).refund).toEqual(preview);
    });

    test('moves to a dearer slot only when the difference is paid', async () => {
      const { booking, checkout } = await rescheduleBooking(await ana.book(), 'padel-2');
      expect([booking.courtName, checkout.amount]).toEqual(['Padel 1', 10_00]);

      await ana.pay(checkout);
      expect((await ana.call('getBooking', { id: booking.id })).courtName).toBe('Padel 2');
    });

    test('credits the difference on a move to a cheaper slot', async () => {
      await rescheduleBooking(await ana.book({ court: 'padel-2' }), 'padel-1');

      expect(await ana.credit()).toBe(110_00);
    });

    test('leaves the booking unchanged when a move conflicts', async () => {
      const booking = await ana.book();
      await ben.book({ at: '2027-03-04 10:00' });

      await expectError(rescheduleBooking(booking, 'padel-1'), 409, 'slot_taken');
      expect(await ana.call('getBooking', { id: booking.id })).toEqual(booking);
    });

    test('rejects a move inside rescheduleHours', async () => {
      const booking = await ana.book({ at: '2027-03-01 10:00' });

      await expectError(rescheduleBooking(booking, 'padel-1'), 409, 'reschedule_too_late');
    });
  });

  describe('a full program with one player on its waitlist', () => {
    let enrollment;
    beforeEach(async () => {
      enrollment = await joinProgram(ana);
      await joinProgram(ben);
    });

    test('adds the next player at position 2', async () => {
      expect(await joinProgram(await club.addMember())).toMatchObject({
        status: 'waitlisted',
        position: 2,
      });
    });

    test('refunds an early withdrawal in full', async () => {
      expect((await ana.call('withdraw', { id: enrollment.id })).refund.toCard).toBe(40_00);
    });

    test('enrolls the player who pays for an offer', async () => {
      await ana.call('withdraw', { id: enrollment.id });
      const { checkout } = await ben.call('acceptOffer', { id: (await getEnrollment(ben)).id });
      await ben.pay(checkout);

      expect((await getEnrollment(ben)).status).toBe('enrolled');
    });

    test('passes an unpaid offer to the next player after 12 hours', async () => {
      const cleo = await club.addMember();
      await joinProgram(cleo);
      await ana.call('withdraw', { id: enrollment.id });
      await target.moveClock({ hours: 12 });

      expect((await getEnrollment(ben)).status).toBe('expired');
      expect((await getEnrollment(cleo)).status).toBe('offered');
    });
  });

  describe('the shop', () => {
    const lines = [{ sku: 'TEE-M', qty: 2 }];

    test('reserves stock at checkout', async () => {
      await ana.call('createOrder', { lines });

      await expect(ben.call('createOrder', { lines })).rejects.toMatchObject({
        status: 409,
        code: 'out_of_stock',
        details: { count: 1 },
      });
    });

    test('releases the stock of an expired checkout', async () => {
      await ana.call('createOrder', { lines });
      await target.moveClock({ minutes: 5 });

      expect(await placeOrder(ben, lines)).toMatchObject({ status: 'paid', total: 50_00 });
    });
  });

  describe('the live channel', () => {
    test('emits slot events that patch a grid to match a refetch', async () => {
      const getGrid = () => ben.call('getAvailability', { date: '2027-03-03' });
      const booking = await ana.book();
      const { events } = await ben.watch();
      const initialGrid = await getGrid();
      await rescheduleBooking(booking, 'padel-1', '2027-03-03 10:30');

      const patchGrid = () =>
        applySlotChanges(
          initialGrid,
          events.flatMap(({ changes }) => changes ?? []),
        );
      await expect.poll(patchGrid).toEqual(await getGrid());
      expect(patchGrid()).not.toEqual(initialGrid);
    });

    test.each([
      ['programs', () => joinProgram(ana)],
      ['standings', () => club.publishStandings('league', STANDINGS)],
    ])('tells other members when %s change', async (topic, makeChange) => {
      const { events } = await ben.watch();
      await makeChange();

      await expect.poll(() => events.flatMap(({ topics }) => topics)).toContain(topic);
    });
  });
});

describe('after the same writes, the fake backend and the server reply alike to', () => {
  const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
  // `recent` is a ranking that the fake does not model. The other values are random.
  const IGNORED_FIELDS = ['email', 'pickupCode', 'providerRef', 'recent'];
  // The app never reads the first, and the fake does not derive suggestions from past bookings.
  const EXCLUDED_ROUTES = ['getOpenApi', 'listSuggestions'];

  async function createScenario(target) {
    const club = await target.createClub(SAMPLE_CLUB);
    await club.publishStandings('league', STANDINGS);
    await club.postNews({ title: 'New lights', body: 'Tennis 1 is lit until 22:00.' });
    return populateClub(club);
  }

  /** Replaces each id with its order of first appearance, and drops `IGNORED_FIELDS`. */
  async function getNormalizedReply(name, scenario) {
    const reply = await scenario.owner.call(name, buildValidRequest(name, scenario));
    const json = JSON.stringify(reply, (key, value) =>
      IGNORED_FIELDS.includes(key) ? undefined : value,
    );
    const ids = [...new Set(json.match(UUID_PATTERN))];
    return JSON.parse(json.replace(UUID_PATTERN, (id) => `id-${ids.indexOf(id)}`));
  }

  let serverScenario, fakeScenario;
  beforeAll(async () => {
    serverScenario = await createScenario(createServerTarget(backend));
    fakeScenario = await createScenario(createFakeTarget());
  });

  const readRoutes = routeNames.filter(
    (name) => routes[name].method === 'GET' && !EXCLUDED_ROUTES.includes(name),
  );
  test.each(readRoutes)('%s', async (name) => {
    const expected = await getNormalizedReply(name, serverScenario);

    expect(await getNormalizedReply(name, fakeScenario)).toEqual(expected);
  });
});
