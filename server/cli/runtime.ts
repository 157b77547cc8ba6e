import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { describeConnectionError, isDatabaseUrl } from '../database/connectionErrors';
import { createLog } from '../log';
import { openContext } from '../openContext';
import type { Clock } from '../ports/clock';
import type { Context } from '../services/core/context';
import { CommandError } from './errors';
import { findClub } from './lookup';
import { sanitizeLine } from './output';

export interface RuntimeOptions {
  databaseUrl: string | undefined;
  /** Base directory of relative file arguments. */
  workingDirectory: string;
  clock: Clock;
  writeOutput: (line: string) => void;
  writeError: (line: string) => void;
}

export type Runtime = ReturnType<typeof createRuntime>;

const OWNER_ONLY_FILE_MODE = 0o600;

/** The database, file and terminal access of one command. `--help` never opens the database. */
export function createRuntime(options: RuntimeOptions) {
  const { databaseUrl = '', workingDirectory, clock, writeOutput, writeError } = options;
  let database: Awaited<ReturnType<typeof openContext>> | undefined;

  async function getContext(): Promise<Context> {
    if (!isDatabaseUrl(databaseUrl)) {
      throw new CommandError(
        'Set DATABASE_URL to an address such as postgres://localhost/splitstep.',
      );
    }
    try {
      database ??= await openContext(databaseUrl, { clock, log: createLog({ write: writeError }) });
    } catch (error) {
      throw new CommandError(describeConnectionError(error, databaseUrl));
    }
    return database.context;
  }

  return {
    getContext,
    getClubContext: async (slug: string) => findClub(await getContext(), slug),
    readTextFile: (path: string) => readFile(resolve(workingDirectory, path), 'utf8'),
    /** Rejects with EEXIST instead of overwriting. */
    createTextFile: (path: string, text: string) =>
      writeFile(resolve(workingDirectory, path), text, { flag: 'wx', mode: OWNER_ONLY_FILE_MODE }),
    printLines: (...lines: string[]) => lines.forEach((line) => writeOutput(sanitizeLine(line))),
    closeDatabase: () => database?.close(),
  };
}
