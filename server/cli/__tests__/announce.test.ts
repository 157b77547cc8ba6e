import { expect, test } from 'vitest';
import { backendForFile } from '../../../test/support/backendForFile';
import { createClub } from '../../../test/support/club';
import { createCommandRunner } from '../../../test/support/clubCommand';

const backend = await backendForFile();
const { runCommand } = createCommandRunner(backend);

test('announce posts news without a notification', async () => {
  const club = await createClub(backend);
  const member = await club.addMember();

  await runCommand(['announce', club.slug, 'New lights', 'Open until 23:00.']);

  expect((await member.call('listAnnouncements')).items).toMatchObject([
    { kind: 'news', title: 'New lights', body: 'Open until 23:00.' },
  ]);
  expect(await member.notices()).toEqual([]);
});

test('announce --offer notifies the members', async () => {
  const club = await createClub(backend);
  const member = await club.addMember();

  const { stdout } = await runCommand(['announce', club.slug, 'Free restring', '--offer']);

  expect(stdout).toBe('Posted the offer and notified 1 member.');
  expect(await member.notices()).toMatchObject([{ kind: 'memberOffer', title: 'Free restring' }]);
});

test('announce rejects a blank title', async () => {
  const club = await createClub(backend);

  const result = await runCommand(['announce', club.slug, ' ']);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('title') });
});
