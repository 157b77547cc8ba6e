import { sql, type SqlBool } from 'kysely';
import type { Booking, User } from '@splitstep/shared/api/types';
import { ERASURE_DELAY_DAYS } from '@splitstep/shared/api/values';
import { addHours } from '@splitstep/shared/utils/instant';
import { lockUser } from '../accounts/profile';
import type { Context } from '../core/context';
import { tellClub } from '../core/signals';
import { SWEEP_BATCH, sweepEach } from '../core/sweep';
import { transact, type Tx } from '../core/transaction';
import { closeAccount } from './accountClosure';

export const ERASURE_DELAY_HOURS = ERASURE_DELAY_DAYS * 24;

const TEAM_SEPARATOR = /(\s*[/&+,]\s*)/;
const REDACTED_PARTICIPANT = '—';

function redactBooking(booking: Booking, userId: string): Booking {
  const guests = booking.guests.map((guest) =>
    guest.userId === userId ? { ...guest, name: '' } : guest,
  );
  return booking.ownerId === userId
    ? { ...booking, ownerName: '', openGame: null }
    : { ...booking, guests };
}

/** Other players' replies are redacted instead of deleted, so their retries stay idempotent. */
async function eraseFromStoredReplies({ db }: Tx, userId: string): Promise<void> {
  await db.deleteFrom('storedReplies').where('userId', '=', userId).execute();
  const rows = await db
    .selectFrom('storedReplies')
    .select(['userId', 'key', 'reply'])
    .where(sql<SqlBool>`strpos(reply::text, ${userId}) > 0`)
    .execute();
  for (const row of rows) {
    const reply = JSON.stringify(row.reply, (_key, value: unknown) =>
      value instanceof Object && 'guests' in value
        ? redactBooking(value as Booking, userId)
        : value,
    );
    await db
      .updateTable('storedReplies')
      .set({ reply })
      .where('userId', '=', row.userId)
      .where('key', '=', row.key)
      .execute();
  }
}

/** Standings are free text, so only the user's full name is matched, alone or within a team. */
async function eraseFromStandings(tx: Tx, user: User): Promise<void> {
  if (user.name === '') return;
  const isUserName = (text: string) =>
    text.localeCompare(user.name, 'en', { sensitivity: 'base' }) === 0;
  const redactName = (text: string) => (isUserName(text) ? REDACTED_PARTICIPANT : text);
  const rows = await tx.db
    .selectFrom('standings')
    .innerJoin('clubMemberships', 'clubMemberships.clubId', 'standings.clubId')
    .select(['standings.clubId', 'programId', 'position', 'participantName'])
    .where('userId', '=', user.id)
    .where(sql<SqlBool>`strpos(fold(participant_name), fold(${user.name})) > 0`)
    .execute();
  for (const { clubId, programId, position, participantName } of rows) {
    const redacted = redactName(participantName).split(TEAM_SEPARATOR).map(redactName).join('');
    await tx.db
      .updateTable('standings')
      .set({ participantName: redacted })
      .where('programId', '=', programId)
      .where('position', '=', position)
      .execute();
    tellClub(tx, clubId, 'standings');
  }
}

async function erasePersonalData(tx: Tx, user: User): Promise<void> {
  await closeAccount(tx, user.id);
  await eraseFromStoredReplies(tx, user.id);
  await eraseFromStandings(tx, user);
  await tx.db.deleteFrom('signInCodes').where('email', '=', user.email).execute();
  await tx.db.deleteFrom('notifications').where('userId', '=', user.id).execute();
  await tx.db
    .updateTable('bookings')
    .set({ gameLevel: null, gameNote: null })
    .where('ownerId', '=', user.id)
    .where('gameLevel', 'is not', null)
    .execute();
  await tx.db
    .updateTable('clubMemberships')
    .set({ status: 'left', savedCard: null })
    .where('userId', '=', user.id)
    .execute();
  await tx.db
    .updateTable('users')
    .set({ email: null, name: '', phone: null, language: 'en' })
    .where('id', '=', user.id)
    .execute();
}

/** Erases the account immediately, with or without a pending request. Financial rows are kept. */
export function eraseAccount(ctx: Context, userId: string): Promise<void> {
  return transact(ctx, async (tx) => erasePersonalData(tx, await lockUser(tx, userId)));
}

const selectDueAccounts = ({ db, now }: Context) =>
  db
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', '<=', addHours(now, -ERASURE_DELAY_HOURS))
    .where('email', 'is not', null);

export async function eraseDueAccounts(ctx: Context): Promise<void> {
  const accounts = await selectDueAccounts(ctx).limit(SWEEP_BATCH).execute();
  await sweepEach(ctx, accounts, ({ id }) =>
    transact(ctx, async (tx) => {
      const stillDue = await selectDueAccounts(tx)
        .where('id', '=', id)
        .forUpdate()
        .skipLocked()
        .executeTakeFirst();
      if (stillDue) await erasePersonalData(tx, await lockUser(tx, id));
    }),
  );
}
