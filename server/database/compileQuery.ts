import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Instant } from '@splitstep/shared/utils/instant';
import type { Database } from './connection';

/** A value, or a placeholder for one in a compiled query. */
export type Operand<Value> = Value | RawBuilder<Value>;

export type Placeholders<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

/** The part of a context that a query builder reads. Each context satisfies the matching scope. */
export interface Scope {
  db: Database;
  now: Operand<Instant>;
}
export interface UserScope extends Scope {
  userId: Operand<string>;
}
export interface ClubScope extends Scope {
  club: { id: Operand<string> };
}
export type PlayerScope = UserScope & ClubScope;

type ValueGetter = (ctx: Partial<PlayerScope>, values: Record<string, unknown>) => unknown;

/** Stands in a compiled query's parameter list until the query is executed. */
class UnboundParameter {
  constructor(readonly getValue: ValueGetter) {}
}

const createPlaceholder = <Value>(getValue: ValueGetter) =>
  sql.val(new UnboundParameter(getValue)).$castTo<Value>();

const scopePlaceholders = {
  // The subquery hides the value from the planner, which would otherwise plan each execution anew.
  now: sql<Instant>`(select ${createPlaceholder((ctx) => ctx.now)}::timestamptz)`,
  userId: createPlaceholder<string>((ctx) => ctx.userId),
  club: { id: createPlaceholder<string>((ctx) => ctx.club?.id) },
};

const createValuePlaceholders = (names: string[]) =>
  Object.fromEntries(
    names.map((name) => [name, createPlaceholder((_ctx, values) => values[name])]),
  );

/**
 * For hot paths, where building the SQL costs more CPU than sending it. `buildQuery` runs once,
 * with placeholders; the returned function binds them from its context and `values`, which must
 * have no optional keys.
 */
export function compileQuery<S extends Scope, Row, Values = void>(
  buildQuery: (scope: S, values: Placeholders<Values>) => Compilable<Row>,
): (ctx: S, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (ctx, values) => {
    query ??= buildQuery(
      { ...scopePlaceholders, db: ctx.db } as Scope as S,
      createValuePlaceholders(Object.keys(values ?? {})) as Placeholders<Values>,
    ).compile();
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof UnboundParameter ? parameter.getValue(ctx, values ?? {}) : parameter,
    );
    const { rows } = await ctx.db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
