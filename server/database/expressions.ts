import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Instant } from '@splitstep/shared/utils/instant';
import type { Operand } from './compileQuery';

/** Unlike `in`, it takes an empty list and is one statement for every length. */
export const isAnyOf = (column: string, values: Operand<readonly string[]>): RawBuilder<SqlBool> =>
  sql`${sql.ref(column)} = any(${values})`;

/** For a timestamp inside a JSON aggregate, which PostgreSQL would spell its own way. */
export const asInstant = (column: string): RawBuilder<Instant> =>
  sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
