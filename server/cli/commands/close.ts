import type { Command } from 'commander';
import { instantAt } from '@splitstep/shared/utils/clubTime';
import type { TimeRange } from '@splitstep/shared/utils/instant';
import { describeTime, wallTime } from '../../i18n/describeTime';
import { closeCourts, previewClosure } from '../../services/closures/close';
import { time } from '../../services/clubFile/weekly';
import type { ClubContext } from '../../services/core/context';
import { DATE_HELP, parseArgument, parseDate, SLUG_HELP } from '../arguments';
import { CommandError } from '../errors';
import { findCourt, listActiveCourts } from '../lookup';
import { formatCount } from '../output';
import type { Runtime } from '../runtime';
import { formatBookingTable, formatClosureTable, formatCourtNames } from '../tables';

interface CloseOptions {
  all?: boolean;
  date: string;
  from: string;
  endDate?: string;
  to: string;
  reason?: string;
  yes?: boolean;
}

function parseCourtIds(ctx: ClubContext, courtKeys: string[], { all }: CloseOptions): string[] {
  if (all && courtKeys.length > 0) throw new CommandError('Give court keys or --all, not both.');
  if (!all && courtKeys.length === 0) throw new CommandError('Give court keys, or --all.');
  const courts = all ? listActiveCourts(ctx) : courtKeys.map((key) => findCourt(ctx, key));
  return courts.map((court) => court.id);
}

function parseTimeRange(ctx: ClubContext, options: CloseOptions): TimeRange {
  const { timezone } = ctx.club;
  const startDate = parseDate(ctx, '--date', options.date);
  const endDate = parseDate(ctx, '--end-date', options.endDate ?? startDate);
  const start = instantAt(startDate, parseArgument('--from', time, options.from), timezone);
  const end = instantAt(endDate, parseArgument('--to', time, options.to), timezone);
  if (end <= start) {
    throw new CommandError(
      `The end (${wallTime(end, timezone)}) must be after the start (${wallTime(start, timezone)}). To end on a later day, add --end-date.`,
    );
  }
  return { start, end };
}

type Sessions = Awaited<ReturnType<typeof previewClosure>>['sessions'];

const formatSessionWarnings = (ctx: ClubContext, sessions: Sessions): string[] =>
  sessions.map((session) => {
    const courtName = formatCourtNames(ctx, [session.courtId]);
    return `A program session on ${courtName}, ${describeTime(session, ctx.club.timezone)}, is not cancelled: contact its players.`;
  });

export function registerCloseCommand(cli: Command, runtime: Runtime): void {
  cli
    .command('close')
    .description('close courts for rain or repair: refund their bookings and notify the players')
    .argument('<slug>', SLUG_HELP)
    .argument('[courts...]', 'court keys from the club file')
    .option('--all', 'close every court')
    .option('--date <date>', `the first day: ${DATE_HELP}`, 'today')
    .option('--from <time>', 'the start time on the first day', '00:00')
    .option('--end-date <date>', 'the last day (default: the first day)')
    .option('--to <time>', 'the end time on the last day', '24:00')
    .option('--reason <text>', 'a note for the desk, which players never see')
    .option('--yes', 'close the courts; without it, only list who is affected')
    .action(async (slug: string, courtKeys: string[], options: CloseOptions) => {
      const ctx = await runtime.getClubContext(slug);
      const courtIds = parseCourtIds(ctx, courtKeys, options);
      const request = { courtIds, ...parseTimeRange(ctx, options), reason: options.reason };

      if (!options.yes) {
        const { bookings, sessions } = await previewClosure(ctx, request);
        runtime.printLines(
          `Closing ${formatCourtNames(ctx, courtIds)} for ${describeTime(request, ctx.club.timezone)} would cancel:`,
          ...formatBookingTable(ctx, bookings),
          ...formatSessionWarnings(ctx, sessions),
          'Nothing has changed. Add --yes to close the courts.',
        );
        return;
      }

      const { closure, cancelled, sessions } = await closeCourts(ctx, request);
      const bookings = cancelled.map(({ booking }) => booking);
      runtime.printLines(
        ...formatClosureTable(ctx, [closure]),
        '',
        ...formatBookingTable(ctx, bookings),
        ...formatSessionWarnings(ctx, sessions),
        `Closed. Cancelled and refunded ${formatCount(bookings.length, 'booking')}.`,
      );
    });
}
