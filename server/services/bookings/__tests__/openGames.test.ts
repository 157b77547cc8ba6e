import { afterEach, describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { outcomes } from '../../../../test/support/client';
import { createClub } from '../../../../test/support/club';
import { auditBooks } from '../../audit/audit';

const backend = await backendForFile();

afterEach(async () => expect(await auditBooks(backend.context())).toEqual([]));

const invitation = { level: 'intermediate', note: 'Friendly doubles' };

/** A 40.00 open game with two guests and one spare place. `ana` and `ben` are not on it. */
async function createOpenGame({ ways = null } = {}) {
  const club = await createClub(backend);
  const [owner, ana, ben, ...guests] = await club.addMembers(5, { credit: 100_00 });
  const { id } = await owner.book({ guestIds: guests.map((guest) => guest.id) });
  await owner.call('splitCost', { id, ways });
  await owner.call('openGame', { id, ...invitation });
  const joinGame = (member) => member.call('joinOpenGame', { id });
  return { club, id, owner, guests, ana, ben, joinGame };
}

const listGames = async (member) => (await member.call('listOpenGames')).items;

describe('the list of open games', () => {
  test("shows the level, note, share, player count and only the owner's name", async () => {
    const { id, owner, guests, ana } = await createOpenGame({ ways: 4 });

    const games = await listGames(ana);

    expect(games).toMatchObject([
      { id, ...invitation, ownerName: owner.name, players: 3, capacity: 4, share: 10_00 },
    ]);
    for (const guest of guests) expect(JSON.stringify(games)).not.toContain(guest.name);
    await expect(ana.call('getBooking', { id })).rejects.toMatchObject({ code: 'not_found' });
  });

  test("omits private bookings, the player's own games and other clubs' games", async () => {
    const { owner, guests, ana } = await createOpenGame();
    await ana.book({ court: 'padel-2' });
    const otherClubMember = await (await createClub(backend)).addMember();

    for (const member of [owner, guests[0], otherClubMember]) {
      expect(await listGames(member)).toEqual([]);
    }
  });

  test('omits a full game until a place is free again', async () => {
    const { id, ana, ben, joinGame } = await createOpenGame();

    await joinGame(ana);
    expect(await listGames(ben)).toEqual([]);

    await ana.call('replyToInvite', { id, status: 'declined' });
    expect(await listGames(ben)).toMatchObject([{ id, players: 3 }]);
  });

  test('is refreshed live when a player joins', async () => {
    const { ana, ben, joinGame } = await createOpenGame();
    const { events } = await ben.watch();

    await joinGame(ana);

    await expect.poll(() => events.flatMap((event) => event.topics)).toContain('openGames');
  });
});

describe('opening a game', () => {
  test('is refused for a guest', async () => {
    const { id, guests } = await createOpenGame();

    await expect(guests[0].call('openGame', { id, ...invitation })).rejects.toMatchObject({
      code: 'not_the_owner',
    });
  });

  test('is refused for a hold, a ball machine and a full court', async () => {
    const club = await createClub(backend);
    const [owner, ...guests] = await club.addMembers(4);
    const { booking: hold } = await owner.hold();
    const machine = await owner.book({ type: 'ballMachine', court: 'tennis-1' });
    const full = await owner.book({ court: 'padel-2', guestIds: guests.map(({ id }) => id) });
    const openGame = ({ id }) => owner.call('openGame', { id, ...invitation });

    await expect(openGame(hold)).rejects.toMatchObject({ code: 'booking_not_active' });
    await expect(openGame(machine)).rejects.toMatchObject({ code: 'invalid_input' });
    await expect(openGame(full)).rejects.toMatchObject({ code: 'booking_full' });
  });
});

describe('joining', () => {
  test('a game that is not split is immediate and notifies the owner once', async () => {
    const { id, owner, ana, joinGame } = await createOpenGame();

    expect([await joinGame(ana), await joinGame(ana)]).toEqual([{}, {}]);

    expect((await ana.call('listBookings')).items).toMatchObject([
      { id, guests: [{}, {}, { userId: ana.id, status: 'accepted' }] },
    ]);
    expect(await owner.notices()).toMatchObject([{ kind: 'guestJoined' }]);
  });

  test('a split game takes effect only when the share is paid', async () => {
    const { id, owner, ana, joinGame } = await createOpenGame({ ways: 4 });
    const { checkout } = await joinGame(ana);
    await expect(ana.call('getBooking', { id })).rejects.toMatchObject({ code: 'not_found' });

    await ana.pay(checkout, 'credit');

    const { guests } = await ana.call('getBooking', { id });
    expect(guests.at(-1)).toMatchObject({ userId: ana.id, status: 'accepted', sharePaid: true });
    expect([await ana.credit(), await owner.credit()]).toEqual([90_00, 110_00]);
  });

  test('by ten members racing for the last place admits and charges one', async () => {
    const { club, id, owner, joinGame } = await createOpenGame({ ways: 4 });
    const members = await club.addMembers(10);

    const results = await outcomes(
      members.map(async (member) => member.pay((await joinGame(member)).checkout)),
    );

    expect(results).toEqual([...Array(9).fill('booking_full'), 'ok']);
    expect(backend.processor.books(club.id).charged).toEqual([40_00, 10_00]);
    expect((await owner.call('getBooking', { id })).guests).toHaveLength(3);
  });

  test('by ten members racing for the last free-of-charge place admits one', async () => {
    const { club, joinGame } = await createOpenGame();
    const members = await club.addMembers(10);

    expect(await outcomes(members.map(joinGame))).toEqual([...Array(9).fill('booking_full'), 'ok']);
  });

  test('again after paying and declining costs nothing', async () => {
    const { id, ana, joinGame } = await createOpenGame({ ways: 4 });
    await ana.pay((await joinGame(ana)).checkout, 'credit');
    await ana.call('replyToInvite', { id, status: 'declined' });

    expect(await listGames(ana)).toMatchObject([{ share: 0 }]);
    expect(await joinGame(ana)).toEqual({});
  });

  test('refunds the player who paid for the place and declined', async () => {
    const { id, owner, ana, ben, joinGame } = await createOpenGame({ ways: 4 });
    await ana.pay((await joinGame(ana)).checkout, 'credit');
    await ana.call('replyToInvite', { id, status: 'declined' });

    await ben.pay((await joinGame(ben)).checkout, 'credit');

    expect([await ana.credit(), await owner.credit()]).toEqual([100_00, 110_00]);
  });

  test.each(['closeGame', 'cancelBooking'])('is impossible after %s', async (route) => {
    const { id, owner, ana, joinGame } = await createOpenGame({ ways: 4 });
    const { checkout } = await joinGame(ana);

    await owner.call(route, { id });

    expect(await listGames(ana)).toEqual([]);
    await expect(ana.pay(checkout, 'credit')).rejects.toMatchObject({ code: 'hold_expired' });
    await expect(joinGame(ana)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('is impossible after the start', async () => {
    const { club, ana, joinGame } = await createOpenGame();
    backend.clock.set(club.at('2027-03-03 10:01'));

    expect(await listGames(ana)).toEqual([]);
    await expect(joinGame(ana)).rejects.toMatchObject({ code: 'already_started' });
  });
});

describe('a place held by an unpaid share', () => {
  test('is unavailable to others until the hold expires', async () => {
    const { id, owner, ana, ben, joinGame } = await createOpenGame({ ways: 4 });
    await joinGame(ana);

    const results = await outcomes([
      joinGame(ben),
      owner.call('addGuests', { id, guestIds: [ben.id] }),
    ]);
    expect(results).toEqual(['booking_full', 'booking_full']);

    backend.clock.advance({ minutes: 5 });
    expect(await joinGame(ben)).toMatchObject({ checkout: { amount: 10_00 } });
  });

  test('can be given to its holder by invitation', async () => {
    const { id, owner, ana, joinGame } = await createOpenGame({ ways: 4 });
    await joinGame(ana);

    const { guests } = await owner.call('addGuests', { id, guestIds: [ana.id] });

    expect(guests.at(-1)).toMatchObject({ userId: ana.id, status: 'invited' });
  });
});
