import { expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { createClub } from '../../../../test/support/club';

const backend = await backendForFile();

const listSuggestions = async (member) => (await member.call('listSuggestions')).items;

/** It is Wednesday 09:10, and `player` played 90 minutes on Padel 2 on Tuesday at 18:00. */
async function createReturningPlayer() {
  const club = await createClub(backend);
  const [player, otherPlayer] = await club.addMembers(2);
  await player.book({ court: 'padel-2', at: '2027-03-02 18:00', minutes: 90 });
  backend.clock.set(club.at('2027-03-03 09:10'));
  return { club, player, otherPlayer };
}

test('a new player is offered the soonest open hour', async () => {
  const club = await createClub(backend);
  backend.clock.set(club.at('2027-03-01 21:10'));

  expect(await listSuggestions(await club.addMember())).toMatchObject([
    { reason: 'soonest', start: club.at('2027-03-02 07:00'), minutes: 60 },
  ]);
});

test('a returning player is offered their usual slot, then the soonest one', async () => {
  const { club, player } = await createReturningPlayer();

  expect(await listSuggestions(player)).toMatchObject([
    { reason: 'usual', courtName: 'Padel 2', start: club.at('2027-03-09 18:00'), minutes: 90 },
    { reason: 'soonest', sport: 'padel', start: club.at('2027-03-03 09:30'), minutes: 90 },
  ]);
});

test('the usual slot falls back to another court', async () => {
  const { player, otherPlayer } = await createReturningPlayer();
  const { start } = await otherPlayer.book({ court: 'padel-2', at: '2027-03-09 18:00' });

  expect((await listSuggestions(player))[0]).toMatchObject({
    reason: 'usual',
    courtName: 'Padel 1',
    start,
  });
});

test('the usual slot skips a week that the player has already booked', async () => {
  const { club, player } = await createReturningPlayer();
  await player.book({ court: 'padel-2', at: '2027-03-09 18:00', minutes: 90 });

  expect((await listSuggestions(player))[0]).toMatchObject({
    reason: 'usual',
    start: club.at('2027-03-16 18:00'),
  });
});

test('a club without courts suggests nothing', async () => {
  const club = await createClub(backend, { courts: [] });

  expect(await listSuggestions(await club.addMember())).toEqual([]);
});
