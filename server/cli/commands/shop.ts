import type { Command } from 'commander';
import { Refusal } from '@splitstep/shared/api/errors';
import { oneOf, whole } from '../../services/clubFile/fields';
import { adjustStock, DESK_STATUSES, listStock, markOrder } from '../../services/shop/desk';
import { parseArgument, parseDelta, SLUG_HELP } from '../arguments';
import { CommandError } from '../errors';
import { normalizeKey } from '../lookup';
import { formatAmount, formatTable } from '../output';
import type { Runtime } from '../runtime';

const MAX_STOCK_DELTA = 1_000_000;

type Variant = Awaited<ReturnType<typeof listStock>>[number];

function formatStockTable(variants: Variant[]): string[] {
  const rows = variants.map((variant) => ({
    SKU: variant.sku,
    Product: `${variant.name} (${variant.label})`,
    Stock: variant.stock,
    Reserved: variant.stock - variant.free,
  }));
  return formatTable(rows, 'The shop has no products.');
}

function findVariant(variants: Variant[], sku: string): Variant {
  const match = variants.find((variant) => normalizeKey(variant.sku) === normalizeKey(sku));
  if (!match) throw new CommandError(`No variant on sale has the SKU "${sku}".`);
  return match;
}

export function registerShopCommands(cli: Command, runtime: Runtime): void {
  cli
    .command('order')
    .description('mark an order ready, collected or refunded')
    .argument('<slug>', SLUG_HELP)
    .argument('<code>', 'the pickup code, shown on the receipt and by "day"')
    .argument('<status>', 'ready (notifies the player), collected, or refunded (in full)')
    .action(async (slug: string, pickupCode: string, statusText: string) => {
      const status = parseArgument('The status', oneOf(DESK_STATUSES), statusText);
      const ctx = await runtime.getClubContext(slug);
      const order = await markOrder(ctx, pickupCode, status).catch((error: unknown) => {
        if (error instanceof Refusal && error.code === 'not_found') {
          throw new CommandError(`${ctx.club.name} has no order with the code "${pickupCode}".`);
        }
        throw error;
      });
      const total = formatAmount(ctx, order.total);
      runtime.printLines(`Order ${order.pickupCode} (${total}) is ${order.status}.`);
    });

  cli
    .command('stock')
    .description("list the shop's stock, or adjust one variant's")
    .argument('<slug>', SLUG_HELP)
    .argument('[sku]', "one variant's SKU")
    .argument('[change]', '+12 for a delivery, -1 for a loss or a sale over the counter')
    .action(async (slug: string, sku?: string, deltaText?: string) => {
      const ctx = await runtime.getClubContext(slug);
      const variants = await listStock(ctx);
      if (sku === undefined) {
        runtime.printLines(...formatStockTable(variants));
        return;
      }
      const variant = findVariant(variants, sku);
      if (deltaText === undefined) {
        runtime.printLines(...formatStockTable([variant]));
        return;
      }
      const delta = parseDelta('The change', whole(0, MAX_STOCK_DELTA), deltaText);
      const stock = await adjustStock(ctx, variant.sku, delta);
      runtime.printLines(`${variant.sku}: ${stock - delta} → ${stock} in stock.`);
    });
}
