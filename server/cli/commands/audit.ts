import type { Command } from 'commander';
import { auditBooks } from '../../services/audit/audit';
import { CommandError } from '../errors';
import { formatCount, formatTable } from '../output';
import type { Runtime } from '../runtime';

export function registerAuditCommand(cli: Command, runtime: Runtime): void {
  cli
    .command('audit')
    .description("check that every club's money, bookings and stock add up")
    .action(async () => {
      const findings = await auditBooks(await runtime.getContext());
      const rows = findings.map((finding) => ({
        Club: finding.club,
        Problem: finding.problem,
        Id: finding.subject,
      }));
      runtime.printLines(...formatTable(rows, 'The audit is clean: the books balance.'));
      if (findings.length > 0) {
        throw new CommandError(`The audit found ${formatCount(findings.length, 'problem')}.`);
      }
    });
}
