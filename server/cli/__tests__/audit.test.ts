import { expect, test } from 'vitest';
import { backendForFile } from '../../../test/support/backendForFile';
import { createClub } from '../../../test/support/club';
import { createCommandRunner } from '../../../test/support/clubCommand';

const backend = await backendForFile();
const { runCommand } = createCommandRunner(backend);

const overwriteBalance = (userId, credit) =>
  backend.db.updateTable('clubMemberships').set({ credit }).where('userId', '=', userId).execute();

test('audit exits with 0 when the books balance', async () => {
  const member = await (await createClub(backend)).addMember();
  await member.book();

  expect(await runCommand(['audit'])).toEqual({
    exitCode: 0,
    stdout: 'The audit is clean: the books balance.',
    stderr: '',
  });
});

test('audit exits with 1 and names the club and the row of each finding', async ({
  onTestFinished,
}) => {
  const club = await createClub(backend);
  const member = await club.addMember();
  await overwriteBalance(member.id, 500);
  onTestFinished(() => overwriteBalance(member.id, 0));

  expect(await runCommand(['audit'])).toEqual({
    exitCode: 1,
    stdout: expect.stringMatching(new RegExp(`${club.slug} .* ${member.id}`)),
    stderr: 'The audit found 1 problem.',
  });
});
