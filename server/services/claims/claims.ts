import { sql, type Expression, type SqlBool } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import type { ClaimKind } from '@splitstep/shared/api/types';
import type { ResourceRanges } from '@splitstep/shared/rules/grid';
import {
  addHours,
  addMinutes,
  type Instant,
  type TimeRange,
} from '@splitstep/shared/utils/instant';
import {
  compileQuery,
  type ClubScope,
  type Operand,
  type Placeholders,
  type Scope,
} from '../../database/compileQuery';
import { isAnyOf } from '../../database/expressions';
import { batchQuery } from '../core/batchQuery';
import type { ClubContext, Context } from '../core/context';
import { tellGrids } from '../core/signals';
import type { Tx } from '../core/transaction';

export interface ResourceTime extends TimeRange {
  resourceIds: string[];
}

export interface Claim extends ResourceTime {
  holderId: string;
  kind: ClaimKind;
  /** Until when the time is held. Null takes it for good. */
  expiresAt: Instant | null;
}

// Long enough for yesterday's grid in any zone.
const KEPT_HOURS = 48;

// Covers a slow commit and clock skew between servers.
const EXPIRY_MARGIN_MINUTES = 1;

const overlapsTime = ({ resourceIds, start, end }: ResourceTime | Placeholders<ResourceTime>) =>
  sql<SqlBool>`resource_id = any(${resourceIds})
    and tstzrange(starts_at, ends_at) && tstzrange(${start}, ${end})`;

/** An expired hold is inactive, whether or not it has been deleted yet. */
const isActive = ({ now }: Scope) => sql<SqlBool>`(expires_at is null or expires_at > ${now})`;

/** The active claims on those resources and that time. */
export const listClaims = compileQuery((scope: Scope, time: Placeholders<ResourceTime>) =>
  scope.db
    .selectFrom('claims')
    .select(['resourceId', 'holderId', 'kind', 'startsAt as start', 'endsAt as end'])
    .where(overlapsTime(time))
    .where(isActive(scope)),
);

// One row for each resource and kind, with numeric times: a day has about 100 claims.
export const listClaimedRanges = batchQuery<TimeRange & { clubId: string }, ResourceRanges>({
  keyColumns: sql`"clubId" uuid, start timestamptz, "end" timestamptz`,
  buildQuery: (scope) => sql`
    select resource_id, kind, to_json(array_agg(array[
      (date_part('epoch', starts_at) * 1000)::bigint,
      (date_part('epoch', ends_at) * 1000)::bigint])) as ranges
    from claims
    where club_id = key."clubId" and ends_at > key.start and starts_at < key."end"
      and ${isActive(scope)}
    group by resource_id, kind`,
});

/** A look without a lock, before the transaction: the losers of a rush leave here. */
export async function assertLooksFree(
  ctx: Context,
  time: ResourceTime,
  holderId?: string,
): Promise<void> {
  const claims = await listClaims(ctx, time);
  if (claims.some((claim) => claim.holderId !== holderId)) refuse('slot_taken');
}

/** Concurrent inserts would deadlock on the exclusion constraint without these row locks. */
const selectResourcesForUpdate = ({ db }: Scope, resourceIds: Operand<string[]>) =>
  db
    .selectFrom('resources')
    .select('id')
    .where(isAnyOf('id', resourceIds))
    .orderBy('id')
    .forNoKeyUpdate();

export async function lockResources(tx: Tx, resourceIds: string[]): Promise<void> {
  await selectResourcesForUpdate(tx, resourceIds).execute();
}

async function removeClaims(tx: Tx<ClubContext>, which: Expression<SqlBool>): Promise<void> {
  const columns = ['resourceId', 'holderId', 'kind', 'startsAt as start', 'endsAt as end'] as const;
  const removed = await tx.db.deleteFrom('claims').where(which).returning(columns).execute();
  if (removed.length === 0) return;
  // A holder may have overlapped itself, so grids are told again of what it keeps.
  const kept = await tx.db
    .selectFrom('claims')
    .select(columns)
    .where(
      isAnyOf(
        'holderId',
        removed.map((claim) => claim.holderId),
      ),
    )
    .forShare()
    .execute();
  const changes = [...removed.map((claim) => ({ ...claim, kind: null })), ...kept];
  for (const { resourceId, start, end, kind } of changes) {
    tellGrids(tx, tx.club.id, { resourceIds: [resourceId], start, end, kind });
  }
}

