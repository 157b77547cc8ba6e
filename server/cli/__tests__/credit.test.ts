import { expect, test } from 'vitest';
import { backendForFile } from '../../../test/support/backendForFile';
import { createClub } from '../../../test/support/club';
import { createCommandRunner } from '../../../test/support/clubCommand';

const backend = await backendForFile();
const { runCommand } = createCommandRunner(backend);
const club = await createClub(backend);

test.each([
  ['50', 7000, 'Added $50.00'],
  ['+0.05', 2005, 'Added $0.05'],
  ['-12.50', 750, 'Deducted $12.50'],
  ['-12,50', 750, 'Deducted $12.50'],
])('an amount of %s leaves a balance of %i', async (amount, expectedBalance, expectedOutput) => {
  const member = await club.addMember({ credit: 2000 });

  const { stdout } = await runCommand(['credit', club.slug, member.email, amount]);

  expect(stdout).toContain(expectedOutput);
  expect(await member.credit()).toBe(expectedBalance);
});

test.each([
  ['-20.01', 'has only $20.00 of credit'],
  ['0', 'The amount must not be 0.'],
  ['1,200', 'can be read two ways'],
  ['€5', 'is not an amount of USD'],
  ['--5', 'is not an amount of USD'],
])('an amount of %s is rejected', async (amount, expectedMessage) => {
  const member = await club.addMember({ credit: 2000 });

  const result = await runCommand(['credit', club.slug, member.email, amount]);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
  expect(await member.credit()).toBe(2000);
});

test('an unknown option is rejected', async () => {
  const member = await club.addMember();

  const { exitCode } = await runCommand(['credit', club.slug, member.email, '5', '--dry-run']);

  expect(exitCode).toBe(1);
  expect(await member.credit()).toBe(0);
});

test('the slug and the e-mail address are case-insensitive', async () => {
  const member = await club.addMember();

  await runCommand(['credit', club.slug.toUpperCase(), member.email.toUpperCase(), '5']);

  expect(await member.credit()).toBe(500);
});

test("another club's member is rejected", async () => {
  const { email } = await (await createClub(backend)).addMember();

  const result = await runCommand(['credit', club.slug, email, '5']);

  expect(result).toMatchObject({ exitCode: 1, stderr: `${email} has not joined ${club.name}.` });
});
