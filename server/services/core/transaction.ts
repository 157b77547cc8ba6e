import { sql } from 'kysely';
import { DatabaseError } from 'pg';
import type { Operand } from '../../database/compileQuery';
import type { Context } from './context';
import { buildNotifyStatements, type Signalling } from './signals';

/** A context inside a transaction. Its signals go out if, and when, the transaction commits. */
export type Tx<C extends Context = Context> = C & Signalling;

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 4;

/** `ctx.db` must be a single connection. */
async function runTransaction<C extends Context, Result>(
  ctx: C,
  work: (tx: Tx<C>) => Promise<Result>,
): Promise<Result> {
  await sql`begin`.execute(ctx.db);
  try {
    const tx: Tx<C> = { ...ctx, now: ctx.clock.now(), signals: [] };
    const result = await work(tx);
    // Sent together, which saves a round trip on every write.
    await sql.join([...buildNotifyStatements(tx.signals), sql`commit`], sql`; `).execute(ctx.db);
    return result;
  } catch (error) {
    await sql`rollback`.execute(ctx.db);
    throw error;
  }
}

/** `work` runs again after a deadlock, and must never call the outside world. */
export async function transact<C extends Context, Result>(
  ctx: C,
  work: (tx: Tx<C>) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await ctx.db.connection().execute((db) => runTransaction({ ...ctx, db }, work));
    } catch (error) {
      const isDeadlock = error instanceof DatabaseError && error.code === DEADLOCK;
      if (!isDeadlock || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

/**
 * Makes transactions on one booking, program, order or subscription take turns, those that pay or
 * refund it included. Locks are taken in this order: subject, member, then resources or stock.
 */
export async function lockSubject(tx: Tx, subjectId: Operand<string>): Promise<void> {
  await sql`select pg_advisory_xact_lock(uuid_hash_extended(${subjectId}, 0))`.execute(tx.db);
}
