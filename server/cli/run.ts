import { Command, CommanderError } from 'commander';
import { registerAnnounceCommand } from './commands/announce';
import { registerApplyCommand } from './commands/apply';
import { registerAuditCommand } from './commands/audit';
import { registerBarringCommands } from './commands/barring';
import { registerCloseCommand } from './commands/close';
import { registerClosureCommands } from './commands/closures';
import { registerCreditCommand } from './commands/credit';
import { registerDayCommand } from './commands/day';
import { registerDeletionCommands } from './commands/deletions';
import { registerExportCommand } from './commands/export';
import { registerProgramCommands } from './commands/programs';
import { registerShopCommands } from './commands/shop';
import { describeError } from './errors';
import { sanitizeLine } from './output';
import { createRuntime, type RuntimeOptions } from './runtime';

/** In the order that `--help` lists them. */
const COMMAND_REGISTRATIONS = [
  registerApplyCommand,
  registerDayCommand,
  registerCreditCommand,
  registerCloseCommand,
  registerClosureCommands,
  registerShopCommands,
  registerProgramCommands,
  registerAnnounceCommand,
  registerBarringCommands,
  registerDeletionCommands,
  registerExportCommand,
  registerAuditCommand,
];

const sanitizeText = (text: string) => text.trimEnd().split('\n').map(sanitizeLine).join('\n');

/** Runs one command and returns its exit code. */
export async function runClubCommand(args: string[], options: RuntimeOptions): Promise<number> {
  const runtime = createRuntime(options);
  const cli = new Command('npm run club --')
    .description('Sets up clubs and does their desk work, on the database in DATABASE_URL.')
    .configureOutput({
      writeOut: (text) => options.writeOutput(sanitizeText(text)),
      writeErr: (text) => options.writeError(sanitizeText(text)),
    })
    .showHelpAfterError('Add --help for the usage.')
    .exitOverride();
  for (const registerCommands of COMMAND_REGISTRATIONS) registerCommands(cli, runtime);

  try {
    await cli.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    options.writeError(sanitizeText(describeError(error)));
    return 1;
  } finally {
    await runtime.closeDatabase();
  }
}
