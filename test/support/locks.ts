import { sql } from 'kysely';
import { vi } from 'vitest';
import type { Backend } from './backend';

/** Resolves to the database's process ids once `count` of them are waiting for a lock. */
export function waitForBlockedQueries({ db }: Backend, count = 1): Promise<number[]> {
  async function listBlockedProcessIds(): Promise<number[]> {
    const { rows } = await sql<{ pid: number }>`select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(db);
    if (rows.length < count) throw new Error(`${rows.length} of ${count} calls are waiting`);
    return rows.map(({ pid }) => pid);
  }
  return vi.waitFor(listBlockedProcessIds, { timeout: 20_000 });
}

/**
 * Holds up whatever needs this member's lock, so that a test can line calls up behind it in a known
 * order. `untilWaiting` resolves to the database's process ids once that many are held up.
 */
export function whileMemberIsLocked(
  backend: Backend,
  member: { id: string; clubId: string },
  lineUp: (untilWaiting: (count?: number) => Promise<number[]>) => Promise<void>,
): Promise<void> {
  return backend.db.transaction().execute(async (holder) => {
    await holder
      .selectFrom('clubMemberships')
      .select('id')
      .where('clubId', '=', member.clubId)
      .where('userId', '=', member.id)
      .forNoKeyUpdate()
      .execute();
    await lineUp((count) => waitForBlockedQueries(backend, count));
  });
}
