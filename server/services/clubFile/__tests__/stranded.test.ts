import { expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { createClub } from '../../../../test/support/club';
import { EVERY_DAY } from '../../../../test/support/clubFile';
import { waitForBlockedQueries } from '../../../../test/support/locks';
import { auditBooks } from '../../audit/audit';
import { loadClub } from '../../clubs/setup';

const backend = await backendForFile();

const courtDefaults = { capacity: 4, ratePerHour: 30 };
const tennis = {
  ...courtDefaults,
  key: 'tennis',
  name: 'Tennis',
  sport: 'tennis',
  hasBallMachine: true,
};
const pickleball = { ...courtDefaults, key: 'pickleball', name: 'Pickleball', sport: 'pickleball' };
const coach = { key: 'ines', name: 'Inés', sports: ['tennis'], ratePerHour: 70 };
const lateOpeningHours = [{ days: EVERY_DAY, from: '10:30', to: '22:00' }];
const buildCourts = (tennisOverrides) => ({
  courts: [{ ...tennis, ...tennisOverrides }, pickleball],
});
const overlappingCourts = buildCourts({ covers: ['pickleball'] });
const BOOKING = "Ana's booking of Tennis on 2027-03-03 10:00–11:00";

async function createClubWithBooking(type = 'court', scenario = {}) {
  const club = await createClub(backend, { ...buildCourts({}), coaches: [coach], ...scenario });
  const [ana, ben] = [await club.addMember({ name: 'Ana' }), await club.addMember({ name: 'Ben' })];
  const booking = await ana.book({
    court: 'tennis',
    type,
    coachId: type === 'lesson' ? club.coachId('ines') : undefined,
    guestIds: type === 'court' ? [ben.id] : [],
  });
  return { club, ana, ben, booking };
}

test.each([
  ['Removing court tennis', 'court', { courts: [pickleball] }],
  ['Removing coach ines', 'lesson', { coaches: [] }],
  ['this sport', 'court', buildCourts({ sport: 'padel' })],
  ['a capacity below 2', 'court', buildCourts({ capacity: 1 })],
  ['removing the ball machine', 'ballMachine', buildCourts({ hasBallMachine: false })],
  ['these hours', 'court', { hours: lateOpeningHours }],
  ['this zone', 'court', { timezone: 'America/Chicago' }],
  ["this coach's sports and hours", 'lesson', { coaches: [{ ...coach, hours: lateOpeningHours }] }],
])('%s is refused while it would strand a booking', async (cause, type, change) => {
  const { club, ana, booking } = await createClubWithBooking(type);

  await expect(club.change(change)).rejects.toThrow(`${cause} would strand ${BOOKING}`);
  expect(await loadClub(backend.context(), club.id)).toEqual(club.context().club);

  await ana.call('cancelBooking', { id: booking.id });
  await club.change(change);
});

test('an unpaid hold blocks a change only until it expires', async () => {
  const { club, ben } = await createClubWithBooking();
  await ben.hold({ court: 'pickleball' });

  await expect(club.change({ courts: [tennis] })).rejects.toThrow("Ben's booking of Pickleball");
  backend.clock.advance({ minutes: 5 });
  await club.change({ courts: [tennis] });
});

test('new prices, a shorter advance limit and a feature switched off leave a booking as sold', async () => {
  const { club, ana, booking } = await createClubWithBooking('lesson');

  await club.change({
    coaches: [{ ...coach, ratePerHour: 90 }],
    features: { lessons: false },
    policy: { maxAdvanceDays: 1, cancelHours: 72 },
    timezone: 'America/Toronto',
  });

  expect(await ana.call('getBooking', { id: booking.id })).toEqual(booking);
});

test('adding covers extends an upcoming booking to the covered court', async () => {
  const { club, ben } = await createClubWithBooking();

  await club.change(overlappingCourts);
  await expect(ben.hold({ court: 'pickleball' })).rejects.toMatchObject({ code: 'slot_taken' });
  expect(await auditBooks(backend.context())).toEqual([]);
});

/** Runs `action` while an apply that adds `covers` is blocked on the club's row. */
async function addCoversDuring(club, action) {
  let applying;
  await backend.db.transaction().execute(async (db) => {
    await db.selectFrom('clubs').select('id').where('id', '=', club.id).forNoKeyUpdate().execute();
    applying = club.change(overlappingCourts);
    await waitForBlockedQueries(backend);
    await action();
  });
  await applying;
}

test('a hold that is paid while covers are added keeps its slot', async () => {
  const { club, ana, ben } = await createClubWithBooking();
  const slot = { court: 'tennis', at: '2027-03-03 14:00' };
  const { checkout } = await ben.hold(slot);

  await addCoversDuring(club, () => ben.pay(checkout));
  await backend.travel(checkout.expiresAt);

  await expect(ana.hold(slot)).rejects.toMatchObject({ code: 'slot_taken' });
});

test('a booking that is cancelled while covers are added frees its slot', async () => {
  const { club, ana, ben, booking } = await createClubWithBooking();

  await addCoversDuring(club, () => ana.call('cancelBooking', { id: booking.id }));

  expect(await ben.book({ court: 'tennis' })).toMatchObject({ status: 'confirmed' });
});

test('removing covers frees the covered court only', async () => {
  const { club, ben } = await createClubWithBooking('court', overlappingCourts);

  await club.change(buildCourts({}));

  await expect(ben.hold({ court: 'tennis' })).rejects.toMatchObject({ code: 'slot_taken' });
  expect(await ben.book({ court: 'pickleball' })).toMatchObject({ status: 'confirmed' });
});

test('adding covers is refused if two bookings would overlap', async () => {
  const { club, ben } = await createClubWithBooking();
  await ben.book({ court: 'pickleball', at: '2027-03-03 10:30' });

  await expect(club.change(overlappingCourts)).rejects.toThrow(
    `${BOOKING} would collide with Ben's booking of Pickleball on 2027-03-03 10:30–11:30`,
  );
  await expect(ben.hold({ court: 'tennis' })).rejects.toMatchObject({ code: 'slot_taken' });
});

async function createClubWithEnrollment() {
  const sessions = [{ days: ['fri'], from: '18:00', to: '19:00', courts: ['pickleball'] }];
  const dates = { start: '2027-03-05', end: '2027-03-05', sessions };
  const programs = [
    {
      key: 'dinks',
      kind: 'clinic',
      title: 'Dinks',
      sport: 'pickleball',
      capacity: 4,
      price: 20,
      ...dates,
    },
  ];
  const { club, ben } = await createClubWithBooking('court', { programs });
  const [{ id }] = (await ben.call('listPrograms')).items;
  await ben.pay((await ben.call('enroll', { id })).checkout);
  return club;
}

test('a program with a paid enrollment cannot be removed', async () => {
  const club = await createClubWithEnrollment();

  await expect(club.change({ programs: [] })).rejects.toThrow(/dinks.*1 player has paid/);
});

test("a paid program's court cannot change sport", async () => {
  const club = await createClubWithEnrollment();

  await expect(
    club.change({ courts: [tennis, { ...pickleball, sport: 'padel' }] }),
  ).rejects.toThrow('this sport would strand the paid places in Dinks');
});

test('of a booking and the concurrent removal of its court, exactly one succeeds', async () => {
  const { club, ben } = await createClubWithBooking();

  const results = await Promise.allSettled([
    club.change({ courts: [tennis] }),
    ben.hold({ court: 'pickleball' }),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
