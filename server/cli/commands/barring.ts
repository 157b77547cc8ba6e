import type { Command } from 'commander';
import { describeTime } from '../../i18n/describeTime';
import { listPaidShares } from '../../services/bookings/shares';
import { previewUpcomingCancellations } from '../../services/bookings/upcoming';
import { barMember, unbarMember } from '../../services/departures/leaving';
import { listEnrollments } from '../../services/programs/withdraw';
import { EMAIL_HELP, SLUG_HELP } from '../arguments';
import { findMember } from '../lookup';
import { formatAmount, formatTable } from '../output';
import type { Runtime } from '../runtime';
import { formatBookingTable } from '../tables';

export function registerBarringCommands(cli: Command, runtime: Runtime): void {
  cli
    .command('bar')
    .description('bar a member from the club, and refund their upcoming play in full')
    .argument('<slug>', SLUG_HELP)
    .argument('<email>', EMAIL_HELP)
    .option('--yes', 'bar the member; without it, only list what would be cancelled')
    .action(async (slug: string, email: string, options: { yes?: boolean }) => {
      const ctx = await findMember(await runtime.getClubContext(slug), email);
      const cancellations = await previewUpcomingCancellations(ctx, 'club');
      const bookings = cancellations.map(({ booking }) => booking);
      const enrollments = await listEnrollments(ctx);
      const programRows = enrollments.map(({ title, status }) => ({
        Program: title,
        Status: status,
      }));
      const shareWarnings = (await listPaidShares(ctx)).map(
        ({ booking, amount }) =>
          `Their ${formatAmount(ctx, amount)} share of ${booking.courtName}, ${describeTime(booking, ctx.club.timezone)}, is refunded only if another player pays it.`,
      );
      runtime.printLines(
        ...formatBookingTable(ctx, bookings),
        '',
        ...formatTable(programRows, 'No programs.'),
        '',
        ...shareWarnings,
      );
      if (!options.yes) {
        runtime.printLines(`Nothing has changed. Add --yes to bar ${email}.`);
        return;
      }
      await barMember(ctx);
      runtime.printLines(`Barred ${email}. Their upcoming play is cancelled and refunded.`);
    });

  cli
    .command('unbar')
    .description('let a barred member join the club again')
    .argument('<slug>', SLUG_HELP)
    .argument('<email>', EMAIL_HELP)
    .action(async (slug: string, email: string) => {
      const ctx = await findMember(await runtime.getClubContext(slug), email);
      await unbarMember(ctx);
      runtime.printLines(`${email} can join ${ctx.club.name} again in the app.`);
    });
}
