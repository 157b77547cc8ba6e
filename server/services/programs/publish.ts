import { sql } from 'kysely';
import type { Instant } from '@splitstep/shared/utils/instant';
import { describeTime } from '../../i18n/describeTime';
import { releaseTime } from '../claims/claims';
import type { ClubContext } from '../core/context';
import { tellClub } from '../core/signals';
import type { Tx } from '../core/transaction';
import { voidCheckouts } from '../payments/checkouts';
import { dismissPlayers } from './cancel';
import { advanceQueue, lockProgram, type StoredProgram } from './queue';
import { placesTaken } from './reads';
import { datedSessions, spanOf, type ProgramEntry } from './schedule';
import {
  claimSession,
  compareSessions,
  listSessions,
  removeSessions,
  saveSession,
  type Session,
} from './sessions';

interface ProgramChange {
  action: 'added' | 'changed' | 'retired';
  /** For a change, the keys of the club file that differ. */
  fields: string[];
}

interface Outcome {
  change?: ProgramChange;
  problem?: string;
  unclaimed?: Session[];
}

const FIELDS = [
  'kind',
  'title',
  'sport',
  'description',
  'capacity',
  'price',
  'start',
  'end',
] as const;

const readUptake = (tx: Tx, programId: string) =>
  tx.db
    .selectFrom('enrollments as paid')
    .innerJoin('payments', 'payments.id', 'paid.paymentId')
    .select([
      sql<number>`count(*)`.as('paid'),
      sql<Instant | null>`max(payments.created_at)`.as('lastPaidAt'),
      placesTaken(programId, tx.now).as('taken'),
    ])
    .where('paid.programId', '=', programId)
    .where('paid.status', '=', 'enrolled')
    .executeTakeFirstOrThrow();

/** What players who hold places would lose by the change. */
async function lossTo(
  tx: Tx<ClubContext>,
  stored: StoredProgram,
  capacity: number,
  removed: Session[],
): Promise<string | undefined> {
  if (stored.cancelled) return 'it was cancelled: remove it, or give it a new key to run it again';
  const { taken, lastPaidAt } = await readUptake(tx, stored.id);
  if (capacity < taken) {
    return `a capacity of ${capacity} is below the ${taken} places that are paid for or reserved`;
  }
  // A session that was added after the last payment was no part of what anyone bought.
  const sold = removed.find(({ publishedAt }) => lastPaidAt && publishedAt <= lastPaidAt);
  return (
    sold &&
    `players have paid for its session on ${describeTime(sold, tx.club.timezone)}: ` +
      'keep it, cancel the program first, or give a new season a new key'
  );
}

/** Nobody goes on to pay for sessions that have gone, and no offer outlives the last one left. */
async function curtailReservations(tx: Tx, programId: string, closesAt: Instant): Promise<void> {
  await voidCheckouts(tx, { subjectId: programId });
  await sql`update enrollments set hold_expires_at = ${tx.now},
      offer_expires_at = case when offer_expires_at > ${closesAt} then ${closesAt} else offer_expires_at end
    where program_id = ${programId} and reserved_until is not null`.execute(tx.db);
}

async function publish(
  tx: Tx<ClubContext>,
  entry: ProgramEntry,
  stored: StoredProgram | undefined,
): Promise<Outcome> {
  const dated = datedSessions(tx.club, entry);
  const span = spanOf(dated);
  if (!span) return { problem: 'its only session falls in the hour that the clocks skip' };
  const known = stored ? await listSessions(tx, stored.id) : [];
  const { added, relocated, removed } = compareSessions(known, dated, tx.now);
  const unclaimed = [...added, ...relocated];

  const change: ProgramChange = { action: 'added', fields: [] };
  if (stored && !stored.retired) {
    const before = { ...stored, start: stored.startsOn, end: stored.endsOn };
    change.action = 'changed';
    change.fields = FIELDS.filter((field) => before[field] !== entry[field]);
    if (unclaimed.length + removed.length > 0) change.fields.push('sessions');
    if (change.fields.length === 0) return {};
  }
  const problem = stored && (await lossTo(tx, stored, entry.capacity, removed));
  if (problem) return { problem };

  const { key, start, end, sessions, ...details } = entry;
  const row = {
    ...details,
    ...span,
    startsOn: start,
    endsOn: end,
    weekly: JSON.stringify(sessions.map(({ days, from, to }) => ({ days, from, to }))),
    retired: false,
  };
  const { id } = await tx.db
    .insertInto('programs')
    .values({ ...row, key, clubId: tx.club.id })
    .onConflict((on) => on.columns(['clubId', 'key']).doUpdateSet(row))
    .returning('id')
    .executeTakeFirstOrThrow();
  if (removed.length > 0) {
    await removeSessions(tx, removed);
    await curtailReservations(tx, id, row.closesAt);
  }
  for (const session of relocated) await releaseTime(tx, session.id, 'all');
  for (const session of unclaimed) await saveSession(tx, id, session);
  return { change, unclaimed };
}

async function retire(tx: Tx<ClubContext>, program: StoredProgram): Promise<Outcome> {
  if (!program.cancelled && program.endsAt > tx.now) {
    const { paid } = await readUptake(tx, program.id);
    if (paid > 0) {
      const players = paid === 1 ? '1 player has' : `${paid} players have`;
      return { problem: `${players} paid for it: keep it, or cancel the program first` };
    }
    await dismissPlayers(tx, program);
    const sessions = await listSessions(tx, program.id);
    await removeSessions(
      tx,
      sessions.filter(({ end }) => end > tx.now),
    );
  }
  await tx.db.updateTable('programs').set({ retired: true }).where('id', '=', program.id).execute();
  return { change: { action: 'retired', fields: [] } };
}

async function lockPrograms(tx: Tx<ClubContext>, keys: string[]): Promise<StoredProgram[]> {
  const rows = await tx.db
    .selectFrom('programs')
    .select('id')
    .where('clubId', '=', tx.club.id)
    .where(sql<boolean>`(not retired or key = any(${keys}))`)
    .orderBy('id')
    .execute();
  const programs = [];
  for (const { id } of rows) programs.push(await lockProgram(tx, id));
  return programs;
}

/** Makes the club's programs match its file. If there is any problem, the caller must roll back. */
export async function publishPrograms(tx: Tx<ClubContext>, entries: ProgramEntry[]) {
  const keys = entries.map(({ key }) => key);
  const stored = await lockPrograms(tx, keys);
  const outcomes = new Map<string, Outcome>();
  for (const program of stored.filter(({ key }) => !keys.includes(key))) {
    outcomes.set(program.key, await retire(tx, program));
  }
  for (const entry of entries) {
    const program = stored.find(({ key }) => key === entry.key);
    outcomes.set(entry.key, await publish(tx, entry, program));
  }

  const changes: ({ key: string } & ProgramChange)[] = [];
  const problems: { key: string; message: string }[] = [];
  // Only now that all have let go of their old times, so that two programs can swap courts.
  for (const [key, { change, problem, unclaimed = [] }] of outcomes) {
    if (change) changes.push({ key, ...change });
    if (problem) problems.push({ key, message: problem });
    for (const session of unclaimed) {
      const message = await claimSession(tx, session);
      if (message) problems.push({ key, message });
    }
  }

  // More places, or programs switched back on.
  for (const program of await lockPrograms(tx, keys)) await advanceQueue(tx, program);
  if (changes.length > 0) tellClub(tx, tx.club.id, 'programs');
  return { changes, problems };
}
