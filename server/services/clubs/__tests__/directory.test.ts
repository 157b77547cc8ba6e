import { expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { createClub } from '../../../../test/support/club';
import { createPlayer } from '../../../../test/support/player';

const backend = await backendForFile();

const search = async (player, q) =>
  (await player.call('searchClubs', { q })).items.map(({ name }) => name);

test('search ignores case and accents, and takes wildcards as text', async () => {
  await createClub(backend, { name: 'Pádel Málaga', listed: true });
  const player = await createPlayer(backend);

  expect(await search(player, 'MALAGA')).toEqual(['Pádel Málaga']);
  expect(await search(player, ' pàdel ')).toEqual(['Pádel Málaga']);
  expect(await search(player, '%')).toEqual([]);
});

test('an unlisted club is found and joined by its code alone', async () => {
  const { id: clubId } = await createClub(backend, {
    name: 'Quiet Courts',
    joinCode: 'QUIET77',
    listed: false,
  });
  const player = await createPlayer(backend);

  expect(await search(player, 'Quiet')).toEqual([]);
  await expect(player.call('joinClub', { clubId })).rejects.toMatchObject({ status: 404 });
  expect(await search(player, 'quiet77')).toEqual(['Quiet Courts']);

  const { club, membership } = await player.call('joinClub', { clubId, joinCode: 'quiet77' });
  expect(membership).toMatchObject({ clubId, userId: player.id, status: 'active' });
  expect((await player.call('listMyClubs')).items).toEqual([club]);
});

test('joining twice keeps the one membership and its credit', async () => {
  const club = await createClub(backend);
  const member = await club.addMember({ credit: 1000 });

  await member.call('joinClub', { joinCode: club.joinCode });

  expect((await member.call('listMyClubs')).items).toHaveLength(1);
  expect(await member.credit()).toBe(1000);
});

test('a change to the club shows in the next request', async () => {
  const club = await createClub(backend);
  const member = await club.addMember();
  expect((await member.call('listCourts')).items).toHaveLength(3);

  await club.change({ courts: [] });

  expect((await member.call('listCourts')).items).toEqual([]);
});
