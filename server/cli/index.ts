import { systemClock } from '../adapters/systemClock';
import { runClubCommand } from './run';

process.exitCode = await runClubCommand(process.argv.slice(2), {
  databaseUrl: process.env.DATABASE_URL,
  // npm runs scripts from the project root and puts the caller's directory in INIT_CWD.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  clock: systemClock,
  writeOutput: console.log,
  writeError: console.error,
});
