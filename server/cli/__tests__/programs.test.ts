import { expect, test } from 'vitest';
import { backendForFile } from '../../../test/support/backendForFile';
import { createClub } from '../../../test/support/club';
import { createCommandRunner } from '../../../test/support/clubCommand';
import { createClinic } from '../../../test/support/programs';

const backend = await backendForFile();
const { runCommand, writeFile } = createCommandRunner(backend);

test('roster lists enrolled players, then the waitlist', async () => {
  const { club } = await createClinic(backend, { players: 2 });

  const { stdout } = await runCommand(['roster', club.slug, 'Clinic']);

  expect(stdout).toMatch(/Player 1 .* enrolled\nPlayer 2 .* waitlisted #1$/);
});

test('roster rejects an unknown program key', async () => {
  const club = await createClub(backend);

  const result = await runCommand(['roster', club.slug, 'yoga']);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('the key yoga') });
});

test('cancel-program without --yes changes nothing', async () => {
  const { club, clinic, members } = await createClinic(backend, { players: 1 });

  const { stdout } = await runCommand(['cancel-program', club.slug, 'clinic']);

  expect(stdout).toMatch(/Player 1 .*\nNothing has changed/);
  expect(await clinic.statuses(members)).toEqual(['enrolled']);
});

test('cancel-program --yes refunds the enrolled players', async () => {
  const { club } = await createClinic(backend, { players: 2 });

  const { stdout } = await runCommand(['cancel-program', club.slug, 'clinic', '--yes']);
  await backend.catchUp();

  expect(stdout).toContain('Cancelled Third-shot clinic: notified 2 players, refunded $40.00.');
  expect(backend.processor.books(club.id).refunded).toEqual([4000]);
});

test("a closed court stays closed during a cancelled program's session", async () => {
  const { club, members } = await createClinic(backend, { players: 1 });
  await runCommand(['close', club.slug, 'padel-1', '--date', '2027-03-10', '--yes']);

  await runCommand(['cancel-program', club.slug, 'clinic', '--yes']);

  await expect(members[0].hold({ at: '2027-03-10 18:00' })).rejects.toMatchObject({
    code: 'slot_taken',
  });
});

test("standings publishes a spreadsheet's CSV", async () => {
  const { club, clinic, members } = await createClinic(backend, { kind: 'league', players: 1 });
  writeFile(
    'week.csv',
    '\uFEFFWeek 2\r\n\r\nPARTICIPANT;Played;Won;Lost;Points\r\nLobs;2;0;2;0\r\nÁngel;2;2;0;6\r\n',
  );

  const { stdout } = await runCommand(['standings', club.slug, 'clinic', 'week.csv']);

  expect(stdout).toMatch(/1 +Ángel +2 +2 +0 +6\n2 +Lobs/);
  expect((await members[0].call('listStandings', { id: clinic.id })).items).toHaveLength(2);
});

test('standings reports an invalid row by its number', async () => {
  const { club } = await createClinic(backend, { kind: 'league' });
  writeFile('invalid.csv', 'participant,played,won,lost,points\nLobs,two,0,2,0\n');

  const result = await runCommand(['standings', club.slug, 'clinic', 'invalid.csv']);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('\nRow 2: played') });
});
