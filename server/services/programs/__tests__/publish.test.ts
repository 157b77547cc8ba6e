import { describe, expect, test } from 'vitest';
import { stringify } from 'yaml';
import { backendForFile } from '../../../../test/support/backendForFile';
import { createClub } from '../../../../test/support/club';
import { clubFile } from '../../../../test/support/clubFile';
import { CLINIC, createClinic } from '../../../../test/support/programs';
import { applyClubFile } from '../../clubFile/apply';
import { cancelProgram } from '../cancel';
import { listRoster } from '../roster';

const backend = await backendForFile();

const [WEDNESDAY] = CLINIC.sessions;
const on = (court, differences = {}) => ({
  ...CLINIC,
  sessions: [{ ...WEDNESDAY, courts: [court] }],
  ...differences,
});

async function changesBy({ slug, joinCode }, programs) {
  const text = stringify(clubFile({ slug, joinCode, programs }), { aliasDuplicateObjects: false });
  return (await applyClubFile(backend.context(), text)).changes;
}

const claimsOf = (club) =>
  backend.db
    .selectFrom('claims')
    .select(['resourceId', 'startsAt'])
    .where('clubId', '=', club.id)
    .where('kind', '=', 'program')
    .orderBy('startsAt')
    .execute();

describe("a program's sessions", () => {
  test('keep their wall time when the clocks change, and block their court', async () => {
    const { club, clinic } = await createClinic(backend);
    const ana = await club.addMember();

    expect((await clinic.seenBy(ana)).sessions).toMatchObject([
      { start: '2027-03-10T23:00:00.000Z', courtNames: ['Padel 1'], coachName: null },
      { start: '2027-03-17T22:00:00.000Z' },
      { start: '2027-03-24T22:00:00.000Z', end: '2027-03-24T23:30:00.000Z' },
    ]);
    const { taken } = await ana.call('getAvailability', { date: '2027-03-10', sport: 'padel' });
    expect(taken[club.courtId('padel-1')]).toMatch(/^\.{22}ppp\.+$/);
    await expect(ana.hold({ at: '2027-03-10 19:00' })).rejects.toMatchObject({
      code: 'slot_taken',
    });
  });

  test('claim shared ground and the coach, and only if they are still ahead', async () => {
    const court = (key, covers = []) => ({
      key,
      name: key,
      sport: 'tennis',
      capacity: 4,
      ratePerHour: 20,
      covers,
    });
    const { club } = await createClinic(
      backend,
      {
        start: '2027-02-17',
        end: '2027-03-03',
        sessions: [{ ...WEDNESDAY, courts: ['big'], coach: 'ines' }],
      },
      {
        courts: [court('big', ['small']), court('small'), court('other')],
        coaches: [{ key: 'ines', name: 'Inés', sports: ['tennis'], ratePerHour: 70 }],
      },
    );

    expect((await claimsOf(club)).map(({ resourceId }) => resourceId).sort()).toEqual(
      [club.courtId('big'), club.courtId('small'), club.coachId('ines')].sort(),
    );
  });

  test('can swap courts with those of another program that players have paid for', async () => {
    const { club, clinic, members } = await createClinic(backend, { players: 1 });
    await changesBy(club, [CLINIC, on('padel-2', { key: 'other' })]);

    expect(await changesBy(club, [on('padel-2'), on('padel-1', { key: 'other' })])).toEqual([
      'Changed program clinic: sessions',
      'Changed program other: sessions',
    ]);
    expect((await clinic.seenBy(members[0])).sessions[0].courtNames).toEqual(['Padel 2']);
    expect(await claimsOf(club)).toHaveLength(6);
  });
});

