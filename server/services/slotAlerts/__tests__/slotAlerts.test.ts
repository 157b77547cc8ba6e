import { describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { outcomes } from '../../../../test/support/client';
import { createClub } from '../../../../test/support/club';
import { closeCourts } from '../../closures/close';
import { reopenCourts } from '../../closures/closures';
import { sendSlotAlerts } from '../send';
import { deleteExpiredSlotAlerts } from '../slotAlerts';

const backend = await backendForFile();

async function createScenario(clubScenario?) {
  const club = await createClub(backend, clubScenario);
  const [subscriber, owner] = await club.addMembers(2);
  return {
    club,
    subscriber,
    owner,
    createAlert: ({
      sport = 'padel',
      date = '2027-03-03',
      from = '10:00',
      to = '12:00',
      member = subscriber,
    } = {}) =>
      member.call('createSlotAlert', {
        sport,
        start: club.at(`${date} ${from}`),
        end: club.at(`${date} ${to}`),
      }),
    listAlerts: async () => (await subscriber.call('listSlotAlerts')).items,
    cancelBooking: ({ id }) => owner.call('cancelBooking', { id }),
    async collectNotices(member = subscriber) {
      await backend.catchUp();
      return member.notices();
    },
  };
}

describe('an alert fires', () => {
  test('on a cancellation, identifying the slot', async () => {
    const { club, owner, createAlert, cancelBooking, collectNotices } = await createScenario();
    const booking = await owner.book({ court: 'padel-2', at: '2027-03-03 10:30' });
    await createAlert();

    await cancelBooking(booking);

    expect(await collectNotices()).toMatchObject([
      {
        kind: 'slotFreed',
        subjectId: club.courtId('padel-2'),
        title: 'Padel 2',
        at: booking.start,
        sport: 'padel',
      },
    ]);
  });

  test('on a move, for the part that became free', async () => {
    const { club, owner, createAlert, collectNotices } = await createScenario();
    const { id, courtId, version } = await owner.book();
    await createAlert();

    const start = club.at('2027-03-03 09:30');
    await owner.call('rescheduleBooking', { id, courtId, start, minutes: 60, version });

    expect(await collectNotices()).toMatchObject([{ at: club.at('2027-03-03 10:30') }]);
  });

  test('on an expired hold', async () => {
    const { owner, createAlert, collectNotices } = await createScenario();
    const { booking } = await owner.hold();
    await createAlert();
    expect(await collectNotices()).toEqual([]);

    backend.clock.advance({ minutes: 5 });

    expect(await collectNotices()).toMatchObject([{ at: booking.start }]);
  });

  test('on a reopened court, for the first slot in its range', async () => {
    const { club, createAlert, collectNotices } = await createScenario();
    const { closure } = await closeCourts(club.context(), {
      courtIds: [club.courtId('padel-1'), club.courtId('padel-2')],
      start: club.at('2027-03-02 00:00'),
      end: club.at('2027-03-05 00:00'),
    });
    await createAlert();

    await reopenCourts(club.context(), closure.id);

    expect(await collectNotices()).toMatchObject([{ at: club.at('2027-03-03 10:00') }]);
  });

  test('when the last booking on shared ground is cancelled', async () => {
    const court = { capacity: 4, ratePerHour: 20 };
    const { owner, createAlert, cancelBooking, collectNotices } = await createScenario({
      courts: [
        { ...court, key: 'north', name: 'North', sport: 'pickleball' },
        { ...court, key: 'south', name: 'South', sport: 'pickleball' },
        { ...court, key: 'tennis', name: 'Tennis', sport: 'tennis', covers: ['north', 'south'] },
      ],
    });
    const north = await owner.book({ court: 'north' });
    const south = await owner.book({ court: 'south' });
    await createAlert({ sport: 'tennis' });

    await cancelBooking(north);
    expect(await collectNotices()).toEqual([]);

    await cancelBooking(south);
    expect(await collectNotices()).toMatchObject([{ title: 'Tennis', sport: 'tennis' }]);
  });

  test('once, and is then removed, live', async () => {
    const { subscriber, owner, createAlert, listAlerts, cancelBooking, collectNotices } =
      await createScenario();
    const bookings = [await owner.book(), await owner.book({ court: 'padel-2' })];
    await createAlert();
    const { events } = await subscriber.watch();

    for (const booking of bookings) {
      await cancelBooking(booking);
      expect(await collectNotices()).toHaveLength(1);
    }

    expect(await listAlerts()).toEqual([]);
    await expect.poll(() => events.flatMap((event) => event.topics)).toContain('slotAlerts');
  });

  test('once for each subscriber when two processes sweep concurrently', async () => {
    const { club, owner, createAlert, cancelBooking } = await createScenario();
    const secondServer = await backend.addServer();
    const members = await club.addMembers(5);
    const bookings = [await owner.book(), await owner.book({ court: 'padel-2' })];
    await Promise.all(members.map((member) => createAlert({ member })));
    await Promise.all(bookings.map(cancelBooking));

    await Promise.all([sendSlotAlerts(backend.context()), sendSlotAlerts(secondServer.context())]);
    await secondServer.close();

    for (const member of members) expect(await member.notices()).toHaveLength(1);
  });

  test("once when a slot matches two of a player's alerts", async () => {
    const { owner, createAlert, cancelBooking, collectNotices } = await createScenario();
    const booking = await owner.book();
    await createAlert();
    await createAlert({ from: '09:00' });

    await cancelBooking(booking);

    expect(await collectNotices()).toHaveLength(1);
  });

  test.each([
    { waitlist: true, pushCount: 1 },
    { waitlist: false, pushCount: 0 },
  ])('$pushCount pushes with the waitlist toggle $waitlist', async ({ waitlist, pushCount }) => {
    const { subscriber, owner, createAlert, cancelBooking, collectNotices } =
      await createScenario();
    const deviceToken = `token-${subscriber.id}`;
    await subscriber.call('updateNotificationPref', {
      waitlist,
      deviceToken,
      devicePlatform: 'ios',
    });
    const booking = await owner.book();
    await createAlert();

    await cancelBooking(booking);

    expect(await collectNotices()).toHaveLength(1);
    expect(backend.push.sentTo(deviceToken)).toHaveLength(pushCount);
  });
});

describe('an alert stays pending', () => {
  test.each([
    ['of another sport', { court: 'tennis-1' }],
    ['that ends when its range starts', { at: '2027-03-03 09:00' }],
    ['that starts when its range ends', { at: '2027-03-03 12:00' }],
    ['on another day', { at: '2027-03-04 10:00' }],
  ])('after a cancellation %s', async (_name, slot) => {
    const { owner, createAlert, listAlerts, cancelBooking, collectNotices } =
      await createScenario();
    const booking = await owner.book(slot);
    const alert = await createAlert();

    await cancelBooking(booking);

    expect(await collectNotices()).toEqual([]);
    expect(await listAlerts()).toEqual([alert]);
  });

  test('if the slot is booked again before the sweep', async () => {
    const { owner, createAlert, listAlerts, cancelBooking, collectNotices } =
      await createScenario();
    const booking = await owner.book();
    const alert = await createAlert();

    await cancelBooking(booking);
    await owner.book();

    expect(await collectNotices()).toEqual([]);
    expect(await listAlerts()).toEqual([alert]);
  });

  test("after the subscriber's own cancellation", async () => {
    const { subscriber, createAlert, listAlerts, collectNotices } = await createScenario();
    const { id } = await subscriber.book();
    const alert = await createAlert();

    await subscriber.call('cancelBooking', { id });

    expect(await collectNotices()).toEqual([]);
    expect(await listAlerts()).toEqual([alert]);
  });
});

test('a former member is not notified', async () => {
  const { subscriber, owner, createAlert, cancelBooking, collectNotices } = await createScenario();
  const booking = await owner.book();
  await createAlert();
  await backend.db
    .updateTable('clubMemberships')
    .set({ status: 'left' })
    .where('userId', '=', subscriber.id)
    .execute();

  await cancelBooking(booking);

  expect(await collectNotices()).toEqual([]);
});

describe('alerts', () => {
  test('are listed soonest first, without duplicates', async () => {
    const { createAlert, listAlerts } = await createScenario();
    const later = await createAlert({ date: '2027-03-04' });
    const sooner = await createAlert();

    expect(await createAlert()).toEqual(sooner);
    expect(await listAlerts()).toEqual([sooner, later]);
  });

  test('can be removed only by their subscriber', async () => {
    const { subscriber, owner, createAlert, listAlerts } = await createScenario();
    const { id } = await createAlert();

    await expect(owner.call('removeSlotAlert', { id })).rejects.toMatchObject({
      code: 'not_found',
    });
    await subscriber.call('removeSlotAlert', { id });

    expect(await listAlerts()).toEqual([]);
  });

  test('expire at the end of their range', async () => {
    const { club, createAlert, listAlerts } = await createScenario();
    const expired = await createAlert();
    const active = await createAlert({ to: '13:00' });
    backend.clock.set(expired.end);

    expect(await listAlerts()).toEqual([active]);
    await deleteExpiredSlotAlerts(backend.context());
    const rows = backend.db.selectFrom('slotAlerts').select('id').where('clubId', '=', club.id);
    expect(await rows.execute()).toEqual([{ id: active.id }]);
  });

  test('are limited to 10 per member, also when created concurrently', async () => {
    const { createAlert } = await createScenario();
    const endTimes = Array.from({ length: 11 }, (_, index) => `${11 + index}:00`);

    const results = await outcomes(endTimes.map((to) => createAlert({ to })));

    expect(results).toEqual([...Array(10).fill('ok'), 'too_many_alerts']);
  });

  test.each([
    [{ sport: 'pickleball' }, 'unknown_court'],
    [{ to: '09:00' }, 'invalid_input'],
    [{ to: '10:20' }, 'invalid_input'],
    [{ to: '25:00' }, 'invalid_input'],
    [{ from: '02:00', to: '04:00' }, 'outside_hours'],
    [{ date: '2027-02-28' }, 'start_in_past'],
    [{ date: '2027-03-16' }, 'too_far_ahead'],
  ])('with %o are refused as %s', async (alert, code) => {
    const { createAlert } = await createScenario();

    await expect(createAlert(alert)).rejects.toMatchObject({ code });
  });
});
