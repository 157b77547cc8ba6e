import { describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { outcomes } from '../../../../test/support/client';
import { createClub } from '../../../../test/support/club';
import { whileMemberIsLocked } from '../../../../test/support/locks';
import { transact } from '../../core/transaction';
import { leaveOthersBookings } from '../guests';

const backend = await backendForFile();

async function setUp() {
  const club = await createClub(backend);
  const [ana, ...friends] = await club.addMembers(5);
  return { club, ana, friends, ids: friends.map(({ id }) => id) };
}

const upcoming = async (member) => (await member.call('listBookings')).items;
const kinds = async (member) => (await member.notices()).map(({ kind }) => kind);

describe('friends', () => {
  test('hear of a booking and see it only once it is paid', async () => {
    const { club, ana, friends, ids } = await setUp();
    const [ben] = friends;
    const live = await ben.watch();
    const { booking, checkout } = await ana.hold({ guestIds: [...ids.slice(0, 3), ben.id] });
    const { id, start } = booking;
    expect([await upcoming(ben), await ben.notices()]).toEqual([[], []]);
    await expect(ben.call('getBooking', { id })).rejects.toMatchObject({ code: 'not_found' });

    await ana.pay(checkout);

    for (const friend of friends.slice(0, 3)) {
      expect(await upcoming(friend)).toMatchObject([{ id, ownerName: ana.name }]);
      expect(await friend.notices()).toMatchObject([{ kind: 'invited', subjectId: id, at: start }]);
    }
    expect(await ben.call('getBooking', { id })).toMatchObject({ payments: [], checkout: null });
    await expect
      .poll(() => live.events)
      .toContainEqual({ type: 'changed', clubId: club.id, topics: ['bookings'] });
    live.socket.close();
  });

  test('must be members of the club and fit the court, or nothing is held', async () => {
    const { ana, ids } = await setUp();
    const stranger = await (await createClub(backend)).addMember();

    const holds = [ids, [stranger.id], [ana.id]].map((guestIds) => ana.hold({ guestIds }));

    expect(await outcomes(holds)).toEqual(['booking_full', 'guest_not_a_member', 'invalid_input']);
    expect(await ana.book()).toMatchObject({ guests: [] });
  });

  test('free their place by declining, and the booking stands', async () => {
    const { ana, friends, ids } = await setUp();
    const [ben, cal, , eve] = friends;
    const { id } = await ana.book({ guestIds: ids.slice(0, 3) });
    const addEve = () => ana.call('addGuests', { id, guestIds: [eve.id] });
    const reply = (friend, status) => friend.call('replyToInvite', { id, status });
    await expect(addEve()).rejects.toMatchObject({ code: 'booking_full' });

    await Promise.all([reply(cal, 'accepted'), reply(cal, 'accepted')]);
    await Promise.all([reply(ben, 'declined'), reply(ben, 'declined')]);
    const [booking] = await Promise.all([addEve(), addEve()]);

    expect(booking.status).toBe('confirmed');
    expect(booking.guests.map(({ status }) => status)).toEqual([
      'accepted',
      'invited',
      'declined',
      'invited',
    ]);
    expect(await kinds(ana)).toEqual(['guestAccepted', 'guestDeclined']);
    expect(await kinds(eve)).toEqual(['invited']);
    expect(await upcoming(ben)).toEqual([]);
    await expect(reply(ben, 'accepted')).rejects.toMatchObject({ code: 'not_found' });
  });

  test('cannot cancel, move, add or remove', async () => {
    const { ana, friends, ids } = await setUp();
    const { id, courtId, start, version } = await ana.book({ guestIds: ids.slice(0, 2) });
    const request = {
      id,
      courtId,
      start,
      version,
      minutes: 30,
      guestIds: [ids[2]],
      userId: ids[1],
    };
    const names = [
      'cancelBooking',
      'previewCancel',
      'rescheduleBooking',
      'addGuests',
      'removeGuest',
    ];

    expect(await outcomes(names.map((name) => friends[0].call(name, request)))).toEqual(
      Array(5).fill('not_the_owner'),
    );
  });

  test('who are removed are told once, and can be invited again', async () => {
    const { ana, friends } = await setUp();
    const [ben] = friends;
    const { id } = await ana.book({ guestIds: [ben.id] });
    const remove = () => ana.call('removeGuest', { id, userId: ben.id });

    expect(await Promise.all([remove(), remove()])).toMatchObject([{ guests: [] }, { guests: [] }]);
    expect(await upcoming(ben)).toEqual([]);
    await ana.call('addGuests', { id, guestIds: [ben.id] });

    expect(await kinds(ben)).toEqual(['invited', 'guestRemoved', 'invited']);
  });

  test('added at once for the last place leave one out', async () => {
    const { ana, friends, ids } = await setUp();
    const { id } = await ana.book({ guestIds: ids.slice(0, 2) });

    const adds = ids.slice(2).map((userId) => ana.call('addGuests', { id, guestIds: [userId] }));

    expect(await outcomes(adds)).toEqual(['booking_full', 'ok']);
    expect((await ana.call('getBooking', { id })).guests).toHaveLength(3);
    expect((await Promise.all(friends.slice(2).map(kinds))).flat()).toEqual(['invited']);
  });

  test('cannot be invited and leave the club concurrently', async () => {
    const [owner, guest] = await (await createClub(backend)).addMembers(2);
    const { id } = await owner.book();
    let results;

    await whileMemberIsLocked(backend, guest, async (untilWaiting) => {
      results = outcomes([
        guest.call('leaveClub'),
        owner.call('addGuests', { id, guestIds: [guest.id] }),
      ]);
      await untilWaiting(2);
    });

    expect(await results).toBeOneOf([
      ['guest_not_a_member', 'ok'],
      ['ok', 'still_upcoming'],
    ]);
  });

  test('can invite each other concurrently', async () => {
    const [ana, ben] = await (await createClub(backend)).addMembers(2);

    const results = await outcomes([
      ana.book({ guestIds: [ben.id] }),
      ben.book({ court: 'padel-2', guestIds: [ana.id] }),
    ]);

    expect(results).toEqual(['ok', 'ok']);
  });

  test('can be taken off every booking of others, unpaid ones too', async () => {
    const { club, ana, friends } = await setUp();
    const [ben] = friends;
    await ana.book({ guestIds: [ben.id] });
    const { checkout } = await ana.hold({ court: 'padel-2', guestIds: [ben.id] });

    await transact({ ...club.context(), userId: ben.id }, leaveOthersBookings);
    await ana.pay(checkout);

    expect(await upcoming(ben)).toEqual([]);
    expect([await kinds(ana), await kinds(ben)]).toEqual([['guestDeclined'], ['invited']]);
  });
});

test('members are found by name, without case or accents, recent partners first', async () => {
  const club = await createClub(backend);
  const names = ['Ana', 'Bruno', 'José Núñez', 'Yara', 'Zoe', '', 'Leaving'];
  const [ana, , jose, yara, zoe, , leaving] = await Promise.all(
    names.map((name) => club.addMember({ name })),
  );
  await (await createClub(backend)).addMember({ name: 'Jose Elsewhere' });
  await backend.db
    .updateTable('users')
    .set({ deletionRequestedAt: backend.clock.now() })
    .where('id', '=', leaving.id)
    .execute();
  await ana.book({ guestIds: [yara.id] });
  await zoe.book({ at: '2027-03-04 10:00', guestIds: [ana.id] });
  const search = async (q) => (await ana.call('searchMembers', { q })).items;

  expect((await search('')).map(({ name, recent }) => [name, recent])).toEqual([
    ['Zoe', true],
    ['Yara', true],
    ['Bruno', false],
    ['José Núñez', false],
  ]);
  expect(await search('JOSE')).toEqual([{ id: jose.id, name: 'José Núñez', recent: false }]);
  expect([await search('%'), await search(jose.email)]).toEqual([[], []]);
});
