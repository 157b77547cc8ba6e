import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { backendForFile } from '../../../test/support/backendForFile';
import { createClub } from '../../../test/support/club';
import { createCommandRunner } from '../../../test/support/clubCommand';
import { serveOnFreePort } from '../../../test/support/serveOnFreePort';

const backend = await backendForFile();
const { runCommand, writeFile, workingDirectory } = createCommandRunner(backend);

const usage = (await runCommand(['--help'])).stdout;
const commandNames = [...usage.matchAll(/^ {2}(?!help)([a-z][a-z-]*)/gm)].map(([, name]) => name);

test('--help lists the commands', () => {
  expect(commandNames).toEqual(expect.arrayContaining(['apply', 'credit', 'standings', 'audit']));
});

test.each(commandNames)('%s --help needs no database', async (name) => {
  const result = await runCommand([name, '--help'], { databaseUrl: undefined });

  expect(result.exitCode).toBe(0);
  expect(result.stdout).toContain(`Usage: npm run club -- ${name}`);
});

test.each([
  [[], 'Usage:'],
  [['aply'], 'Did you mean apply?'],
  [['credit', 'harbor'], "missing required argument 'email'"],
  [['day', 'nowhere'], 'No club has the slug "nowhere".'],
  [['apply', 'missing.yaml'], 'No such file or directory'],
  [['apply', '.'], 'The path is a directory'],
])('%j fails with the cause', async (args, expectedMessage) => {
  const result = await runCommand(args);

  expect(result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});

test('an unset DATABASE_URL is reported', async () => {
  const result = await runCommand(['audit'], { databaseUrl: undefined });

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^Set DATABASE_URL/) });
});

test('a missing database is reported by name', async () => {
  const url = new URL(backend.databaseUrl);
  url.pathname += '_missing';

  const { stderr } = await runCommand(['audit'], { databaseUrl: url.href });

  expect(stderr).toContain(`has no database ${url.pathname.slice(1)}`);
});

test('an unreachable server is reported without the password', async () => {
  const { server, port, close } = await serveOnFreePort(() => undefined);
  server.on('connection', (socket) => socket.destroy());

  const databaseUrl = `postgres://desk:secret@127.0.0.1:${port}/club`;
  const { stderr } = await runCommand(['audit'], { databaseUrl }).finally(close);

  expect(stderr).toContain(`PostgreSQL at 127.0.0.1:${port} cannot be reached`);
  expect(stderr).not.toContain('secret');
});

test("control characters in a player's name do not reach the terminal", async () => {
  const club = await createClub(backend);
  const member = await club.addMember({ name: 'A\u001B[2J\nB\u202EC\u009BD' });
  await member.book();

  const { stdout } = await runCommand(['day', club.slug, '2027-03-03']);

  expect(stdout).toContain('A\uFFFD[2J\uFFFDB\uFFFDC\uFFFDD');
});

test("the npm script resolves files from the caller's directory and sets the exit code", async () => {
  writeFile('incomplete.yaml', 'slug: incomplete');

  const result = promisify(execFile)(
    'npm',
    ['--prefix', process.cwd(), 'run', 'club', '--', 'apply', 'incomplete.yaml'],
    { cwd: workingDirectory, env: { ...process.env, DATABASE_URL: backend.databaseUrl } },
  );

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Line 1: name is missing'),
  });
});
