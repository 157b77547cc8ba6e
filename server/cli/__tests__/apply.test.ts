import { expect, test } from 'vitest';
import { stringify } from 'yaml';
import { backendForFile } from '../../../test/support/backendForFile';
import { createCommandRunner } from '../../../test/support/clubCommand';
import { clubFile } from '../../../test/support/clubFile';

const backend = await backendForFile();
const { runCommand, writeFile } = createCommandRunner(backend);

function writeClubFile(scenario) {
  const file = clubFile(scenario);
  writeFile('club.yaml', stringify(file));
  return file.slug;
}

const listClubs = (slug) =>
  backend.db.selectFrom('clubs').select('id').where('slug', '=', slug).execute();

test('apply prints each change', async () => {
  const slug = writeClubFile();

  const { exitCode, stdout } = await runCommand(['apply', 'club.yaml']);

  expect(exitCode).toBe(0);
  expect(stdout.split('\n')).toEqual([
    `Added club ${slug}`,
    'Added court padel-1',
    'Added court padel-2',
    'Added court tennis-1',
    'Saved 4 changes.',
  ]);
  expect(await listClubs(slug)).toHaveLength(1);
});

test('a second apply reports no changes', async () => {
  writeClubFile();
  await runCommand(['apply', 'club.yaml']);

  const { stdout } = await runCommand(['apply', 'club.yaml']);

  expect(stdout).toBe('No changes: the club already matches the file.');
});

test('--dry-run saves nothing', async () => {
  const slug = writeClubFile();

  const { stdout } = await runCommand(['apply', 'club.yaml', '--dry-run']);

  expect(stdout).toContain('Dry run: 4 changes not saved.');
  expect(await listClubs(slug)).toEqual([]);
});

test('an invalid file fails with one line per error and saves nothing', async () => {
  const slug = writeClubFile({ timezone: 'EST', colour: 'green' });

  const { exitCode, stderr } = await runCommand(['apply', 'club.yaml']);

  expect(exitCode).toBe(1);
  expect(stderr.split('\n')).toEqual([
    expect.stringMatching(/^Line 4: timezone must be/),
    expect.stringMatching(/^Line \d+: unknown key "colour"/),
  ]);
  expect(await listClubs(slug)).toEqual([]);
});
