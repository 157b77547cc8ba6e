import type { Command } from 'commander';
import { describeTime } from '../../i18n/describeTime';
import { listClosures, reopenCourts } from '../../services/closures/closures';
import { SLUG_HELP } from '../arguments';
import { CommandError } from '../errors';
import { normalizeKey } from '../lookup';
import type { Runtime } from '../runtime';
import { formatClosureId, formatClosureTable, formatCourtNames } from '../tables';

export function registerClosureCommands(cli: Command, runtime: Runtime): void {
  cli
    .command('closures')
    .description('list the closures that have not ended')
    .argument('<slug>', SLUG_HELP)
    .action(async (slug: string) => {
      const ctx = await runtime.getClubContext(slug);
      runtime.printLines(...formatClosureTable(ctx, await listClosures(ctx)));
    });

  cli
    .command('reopen')
    .description('end a closure; the bookings that it cancelled stay cancelled')
    .argument('<slug>', SLUG_HELP)
    .argument('<closure>', 'the id that "closures" lists')
    .action(async (slug: string, closureId: string) => {
      const ctx = await runtime.getClubContext(slug);
      const closures = await listClosures(ctx);
      const match = closures.find(
        (closure) => formatClosureId(closure) === normalizeKey(closureId),
      );
      if (!match) {
        throw new CommandError(`No closure has the id "${closureId}". List them with "closures".`);
      }
      await reopenCourts(ctx, match.id);
      const courtNames = formatCourtNames(ctx, match.courtIds);
      runtime.printLines(`Reopened ${courtNames} for ${describeTime(match, ctx.club.timezone)}.`);
    });
}
