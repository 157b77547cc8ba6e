import type { Command } from 'commander';
import type { Standing } from '@splitstep/shared/api/types';
import { wallTime } from '../../i18n/describeTime';
import type { ClubContext } from '../../services/core/context';
import { cancelProgram } from '../../services/programs/cancel';
import { listRoster } from '../../services/programs/roster';
import { publishStandings } from '../../services/standings/standings';
import { SLUG_HELP } from '../arguments';
import { normalizeKey } from '../lookup';
import { formatAmount, formatCount, formatTable } from '../output';
import type { Runtime } from '../runtime';

const PROGRAM_HELP = "the program's key in the club file";

type RosterEntry = Awaited<ReturnType<typeof listRoster>>[number];

function formatStatus({ club }: ClubContext, { status, position, offerExpiresAt }: RosterEntry) {
  if (status === 'offered' && offerExpiresAt) {
    return `offered until ${wallTime(offerExpiresAt, club.timezone)}`;
  }
  return status === 'waitlisted' ? `waitlisted #${position}` : status;
}

function formatRosterTable(ctx: ClubContext, roster: RosterEntry[]): string[] {
  const rows = roster.map((entry) => ({
    Name: entry.name,
    'E-mail': entry.email,
    Phone: entry.phone,
    Status: formatStatus(ctx, entry),
  }));
  return formatTable(rows, 'Nobody has enrolled.');
}

function formatStandingsTable(standings: Standing[]): string[] {
  const rows = standings.map((standing) => ({
    Rank: standing.rank,
    Name: standing.participantName,
    Played: standing.played,
    Won: standing.won,
    Lost: standing.lost,
    Points: standing.points,
  }));
  return formatTable(rows, 'No standings.');
}

export function registerProgramCommands(cli: Command, runtime: Runtime): void {
  cli
    .command('roster')
    .description('list who is in a program and who is on its waitlist')
    .argument('<slug>', SLUG_HELP)
    .argument('<program>', PROGRAM_HELP, normalizeKey)
    .action(async (slug: string, programKey: string) => {
      const ctx = await runtime.getClubContext(slug);
      runtime.printLines(...formatRosterTable(ctx, await listRoster(ctx, programKey)));
    });

  cli
    .command('standings')
    .description("replace a league's standings with those in a CSV file")
    .argument('<slug>', SLUG_HELP)
    .argument('<program>', PROGRAM_HELP, normalizeKey)
    .argument('<file>', 'CSV with the columns participant, played, won, lost and points')
    .action(async (slug: string, programKey: string, path: string) => {
      const csv = await runtime.readTextFile(path);
      const ctx = await runtime.getClubContext(slug);
      runtime.printLines(...formatStandingsTable(await publishStandings(ctx, programKey, csv)));
    });

  cli
    .command('cancel-program')
    .description('cancel a program permanently: refund its players in full and notify them')
    .argument('<slug>', SLUG_HELP)
    .argument('<program>', PROGRAM_HELP, normalizeKey)
    .option('--yes', 'cancel the program; without it, only list who is affected')
    .action(async (slug: string, programKey: string, options: { yes?: boolean }) => {
      const ctx = await runtime.getClubContext(slug);
      runtime.printLines(...formatRosterTable(ctx, await listRoster(ctx, programKey)));
      if (!options.yes) {
        runtime.printLines('Nothing has changed. Add --yes to cancel the program.');
        return;
      }
      const { title, told, refunded } = await cancelProgram(ctx, programKey);
      runtime.printLines(
        `Cancelled ${title}: notified ${formatCount(told, 'player')}, refunded ${formatAmount(ctx, refunded)}.`,
      );
    });
}
