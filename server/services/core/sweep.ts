import type { Context } from './context';

/** How many due rows one sweep takes at a time. */
export const SWEEP_BATCH = 500;

/**
 * Handles due rows one by one, so that a row that fails holds up no other. Another process may
 * have read the same rows: `handle` locks its row and checks again.
 */
export async function sweepEach<Row>(
  ctx: Context,
  rows: Row[],
  handle: (row: Row) => Promise<unknown>,
): Promise<void> {
  for (const row of rows) {
    await handle(row).catch((err: unknown) => ctx.log.error({ err }, 'sweep failed'));
  }
}
