import { sql } from 'kysely';
import { lockResources } from '../claims/claims';
import { sealClosures } from '../closures/closures';
import { loadClub } from '../clubs/setup';
import type { ClubContext, Context } from '../core/context';
import { tellClub } from '../core/signals';
import { transact, type Tx } from '../core/transaction';
import { stopRetiredRenewals } from '../plans/autoRenew';
import { describeChanges, takeSnapshot } from './changes';
import { claimNewGround, liftClaims, lockChangedHolders } from './ground';
import { ClubFileError, type Objection } from './mistakes';
import { findProgramConflicts } from './programConflicts';
import { applyPrograms } from './programs';
import { readClubFile, type ReadFile } from './read';
import { clubRow, saveClub } from './save';
import type { ClubFile } from './schema';
import { findStranded } from './stranded';
import { listTakenTime } from './takenTime';

interface Applied {
  clubId: string;
  /** In words, for the operator. Empty when the club already matched the file. */
  changes: string[];
}

/** Carries the result out of a transaction that must leave no trace. */
class Rollback extends Error {
  constructor(readonly applied: Applied) {
    super('Rolled back on purpose');
  }
}

/** The club that the file names, made if it is new, with its courts and coaches locked. */
async function lockClub(tx: Tx, { file, locate }: ReadFile) {
  await sql`select pg_advisory_xact_lock(hashtext('club files'))`.execute(tx.db);
  const known = await tx.db
    .selectFrom('clubs')
    .select(['id', 'slug'])
    .where((eb) => eb.or({ slug: file.slug, joinCode: file.joinCode }))
    .execute();
  const other = known.find(({ slug }) => slug !== file.slug);
  if (other) {
    const cause = `joinCode ${file.joinCode} already belongs to the club ${other.slug}`;
    throw new ClubFileError([locate({ path: ['joinCode'], cause })]);
  }

  const insert = tx.db.insertInto('clubs').values(clubRow(file)).returning('id');
  const { id } = known[0] ?? (await insert.executeTakeFirstOrThrow());
  const club = await loadClub(tx, id);
  await lockResources(
    tx,
    [...club.courts, ...club.coaches].map((resource) => resource.id),
  );
  return { club, isNew: known.length === 0 };
}

async function checkCurrency(
  { db, club, now }: ClubContext,
  { policy }: ClubFile,
): Promise<Objection[]> {
  const { currency } = club.policy;
  if (policy.currency === currency) return [];
  const { rows } = await sql`
    select from payments where club_id = ${club.id} and amount > 0
    union all select from credit_entries where club_id = ${club.id}
    union all select from checkouts
      where club_id = ${club.id} and status = 'open' and expires_at > ${now}
    limit 1`.execute(db);
  const cause = `currency cannot change, since money has moved in ${currency}`;
  return rows.length > 0 ? [{ path: ['policy', 'currency'], cause }] : [];
}

async function apply(outer: Tx, read: ReadFile): Promise<Applied> {
  const { file, locate } = read;
  const { club, isNew } = await lockClub(outer, read);
  const before = { ...outer, club };
  const snapshot = await takeSnapshot(before, club.id);

  await saveClub(before, file);
  const tx = { ...outer, club: await loadClub(outer, club.id) };
  await lockChangedHolders(tx, await listTakenTime(before));
  // Read again under those locks: a hold may have been paid, or a booking cancelled, meanwhile.
  const takenTime = await listTakenTime(before);
  const lifted = await liftClaims(tx, takenTime);
  const programs = await applyPrograms(tx, file);
  const objections = [
    ...programs.objections,
    ...(await checkCurrency(before, file)),
    ...findStranded(takenTime, club, tx.club),
    ...(await findProgramConflicts(tx, club)),
    ...(await claimNewGround(tx, lifted, takenTime)),
  ];
  if (objections.length > 0) throw new ClubFileError(objections.map(locate));

  await sealClosures(tx);
  await stopRetiredRenewals(tx);
  tellClub(tx, club.id, 'club');
  const changes = [
    ...describeChanges(snapshot, await takeSnapshot(tx, club.id)),
    ...programs.changes,
  ];
  return { clubId: club.id, changes: isNew ? [`Added club ${file.slug}`, ...changes] : changes };
}

/** Makes the database match a club file, in one transaction, or throws a `ClubFileError`. */
export async function applyClubFile(
  ctx: Context,
  text: string,
  { dryRun = false } = {},
): Promise<Applied> {
  const read = readClubFile(text);
  try {
    return await transact(ctx, async (tx) => {
      const applied = await apply(tx, read);
      if (dryRun || applied.changes.length === 0) throw new Rollback(applied);
      return applied;
    });
  } catch (error) {
    if (error instanceof Rollback) return error.applied;
    throw error;
  }
}
