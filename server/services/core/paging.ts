import { sql, type SqlBool } from 'kysely';
import { PAGE_SIZE } from '@splitstep/shared/api/values';
import type { Operand } from '../../database/compileQuery';
import type { DB } from '../../database/schema';

/** One row more than a page, which shows whether another page follows. */
export const PAGE_LIMIT = sql.lit(PAGE_SIZE + 1);

export interface PageQuery {
  cursor: string | undefined;
}

/** For a table read newest first, by `seq`: the rows after the cursor's, or all without one. */
export const isAfterCursor = (table: keyof DB, cursor: Operand<string | undefined>) =>
  sql<SqlBool>`${sql.table(table)}.seq < case
    when ${cursor}::uuid is null then ${sql.lit(Number.MAX_SAFE_INTEGER)}
    else (select seq from ${sql.table(table)} where id = ${cursor}) end`;

export function toPage<Item extends { id: string }>(
  rows: Item[],
): { items: Item[]; nextCursor?: string } {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1)?.id : undefined };
}
