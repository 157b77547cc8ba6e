import { expect, test } from 'vitest';
import { backendForFile } from '../../../test/support/backendForFile';
import { createClub } from '../../../test/support/club';
import { createCommandRunner } from '../../../test/support/clubCommand';
import { createClinic } from '../../../test/support/programs';

const backend = await backendForFile();
const { runCommand } = createCommandRunner(backend);

const MORNING = ['--date', '2027-03-03', '--from', '09:00', '--to', '12:00'];
const BOOKING_ROW = /2027-03-03 10:00–11:00 +Padel 1 +court +Ana +\$40\.00 +credit +Ben/;

async function createClubWithBooking() {
  const club = await createClub(backend);
  const ana = await club.addMember({ name: 'Ana', credit: 4000 });
  const ben = await club.addMember({ name: 'Ben' });
  const booking = await ana.book({ guestIds: [ben.id] }, 'credit');
  return { club, ana, ben, booking };
}

test("day lists that day's bookings only", async () => {
  const { club } = await createClubWithBooking();

  expect((await runCommand(['day', club.slug, '2027-03-03'])).stdout).toMatch(BOOKING_ROW);
  expect((await runCommand(['day', club.slug, 'tomorrow'])).stdout).toContain('No bookings.');
});

test("day defaults to today in the club's time zone", async () => {
  const club = await createClub(backend, { timezone: 'Pacific/Auckland' });

  expect((await runCommand(['day', club.slug])).stdout).toContain(`${club.name}, 2027-03-02`);
});

test('close without --yes lists the affected bookings and changes nothing', async () => {
  const { club, ana, booking } = await createClubWithBooking();

  const { stdout } = await runCommand(['close', club.slug, 'padel-1', ...MORNING]);

  expect(stdout).toMatch(BOOKING_ROW);
  expect(await ana.call('getBooking', { id: booking.id })).toEqual(booking);
  expect((await runCommand(['closures', club.slug])).stdout).toBe('No closures.');
});

test('close --yes refunds the booking, notifies its owner and blocks the court', async () => {
  const { club, ana, booking } = await createClubWithBooking();

  const { stdout } = await runCommand(['close', club.slug, 'padel-1', ...MORNING, '--yes']);

  expect(stdout).toContain('Cancelled and refunded 1 booking.');
  expect(await ana.credit()).toBe(4000);
  expect((await ana.notices()).at(-1)).toMatchObject({ subjectId: booking.id, amount: 4000 });
  await expect(ana.hold()).rejects.toMatchObject({ code: 'slot_taken' });
});

test('close --all with --end-date covers every court on every day of the range', async () => {
  const club = await createClub(backend);
  const dates = ['--date', 'tomorrow', '--end-date', '2027-03-04'];

  await runCommand(['close', club.slug, '--all', ...dates, '--reason', 'Storm', '--yes']);

  expect((await runCommand(['day', club.slug, '2027-03-03'])).stdout).toMatch(
    /2027-03-02 00:00 to 2027-03-05 00:00 +Padel 1, Padel 2, Tennis 1 +Storm/,
  );
});

test('close warns about a program session that it does not cancel', async () => {
  const { club } = await createClinic(backend);

  const { stdout } = await runCommand(['close', club.slug, '--all', '--date', '2027-03-10']);

  expect(stdout).toContain(
    'A program session on Padel 1, 2027-03-10 18:00–19:30, is not cancelled',
  );
});

test('reopen takes the id that closures lists and frees the court', async () => {
  const { club, ana } = await createClubWithBooking();
  await runCommand(['close', club.slug, 'padel-1', ...MORNING, '--yes']);
  const [closureId] = (await runCommand(['closures', club.slug])).stdout.match(/^[\da-f]{8}/m);

  const { stdout } = await runCommand(['reopen', club.slug, closureId]);

  expect(stdout).toBe('Reopened Padel 1 for 2027-03-03 09:00–12:00.');
  expect(await ana.book()).toMatchObject({ status: 'confirmed' });
});

test.each([
  ['close', [], 'Give court keys, or --all.'],
  ['close', ['padel-1', '--all'], 'not both'],
  ['close', ['padel-9'], 'no court "padel-9". Its courts: padel-1, padel-2, tennis-1.'],
  ['close', ['--all', '--from', '2pm'], '--from must be a time from 00:00 to 24:00, not "2pm".'],
  ['close', ['--all', '--date', '03/04/2027'], '--date must be a date such as'],
  ['close', ['--all', '--from', '22:00', '--to', '02:00'], 'add --end-date'],
  ['close', ['--all', '--date', '2027-02-01'], 'That time has already passed.'],
  ['reopen', ['12345678'], 'No closure has the id "12345678"'],
])('%s %j is rejected', async (command, args, expectedMessage) => {
  const club = await createClub(backend);

  const result = await runCommand([command, club.slug, ...args]);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
});
