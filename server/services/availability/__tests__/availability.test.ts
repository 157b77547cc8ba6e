import { describe, expect, test } from 'vitest';
import { applySlotChanges, dayStarts, openSlots } from '@splitstep/shared/rules/grid';
import { bookingWindow } from '@splitstep/shared/rules/slots';
import { backendForFile } from '../../../../test/support/backendForFile';
import { createClub } from '../../../../test/support/club';
import { EVERY_DAY } from '../../../../test/support/clubFile';

const backend = await backendForFile();

const coach = { key: 'head', name: 'Head Coach', sports: ['tennis'], ratePerHour: 70 };
const buildHours = (from, to, days = EVERY_DAY) => [{ days, from, to }];

async function createScenario(clubScenario?) {
  const club = await createClub(backend, clubScenario);
  const member = await club.addMember();
  const getGrid = (query?) => member.call('getAvailability', { date: '2027-03-03', ...query });
  async function listOpenStarts(query, minutes = 60) {
    const window = bookingWindow(club.context().club, backend.clock.now());
    return openSlots(await getGrid(query), minutes, window).map(({ start }) => start);
  }
  return { club, member, getGrid, listOpenStarts };
}

describe('club time', () => {
  test.each([
    ['2027-03-13', '2027-03-13T18:00:00.000Z'],
    ['2027-03-14', '2027-03-14T17:00:00.000Z'],
  ])("a New York coach's 13:00 slot on %s is %s", async (date, expectedStart) => {
    const { club, listOpenStarts } = await createScenario({
      coaches: [{ ...coach, hours: buildHours('13:00', '18:00') }],
    });

    const starts = await listOpenStarts({ date, type: 'lesson', coachId: club.coachId('head') });

    expect(starts[0]).toBe(expectedStart);
  });

  test.each([
    ['2027-03-14', 46],
    ['2027-11-07', 50],
  ])('a 24-hour New York club on %s has %i distinct slots', async (date, expectedCount) => {
    const { getGrid } = await createScenario({ hours: buildHours('00:00', '24:00') });

    const starts = dayStarts(await getGrid({ date }));

    expect([starts.length, new Set(starts).size]).toEqual([expectedCount, expectedCount]);
  });

  test('60 minutes from 01:30 on the spring transition end at 03:30 and cost one hour', async () => {
    const { club, member } = await createScenario({ hours: buildHours('00:00', '24:00') });

    expect(await member.book({ at: '2027-03-14 01:30' })).toMatchObject({
      end: club.at('2027-03-14 03:30'),
      price: 40_00,
    });
  });

  test('09:00 in Rome sent with a Los Angeles offset is stored as 07:00Z, and 08:00 stays open', async () => {
    backend.clock.set('2027-06-08T12:00:00.000Z');
    const { club, member, listOpenStarts } = await createScenario({ timezone: 'Europe/Rome' });

    const { start } = await member.book({ court: 'tennis-1', start: '2027-06-10T00:00:00-07:00' });

    expect(start).toBe('2027-06-10T07:00:00.000Z');
    const starts = await listOpenStarts({ date: '2027-06-10', sport: 'tennis' });
    expect(starts).toContain(club.at('2027-06-10 08:00'));
    expect(starts).not.toContain(club.at('2027-06-10 09:00'));
  });

  test('hours until 24:00 accept 60 minutes from 23:00 but not 90', async () => {
    const { member } = await createScenario({ hours: buildHours('06:00', '24:00') });
    const at = '2027-03-03 23:00';

    await expect(member.hold({ at, minutes: 90 })).rejects.toMatchObject({ code: 'outside_hours' });
    expect(await member.book({ at, minutes: 60 })).toMatchObject({ status: 'confirmed' });
  });

  test('a Friday booking that runs past midnight blocks Saturday 00:30', async () => {
    const { club, member, listOpenStarts } = await createScenario({
      hours: buildHours('08:00', '01:30', ['fri']),
    });

    await member.book({ court: 'tennis-1', at: '2027-03-05 23:30', minutes: 90 });

    await expect(member.hold({ court: 'tennis-1', at: '2027-03-06 00:30' })).rejects.toMatchObject({
      status: 409,
      code: 'slot_taken',
    });
    expect(await listOpenStarts({ date: '2027-03-06', sport: 'tennis' }, 30)).toEqual([
      club.at('2027-03-06 01:00'),
    ]);
  });

  test("a pack pays for play until the end of its last day in the club's zone", async () => {
    backend.clock.set('2027-05-31T19:00:00.000Z');
    const { club, member } = await createScenario({
      timezone: 'America/Los_Angeles',
      packs: [
        { key: 'ten', name: 'Ten', sessions: 10, appliesTo: 'court', price: 280, validDays: 30 },
      ],
    });
    const [product] = (await member.call('listPackProducts')).items;
    await member.pay((await member.call('buyPack', { packProductId: product.id })).checkout);
    expect((await member.call('getWallet')).packs).toMatchObject([{ expiresAt: '2027-06-30' }]);
    backend.clock.set(club.at('2027-06-30 20:00'));

    expect(await member.book({ at: '2027-06-30 21:00' }, 'pack')).toMatchObject({
      paidWith: 'pack',
    });
    await expect(member.book({ at: '2027-07-01 07:00' }, 'pack')).rejects.toMatchObject({
      code: 'pack_not_valid',
    });
  });
});

