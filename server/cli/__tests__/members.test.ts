import { expect, test } from 'vitest';
import { backendForFile } from '../../../test/support/backendForFile';
import { createClub } from '../../../test/support/club';
import { createCommandRunner } from '../../../test/support/clubCommand';

const backend = await backendForFile();
const { runCommand } = createCommandRunner(backend);

const getStoredUser = ({ id }) =>
  backend.db.selectFrom('users').select(['name', 'email']).where('id', '=', id).executeTakeFirst();

async function createMember() {
  const club = await createClub(backend);
  return { club, member: await club.addMember({ name: 'Ana', credit: 4000 }) };
}

test('bar without --yes lists the upcoming bookings and changes nothing', async () => {
  const { club, member } = await createMember();
  const booking = await member.book();

  const { stdout } = await runCommand(['bar', club.slug, member.email]);

  expect(stdout).toContain('2027-03-03 10:00–11:00');
  expect(await member.call('getBooking', { id: booking.id })).toEqual(booking);
});

test('bar warns of a paid share that it does not refund', async () => {
  const { club, member } = await createMember();
  const owner = await club.addMember();
  const { id } = await owner.book({ guestIds: [member.id] });
  await owner.call('splitCost', { id, ways: 2 });
  await member.pay((await member.call('takeShare', { id })).checkout);

  const { stdout } = await runCommand(['bar', club.slug, member.email]);

  expect(stdout).toContain('Their $20.00 share of Padel 1');
});

test('a barred member cannot use or rejoin the club', async () => {
  const { club, member } = await createMember();

  await runCommand(['bar', club.slug, member.email, '--yes']);

  await expect(member.call('listCourts')).rejects.toMatchObject({ status: 403 });
  await expect(club.admit(member)).rejects.toMatchObject({ code: 'member_barred' });
});

test('an unbarred member rejoins with their refund', async () => {
  const { club, member } = await createMember();
  await member.book({}, 'credit');
  await runCommand(['bar', club.slug, member.email, '--yes']);

  await runCommand(['unbar', club.slug, member.email]);

  await club.admit(member);
  expect(await member.credit()).toBe(4000);
});

test('deletions lists a request with its erasure date', async () => {
  const { member } = await createMember();
  await member.call('requestDeletion');

  const { stdout } = await runCommand(['deletions']);

  expect(stdout).toMatch(new RegExp(`${member.email} +Ana +2027-03-01 14:00 +2027-03-31 14:00`));
});

test('erase without --yes lists the remaining credit and changes nothing', async () => {
  const { member } = await createMember();
  await member.call('requestDeletion');

  const { stdout } = await runCommand(['erase', member.email]);

  expect(stdout).toMatch(/Harbor Racket Club +\$40\.00/);
  expect(await getStoredUser(member)).toEqual({ name: 'Ana', email: member.email });
});

test('erase --yes removes the name and the e-mail address', async () => {
  const { member } = await createMember();
  await member.call('requestDeletion');

  await runCommand(['erase', member.email, '--yes']);

  expect(await getStoredUser(member)).toEqual({ name: '', email: null });
});

test('erase needs --without-request for an account with no request', async () => {
  const { member } = await createMember();

  expect((await runCommand(['erase', member.email, '--yes'])).exitCode).toBe(1);
  expect((await getStoredUser(member)).email).toBe(member.email);

  await runCommand(['erase', member.email, '--yes', '--without-request']);
  expect((await getStoredUser(member)).email).toBeNull();
});

test('erase rejects an unknown e-mail address', async () => {
  expect(await runCommand(['erase', 'nobody@players.test', '--yes'])).toMatchObject({
    exitCode: 1,
    stderr: 'No account has the e-mail address nobody@players.test.',
  });
});

test('erase lists the credit that its cancellations will add', async () => {
  const { member } = await createMember();
  await member.book({}, 'credit');

  const { stdout } = await runCommand(['erase', member.email, '--without-request']);

  expect(stdout).toMatch(/Refunds to credit.*\n.*\$40\.00/);
});
