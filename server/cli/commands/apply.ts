import type { Command } from 'commander';
import { applyClubFile } from '../../services/clubFile/apply';
import { formatCount } from '../output';
import type { Runtime } from '../runtime';

export function registerApplyCommand(cli: Command, runtime: Runtime): void {
  cli
    .command('apply')
    .description('create a club from its club file, or update it to match the file')
    .argument('<file>', 'the club file, described in docs/club-file.md')
    .option('--dry-run', 'check the file and list the changes without saving them')
    .action(async (path: string, options: { dryRun?: boolean }) => {
      const text = await runtime.readTextFile(path);
      const { changes } = await applyClubFile(await runtime.getContext(), text, options);
      if (changes.length === 0) {
        runtime.printLines('No changes: the club already matches the file.');
        return;
      }
      const total = formatCount(changes.length, 'change');
      const summary = options.dryRun ? `Dry run: ${total} not saved.` : `Saved ${total}.`;
      runtime.printLines(...changes, summary);
    });
}