/** Locks the resources, then inserts a claim for each one that has no conflicting claim. */
const insertClaims = compileQuery((scope: ClubScope, claim: Placeholders<Claim>) =>
  scope.db
    .insertInto('claims')
    .columns(['clubId', 'resourceId', 'holderId', 'kind', 'startsAt', 'endsAt', 'expiresAt'])
    .expression(
      sql`select ${scope.club.id}, unnest(array${selectResourcesForUpdate(scope, claim.resourceIds)}),
        ${claim.holderId}, ${claim.kind}, ${claim.start}, ${claim.end}, ${claim.expiresAt}`,
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('resourceId')
    .returning(sql<string>`get_current_revision(claims.club_id)`.as('revision')),
);

/** Takes all of the resources for that time, or refuses with `slot_taken`. */
export async function claimTime(tx: Tx<ClubContext>, claim: Claim): Promise<void> {
  const { resourceIds, kind, start, end } = claim;
  const inserted = await insertClaims(tx, claim);
  const conflictingIds = resourceIds.filter((id) => !inserted.some((row) => row.resourceId === id));
  if (conflictingIds.length > 0) {
    // An expired hold is deleted on all its resources, so that a late payment cannot keep a part.
    await removeClaims(
      tx,
      sql`expires_at <= ${tx.now} and holder_id in
        (select holder_id from claims where expires_at <= ${tx.now} and ${overlapsTime(claim)})`,
    );
    inserted.push(...(await insertClaims(tx, { ...claim, resourceIds: conflictingIds })));
  }
  if (inserted.length < resourceIds.length) refuse('slot_taken');
  // The caller judged hours and price by a setup that was replaced while it waited for the lock.
  if (inserted[0]?.revision !== tx.club.revision) refuse('club_changed');
  tellGrids(tx, tx.club.id, { resourceIds, start, end, kind });
}

const confirmClaims = compileQuery(
  ({ db, now }: Scope, { holderId }: Placeholders<{ holderId: string }>) =>
    db
      .updateTable('claims')
      .set({ expiresAt: null })
      .where('holderId', '=', holderId)
      .where('expiresAt', '>', now)
      .returning(['resourceId', 'kind', 'startsAt as start', 'endsAt as end'])
      // A subquery sees the row as it was before this update.
      .returning(
        sql<Instant>`(select expires_at from claims held where held.seq = claims.seq)`.as(
          'heldUntil',
        ),
      ),
);

/** Turns the holder's held time into a firm claim, unless someone has taken it since it lapsed. */
export async function keepHeldTime(tx: Tx<ClubContext>, holderId: string): Promise<void> {
  const confirmed = await confirmClaims(tx, { holderId });
  if (confirmed.length === 0) refuse('hold_expired');

  // A grid that is read between the hold's expiry and this commit shows the time as free.
  const latestCommit = addMinutes(tx.clock.now(), EXPIRY_MARGIN_MINUTES);
  for (const { resourceId, heldUntil, ...change } of confirmed) {
    if (heldUntil <= latestCommit) {
      tellGrids(tx, tx.club.id, { ...change, resourceIds: [resourceId] });
    }
  }
}

const parts = { all: sql`true`, held: sql`expires_at is not null`, firm: sql`expires_at is null` };

export function releaseTime(
  tx: Tx<ClubContext>,
  holderId: string,
  part: keyof typeof parts,
): Promise<void> {
  return removeClaims(tx, sql`holder_id = ${holderId} and ${parts[part]}`);
}

/** Keeps the table the size of the booking window, however old the club. */
export async function forgetPastClaims({ db, now }: Context): Promise<void> {
  await db.deleteFrom('claims').where('endsAt', '<', addHours(now, -KEPT_HOURS)).execute();
}