describe('the grid', () => {
  test('offers no lesson with either of two free coaches while the only court is booked', async () => {
    const { club, member, listOpenStarts } = await createScenario({
      coaches: [coach, { ...coach, key: 'assistant' }],
    });
    const { start, end } = await member.book({ court: 'tennis-1', at: '2027-03-03 14:00' });

    for (const key of ['head', 'assistant']) {
      const starts = await listOpenStarts({ type: 'lesson', coachId: club.coachId(key) });
      expect(starts).not.toContain(start);
      expect(starts).toContain(end);
    }
  });

  test.each([
    { bookedCourt: 'tennis', blockedCourt: 'north', blockedSport: 'pickleball' },
    { bookedCourt: 'north', blockedCourt: 'tennis', blockedSport: 'tennis' },
  ])(
    'blocks $blockedSport on ground shared with booked court $bookedCourt',
    async ({ bookedCourt, blockedCourt, blockedSport }) => {
      const court = { capacity: 4, ratePerHour: 20 };
      const { member, listOpenStarts } = await createScenario({
        courts: [
          { ...court, key: 'north', name: 'North', sport: 'pickleball' },
          { ...court, key: 'south', name: 'South', sport: 'pickleball' },
          { ...court, key: 'tennis', name: 'Tennis', sport: 'tennis', covers: ['north', 'south'] },
        ],
      });

      const { start } = await member.book({ court: bookedCourt });

      expect(await listOpenStarts({ sport: blockedSport })).not.toContain(start);
      await expect(member.hold({ court: blockedCourt })).rejects.toMatchObject({
        code: 'slot_taken',
      });
    },
  );

  test('shows an expired hold as free before any sweep', async () => {
    const { member, getGrid } = await createScenario();
    const emptyGrid = await getGrid();
    await member.hold();
    expect(await getGrid()).not.toEqual(emptyGrid);

    backend.clock.advance({ minutes: 5 });

    expect(await getGrid()).toEqual(emptyGrid);
  });

  test('patched with live events equals a refetched grid', async () => {
    const { club, member, getGrid } = await createScenario();
    const initialGrid = await getGrid();
    const { events } = await member.watch();

    const cancelled = await member.book({ court: 'padel-2' });
    await member.call('cancelBooking', { id: cancelled.id });
    const { id, courtId, version } = await member.book();
    const start = club.at('2027-03-03 10:30');
    await member.call('rescheduleBooking', { id, courtId, version, start, minutes: 60 });

    const patchGrid = () =>
      applySlotChanges(
        initialGrid,
        events.flatMap((event) => event.changes ?? []),
      );
    await expect.poll(patchGrid).toEqual(await getGrid());
  });

  test('is empty for a club without courts or hours', async () => {
    const { getGrid } = await createScenario({ courts: [], hours: [] });

    expect(await getGrid()).toMatchObject({ courts: [], starts: [], slotCount: 0 });
  });

  test('is at most 8 KB uncompressed for 12 courts on a 25-hour day', async () => {
    const { getGrid } = await createScenario({
      hours: buildHours('00:00', '24:00'),
      courts: Array.from({ length: 12 }, (_, index) => ({
        key: `pickleball-${index + 1}`,
        name: `Pickleball ${index + 1}`,
        note: 'Indoor',
        sport: 'pickleball',
        capacity: 4,
        ratePerHour: 32,
        peak: [{ days: EVERY_DAY, from: '17:00', to: '21:00', ratePerHour: 100 }],
      })),
    });

    const grid = await getGrid({ date: '2027-11-07' });

    expect([grid.courts.length, grid.slotCount]).toEqual([12, 50]);
    expect(Buffer.byteLength(JSON.stringify(grid))).toBeLessThanOrEqual(8000);
  });

  test('identifies no player and no booking', async () => {
    const { club, getGrid } = await createScenario();
    const [owner, guest] = await club.addMembers(2);
    const booking = await owner.book({ guestIds: [guest.id] });

    const grid = await getGrid();

    expect(grid.taken[booking.courtId]).toContain('bb');
    const identifiers = [owner, guest].flatMap(({ id, name, email }) => [id, name, email]);
    for (const identifier of [booking.id, ...identifiers]) {
      expect(JSON.stringify(grid)).not.toContain(identifier);
    }
  });
});