describe('applying the club file', () => {
  test('says what changed, and changes nothing the second time', async () => {
    const club = await createClub(backend);
    expect(await changesBy(club, [CLINIC])).toEqual(['Added program clinic']);
    backend.clock.set(club.at('2027-03-18 09:00'));
    expect(await changesBy(club, [CLINIC])).toEqual([]);
    expect(await changesBy(club, [on('padel-2', { price: 45 })])).toEqual([
      'Changed program clinic: price, sessions',
    ]);
    expect(await changesBy(club, [on('padel-2', { price: 45 })])).toEqual([]);
  });

  test('offers new places to the queue', async () => {
    const { club, clinic, members } = await createClinic(backend, { players: 4 });
    await changesBy(club, [{ ...CLINIC, capacity: 3 }]);
    expect(await clinic.statuses(members)).toEqual(['enrolled', 'offered', 'offered', 1]);
  });

  test('retires a program that left it, with its holds and claims, and can bring it back', async () => {
    const { club, clinic } = await createClinic(backend);
    const ana = await club.addMember({ credit: 4000 });
    const { checkout } = await ana.call('enroll', { id: clinic.id });

    expect(await changesBy(club, [])).toEqual(['Retired program clinic']);
    expect(await ana.call('listPrograms')).toEqual({ items: [] });
    expect(await claimsOf(club)).toEqual([]);
    await expect(ana.pay(checkout, 'credit')).rejects.toMatchObject({ code: 'hold_expired' });

    await changesBy(club, [CLINIC]);
    expect(await clinic.seenBy(ana)).toMatchObject({ status: 'open', spotsLeft: 1 });
    expect(await claimsOf(club)).toHaveLength(3);
  });

  test('takes back sessions added since the last payment, and cuts an offer short to match', async () => {
    const once = { ...CLINIC, end: '2027-03-10' };
    const { club, clinic, members } = await createClinic(backend, { ...once, players: 2 });
    backend.clock.set(club.at('2027-03-10 15:00'));
    await changesBy(club, [CLINIC]);
    await clinic.withdraw(members[0]);

    await changesBy(club, [once]);

    expect(await clinic.seenBy(members[1])).toMatchObject({
      sessionCount: 1,
      enrollment: { status: 'offered', offerExpiresAt: club.at('2027-03-10 18:00') },
    });
  });

  test.each([
    [
      'fewer places than are paid for',
      [{ ...CLINIC, capacity: 1 }],
      /Line \d+: program clinic: a capacity of 1 is below the 2/,
    ],
    ['removing a paid program', [], /program clinic: 2 players have paid for it/],
    [
      'removing a paid session',
      [{ ...CLINIC, capacity: 2, end: '2027-03-17' }],
      /paid for its session on 2027-03-24 18:00–19:30/,
    ],
    [
      "a session over another program's",
      [
        { ...CLINIC, capacity: 2 },
        { ...CLINIC, key: 'other' },
      ],
      /program other: .* needs Padel 1, which has another session/,
    ],
    [
      'a session over a booking',
      [on('padel-2', { capacity: 2 })],
      /needs Padel 2, which has a booking on 2027-03-10 19:00–20:00/,
    ],
  ])('refuses %s, naming it', async (_name, programs, message) => {
    const { club, clinic, members } = await createClinic(backend, { capacity: 2, players: 2 });
    await members[0].book({ court: 'padel-2', at: '2027-03-10 19:00' });
    const state = () => Promise.all([clinic.seenBy(members[0]), claimsOf(club)]);
    const before = await state();

    await expect(changesBy(club, programs)).rejects.toThrow(message);

    expect(await state()).toEqual(before);
  });
});

test('the roster lists places, offers and the queue in order', async () => {
  const { club, clinic, members } = await createClinic(backend, { capacity: 2, players: 4 });
  await clinic.withdraw(members[0]);

  expect(await listRoster(club.context(), 'clinic')).toMatchObject([
    { name: 'Player 2', email: members[1].email, status: 'enrolled' },
    { name: 'Player 3', status: 'offered' },
    { name: 'Player 4', status: 'waitlisted', position: 1 },
  ]);
  await expect(listRoster(club.context(), 'nope')).rejects.toMatchObject({
    code: 'unknown_program',
  });
});

test('a program that the club cancels refunds everyone in full, tells them and stays cancelled', async () => {
  const { club, clinic, members } = await createClinic(backend, { players: 2 });
  const [ana, waiting] = members;
  backend.clock.set(club.at('2027-03-11 09:00'));

  expect(await cancelProgram(club.context(), 'clinic')).toMatchObject({ told: 2, refunded: 4000 });
  await backend.catchUp();

  expect(backend.processor.books(club.id).refunded).toEqual([4000]);
  expect(await clinic.statuses(members)).toEqual(['withdrawn', 'withdrawn']);
  expect(await waiting.notices()).toMatchObject([{ kind: 'programCancelled', amount: 0 }]);
  expect(backend.smtp.mailsTo(ana.email)).toMatchObject([
    { text: expect.stringContaining('Third-shot clinic is off. You get $40.00 back.') },
  ]);
  await expect(cancelProgram(club.context(), 'clinic')).rejects.toMatchObject({
    code: 'program_over',
  });

  expect(await changesBy(club, [CLINIC])).toEqual([]);
  expect(await claimsOf(club)).toMatchObject([{ startsAt: club.at('2027-03-10 18:00') }]);
  expect(await clinic.seenBy(ana)).toMatchObject({ status: 'cancelled' });
  await expect(clinic.join(ana)).rejects.toMatchObject({ code: 'enrollment_closed' });
  expect(await changesBy(club, [])).toEqual(['Retired program clinic']);
});
