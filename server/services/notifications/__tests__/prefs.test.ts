import { describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { createClub } from '../../../../test/support/club';
import { registerDevice } from '../../../../test/support/devices';
import { signInDevice } from '../../../../test/support/player';
import { createClinic } from '../../../../test/support/programs';
import { announce } from '../../announcements/announcements';

const backend = await backendForFile();

const getPushedKinds = (token) =>
  backend.push
    .sentTo(token)
    .map(({ data }) => data.kind)
    .sort();

describe('toggles', () => {
  const ALL_KINDS = ['invited', 'memberOffer', 'reminder', 'waitlistOffer'];

  /** Causes one notification of each of `ALL_KINDS` for a member with these `toggles`. */
  async function notifyAllKinds(toggles) {
    const { club, clinic, members } = await createClinic(backend, { players: 2 });
    const [friend, member] = members;
    const token = await registerDevice(member);
    await member.call('updateNotificationPref', toggles);
    await friend.book({ at: '2027-03-01 14:00', guestIds: [member.id] });
    await clinic.withdraw(friend);
    await announce(club.context(), { kind: 'offer', title: 'Restrings', body: '' });
    await backend.travel(club.at('2027-03-01 12:00'));
    return { member, token };
  }

  test.each([
    ['reminders', 'reminder'],
    ['waitlist', 'waitlistOffer'],
    ['offers', 'memberOffer'],
  ])('turning %s off suppresses only the %s push', async (toggle, suppressedKind) => {
    const { token } = await notifyAllKinds({ [toggle]: false });

    expect(getPushedKinds(token)).toEqual(ALL_KINDS.filter((kind) => kind !== suppressedKind));
  });

  test('do not affect the inbox', async () => {
    const { member } = await notifyAllKinds({ reminders: false, waitlist: false, offers: false });

    expect((await member.notices()).map(({ kind }) => kind).sort()).toEqual(ALL_KINDS);
  });

  test("apply to all of the player's devices", async () => {
    const member = await (await createClub(backend)).addMember();
    const tablet = await signInDevice(backend, member.id);

    await member.call('updateNotificationPref', { offers: false });

    expect(await tablet.call('getNotificationPref')).toMatchObject({
      reminders: true,
      waitlist: true,
      offers: false,
    });
  });
});

describe('a device token', () => {
  async function createPlayers() {
    const club = await createClub(backend);
    const [playerA, playerB, host] = await club.addMembers(3);
    const invitePlayer = (player) => host.book({ guestIds: [player.id] });
    return { playerA, playerB, invitePlayer };
  }

  test("stops receiving A's pushes when B registers it, while A's other phone receives them", async () => {
    const { playerA, playerB, invitePlayer } = await createPlayers();
    const sharedToken = await registerDevice(playerA);
    const otherToken = await registerDevice(await signInDevice(backend, playerA.id));

    // A signed out offline, so A's session on the shared phone still exists.
    await registerDevice(playerB, sharedToken);
    await invitePlayer(playerA);
    await backend.catchUp();

    expect(getPushedKinds(sharedToken)).toEqual([]);
    expect(getPushedKinds(otherToken)).toEqual(['invited']);
  });

  test('does not receive a push that was queued for its previous account', async () => {
    const { playerA, playerB, invitePlayer } = await createPlayers();
    const token = await registerDevice(playerA);
    await invitePlayer(playerA);

    await registerDevice(playerB, token);
    await backend.catchUp();

    expect(getPushedKinds(token)).toEqual([]);
  });

  test('has one owner after two accounts register it concurrently', async () => {
    const { playerA, playerB } = await createPlayers();
    const players = [playerA, playerB];

    await Promise.all(players.map((player) => registerDevice(player, 'contested')));

    const preferences = await Promise.all(
      players.map((player) => player.call('getNotificationPref')),
    );
    expect(preferences.filter(({ deviceToken }) => deviceToken === 'contested')).toHaveLength(1);
  });

  test('receives nothing after sign-out', async () => {
    const { playerA, invitePlayer } = await createPlayers();
    const token = await registerDevice(playerA);

    await playerA.call('signOut', { refreshToken: playerA.tokens.refreshToken });
    await invitePlayer(playerA);
    await backend.catchUp();

    expect(getPushedKinds(token)).toEqual([]);
  });

  test('is rejected without devicePlatform', async () => {
    const { playerA } = await createPlayers();

    await expect(
      playerA.call('updateNotificationPref', { deviceToken: 'token' }),
    ).rejects.toMatchObject({
      code: 'invalid_input',
      details: { field: 'devicePlatform' },
    });
  });
});
