import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { PAGE_SIZE } from '@splitstep/shared/api/values';
import type { DB } from '../../database/schema';

/** One more than a page, to learn whether another follows. */
export const PAGE_FETCH = PAGE_SIZE + 1;

/** For a table read newest first, by `seq`: the rows after the cursor's. */
export const afterCursor = (table: keyof DB, cursor: string | undefined): RawBuilder<SqlBool> =>
  cursor === undefined
    ? sql`true`
    : sql`${sql.table(table)}.seq < (select seq from ${sql.table(table)} where id = ${cursor})`;

export function toPage<Item extends { id: string }>(
  rows: Item[],
): { items: Item[]; nextCursor?: string } {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1)?.id : undefined };
}
