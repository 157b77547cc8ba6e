import { describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { createClub } from '../../../../test/support/club';
import { registerDevice } from '../../../../test/support/devices';
import { runJobs } from '../../../jobs/queues';
import { sendReminders } from '../reminders';

const backend = await backendForFile();

async function createBooking(startTime = '2027-03-03 10:00') {
  const club = await createClub(backend);
  const owner = await club.addMember();
  const token = await registerDevice(owner);
  const booking = await owner.book({ at: startTime });
  const advanceTo = (wallTime) => backend.travel(club.at(wallTime));
  return { club, owner, token, booking, advanceTo };
}

const listReminders = async (member) =>
  (await member.notices()).filter(({ kind }) => kind === 'reminder');

test('reminders are sent exactly 24 h and 2 h before the start', async () => {
  const { token, advanceTo } = await createBooking();
  const expectedPushCounts = {
    '2027-03-02 09:59': 0,
    '2027-03-02 10:00': 1,
    '2027-03-03 07:59': 1,
    '2027-03-03 08:00': 2,
    '2027-03-03 09:59': 2,
  };

  for (const [wallTime, expectedCount] of Object.entries(expectedPushCounts)) {
    await advanceTo(wallTime);
    expect(backend.push.sentTo(token), wallTime).toHaveLength(expectedCount);
  }
});

test('a booking cancelled 30 h ahead gets no reminder', async () => {
  const { owner, booking, advanceTo } = await createBooking();
  await advanceTo('2027-03-02 04:00');

  await owner.call('cancelBooking', { id: booking.id });
  await advanceTo('2027-03-02 10:00');
  await advanceTo('2027-03-03 08:00');

  expect(await listReminders(owner)).toEqual([]);
});

test('a booking moved after its 24 h reminder gets both again, for the new time only', async () => {
  const { club, owner, booking, advanceTo } = await createBooking();
  const { id, courtId, version } = booking;
  const newStart = club.at('2027-03-05 15:00');
  await advanceTo('2027-03-02 10:00');

  await owner.call('rescheduleBooking', { id, courtId, version, start: newStart, minutes: 60 });
  await advanceTo('2027-03-03 08:00');
  await advanceTo('2027-03-04 15:00');
  await advanceTo('2027-03-05 13:00');

  expect((await listReminders(owner)).map(({ at }) => at)).toEqual([
    booking.start,
    newStart,
    newStart,
  ]);
});

test('a booking made 5 h ahead gets only the 2 h reminder', async () => {
  const { owner, advanceTo } = await createBooking('2027-03-01 14:00');

  await advanceTo('2027-03-01 11:59');
  expect(await listReminders(owner)).toHaveLength(0);

  await advanceTo('2027-03-01 12:00');
  expect(await listReminders(owner)).toHaveLength(1);
});

test('a reminder goes to the owner and to the guests who have not declined', async () => {
  const club = await createClub(backend);
  const players = await club.addMembers(4);
  const [owner, accepted, invited, declined] = players;
  const { id } = await owner.book({ guestIds: [accepted.id, invited.id, declined.id] });
  await accepted.call('replyToInvite', { id, status: 'accepted' });
  await declined.call('replyToInvite', { id, status: 'declined' });

  await backend.travel(club.at('2027-03-02 10:00'));

  const reminders = await Promise.all(players.map(listReminders));
  expect(reminders.map(({ length }) => length)).toEqual([1, 1, 1, 0]);
});

test('two servers create and push each reminder once', async () => {
  const club = await createClub(backend);
  const owners = await club.addMembers(8);
  const tokens = await Promise.all(owners.map((owner) => registerDevice(owner)));
  await Promise.all(
    owners.map((owner, index) => owner.book({ at: `2027-03-03 ${10 + index}:00` })),
  );
  const servers = [backend, await backend.addServer()];
  backend.clock.set(club.at('2027-03-02 20:00'));

  await Promise.all(servers.map((server) => sendReminders(server.context())));
  await Promise.all(servers.map((server) => runJobs(server.context(), 'push')));

  for (const owner of owners) expect(await listReminders(owner)).toHaveLength(1);
  for (const token of tokens) expect(backend.push.sentTo(token)).toHaveLength(1);
});

describe('after downtime', () => {
  test('two missed reminders are sent as one', async () => {
    const { owner, advanceTo } = await createBooking();

    await advanceTo('2027-03-03 09:00');
    await advanceTo('2027-03-03 09:01');

    expect(await listReminders(owner)).toHaveLength(1);
  });

  test('no reminder is created for play that has started', async () => {
    const { owner, advanceTo } = await createBooking();

    await advanceTo('2027-03-03 10:00');

    expect(await listReminders(owner)).toEqual([]);
  });

  test('a queued reminder is not pushed once play has started', async () => {
    const { token, advanceTo } = await createBooking();
    backend.push.setDown(true);
    await advanceTo('2027-03-03 08:00');

    backend.push.setDown(false);
    await advanceTo('2027-03-03 10:00');

    expect(backend.push.sentTo(token)).toEqual([]);
  });
});
