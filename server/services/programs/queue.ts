import { sql, type Selectable, type SqlBool } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import type { Enrollment } from '@splitstep/shared/api/types';
import { offerDeadline } from '@splitstep/shared/rules/enrollment';
import type { Programs } from '../../database/schema';
import { loadClub } from '../clubs/setup';
import type { ClubContext, Context } from '../core/context';
import { tellClub, tellPlayers } from '../core/signals';
import { SWEEP_BATCH, sweepEach } from '../core/sweep';
import { lockSubject, transact, type Tx } from '../core/transaction';
import { notify } from '../notifications/notify';
import { voidCheckouts } from '../payments/checkouts';
import { placesTaken, programStatus } from './reads';

export type StoredProgram = Selectable<Programs>;

/** Ends holds and offers that have run out, and the waitlist once enrollment has closed. */
async function endLapsed(tx: Tx<ClubContext>, program: StoredProgram): Promise<void> {
  const ended = await tx.db
    .updateTable('enrollments')
    .set({
      status: sql<Enrollment['status']>`
        (case status when 'pending' then 'withdrawn' else 'expired' end)::enrollment_status`,
    })
    .where('programId', '=', program.id)
    .where(
      sql<SqlBool>`(reserved_until <= ${tx.now}
        or (status = 'waitlisted' and ${program.closesAt <= tx.now}))`,
    )
    .returning(['userId', 'offerExpiresAt'])
    .execute();
  if (ended.length === 0) return;

  for (const { userId } of ended) await voidCheckouts(tx, { subjectId: program.id, userId });
  await notify(
    tx,
    ended.filter((one) => one.offerExpiresAt).map((one) => one.userId),
    { kind: 'offerExpired', subjectId: program.id, title: program.title },
  );
  tellClub(tx, tx.club.id, 'programs');
}

async function offerFreePlaces(tx: Tx<ClubContext>, program: StoredProgram): Promise<void> {
  const { id, title, capacity, closesAt } = program;
  const offerExpiresAt = offerDeadline(tx.now, closesAt);
  const { rows } = await sql<{ userId: string }>`
    update enrollments set status = 'offered', offer_expires_at = ${offerExpiresAt}
    where id = any(array(
      select id from enrollments where program_id = ${id} and status = 'waitlisted'
      order by seq limit greatest(0, ${capacity} - ${placesTaken(id, tx.now)})))
    returning user_id`.execute(tx.db);
  if (rows.length === 0) return;

  const players = rows.map((row) => row.userId);
  await notify(tx, players, { kind: 'waitlistOffer', subjectId: id, title, at: offerExpiresAt });
  tellClub(tx, tx.club.id, 'programs');
  // They may have another club open.
  tellPlayers(tx, tx.club.id, players, 'programs');
}

/** A free place belongs to the queue first, however it came free. Needs the program's lock. */
export async function advanceQueue(tx: Tx<ClubContext>, program: StoredProgram): Promise<void> {
  await endLapsed(tx, program);
  if (programStatus(tx, program) === 'open') await offerFreePlaces(tx, program);
}

/** The program is its checkouts' subject, so this one lock orders its places, queue and money. */
export async function lockProgram(tx: Tx<ClubContext>, id: string): Promise<StoredProgram> {
  await lockSubject(tx, id);
  const program = await tx.db
    .selectFrom('programs')
    .selectAll()
    .where('id', '=', id)
    .where('clubId', '=', tx.club.id)
    .executeTakeFirst();
  return program ?? refuse('not_found');
}

export async function expireOffers(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('enrollments')
    .select(['clubId', 'programId'])
    .distinct()
    .where('reservedUntil', '<=', ctx.now)
    .limit(SWEEP_BATCH)
    .execute();
  await sweepEach(ctx, due, async ({ clubId, programId }) =>
    transact({ ...ctx, club: await loadClub(ctx, clubId) }, async (tx) =>
      advanceQueue(tx, await lockProgram(tx, programId)),
    ),
  );
}
