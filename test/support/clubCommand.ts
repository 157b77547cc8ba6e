import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { runClubCommand } from '../../server/cli/run';
import type { RuntimeOptions } from '../../server/cli/runtime';

/** Runs the club command in this process, in a temporary directory. Call at the top of a file. */
export function createCommandRunner({
  databaseUrl,
  clock,
}: Pick<RuntimeOptions, 'databaseUrl' | 'clock'>) {
  const workingDirectory = mkdtempSync(join(tmpdir(), 'splitstep-cli-'));
  afterAll(() => rmSync(workingDirectory, { recursive: true }));

  async function runCommand(args: string[], overrides?: Partial<RuntimeOptions>) {
    const outputLines: string[] = [];
    const errorLines: string[] = [];
    const exitCode = await runClubCommand(args, {
      databaseUrl,
      clock,
      workingDirectory,
      writeOutput: (line) => outputLines.push(line),
      writeError: (line) => errorLines.push(line),
      ...overrides,
    });
    return { exitCode, stdout: outputLines.join('\n'), stderr: errorLines.join('\n') };
  }

  return {
    runCommand,
    workingDirectory,
    readFile: (path: string) => readFileSync(join(workingDirectory, path), 'utf8'),
    writeFile: (path: string, text: string) => writeFileSync(join(workingDirectory, path), text),
  };
}
