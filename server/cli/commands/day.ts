import type { Command } from 'commander';
import { getDayRange, type LocalDate } from '@splitstep/shared/utils/clubTime';
import { overlaps } from '@splitstep/shared/utils/instant';
import { listDayBookings } from '../../services/bookings/desk';
import { listClosures } from '../../services/closures/closures';
import type { ClubContext } from '../../services/core/context';
import { listOrdersOn } from '../../services/shop/desk';
import { DATE_HELP, parseDate, SLUG_HELP } from '../arguments';
import { formatAmount, formatTable } from '../output';
import type { Runtime } from '../runtime';
import { formatBookingTable, formatClosureTable } from '../tables';

type Orders = Awaited<ReturnType<typeof listOrdersOn>>;

function formatOrderTable(ctx: ClubContext, orders: Orders): string[] {
  const rows = orders.map((order) => ({
    Order: order.pickupCode,
    Status: order.status,
    Player: order.playerName,
    Total: formatAmount(ctx, order.total),
    Items: order.lines.map((line) => `${line.qty} × ${line.name} (${line.label})`).join(', '),
  }));
  return formatTable(rows, 'No orders.');
}

async function listClosuresOn(ctx: ClubContext, date: LocalDate) {
  const { start, end } = getDayRange(date, ctx.club.timezone);
  return (await listClosures(ctx)).filter((closure) => overlaps(closure, { start, end }));
}

export function registerDayCommand(cli: Command, runtime: Runtime): void {
  cli
    .command('day')
    .description("list a day's bookings, orders and closures")
    .argument('<slug>', SLUG_HELP)
    .argument('[date]', DATE_HELP, 'today')
    .action(async (slug: string, dateText: string) => {
      const ctx = await runtime.getClubContext(slug);
      const date = parseDate(ctx, 'The date', dateText);
      runtime.printLines(
        `${ctx.club.name}, ${date}`,
        '',
        ...formatBookingTable(ctx, await listDayBookings(ctx, date)),
        '',
        ...formatOrderTable(ctx, await listOrdersOn(ctx, date)),
        '',
        ...formatClosureTable(ctx, await listClosuresOn(ctx, date)),
      );
    });
}
