import type { Command } from 'commander';
import { sum } from '@splitstep/shared/utils/money';
import { formatLedgerCsv } from '../../services/accounting/csv';
import { listLedgerEntries, type LedgerEntry } from '../../services/accounting/ledger';
import { DATE_HELP, parseDate, SLUG_HELP } from '../arguments';
import { CommandError } from '../errors';
import { formatAmount, formatCount } from '../output';
import type { Runtime } from '../runtime';

const sumByMethod = (entries: LedgerEntry[], method: LedgerEntry['method']) =>
  sum(entries.filter((entry) => entry.method === method).map((entry) => entry.amount));

export function registerExportCommand(cli: Command, runtime: Runtime): void {
  cli
    .command('export')
    .description('write payments, refunds and desk credit as CSV, for the accountant')
    .argument('<slug>', SLUG_HELP)
    .argument('<file>', 'the output file, which must not exist yet')
    .option('--from <date>', `the first day: ${DATE_HELP}`)
    .option('--to <date>', 'the last day, included')
    .action(async (slug: string, path: string, options: { from?: string; to?: string }) => {
      const ctx = await runtime.getClubContext(slug);
      const from = options.from === undefined ? undefined : parseDate(ctx, '--from', options.from);
      const to = options.to === undefined ? undefined : parseDate(ctx, '--to', options.to);
      if (from && to && to < from) throw new CommandError(`--to ${to} is before --from ${from}.`);

      const entries = await listLedgerEntries(ctx, { from, to });
      await runtime.createTextFile(path, formatLedgerCsv(ctx.club, entries));
      const cardTotal = formatAmount(ctx, sumByMethod(entries, 'card'));
      const deskTotal = formatAmount(ctx, sumByMethod(entries, 'desk'));
      runtime.printLines(
        `Wrote ${formatCount(entries.length, 'row')} to ${path}.`,
        `Net of refunds: ${cardTotal} by card, ${deskTotal} at the desk.`,
      );
    });
}
