import { sql } from 'kysely';
import { Refusal, refuse } from '@splitstep/shared/api/errors';
import { addHours } from '@splitstep/shared/utils/instant';
import { compileQuery, type Placeholders, type UserScope } from '../../database/compileQuery';
import { batchQuery } from './batchQuery';
import type { Context, RetryKey, UserContext } from './context';
import { transact, type Tx } from './transaction';

const KEPT_HOURS = 24;

const insertReply = compileQuery(
  ({ db, userId, now }: UserScope, row: Placeholders<RetryKey & { reply: string }>) =>
    db.insertInto('storedReplies').values({ ...row, userId, createdAt: now }),
);

/**
 * The transaction of a keyed endpoint, whose result is the reply. The reply is stored with the
 * work, so a repeat fails on the key, if not before, and is rolled back.
 */
export function transactOnce<C extends UserContext, Reply>(
  ctx: C,
  work: (tx: Tx<C>) => Promise<Reply>,
): Promise<Reply> {
  return transact(ctx, async (tx) => {
    const reply = await work(tx);
    if (tx.retry) await insertReply(tx, { ...tx.retry, reply: JSON.stringify(reply) });
    return reply;
  }).catch(async (error: unknown) => {
    if (error instanceof Refusal) await storeRefusal(ctx, error);
    throw error;
  });
}

interface StoredRefusal {
  refusal: Pick<Refusal, 'code' | 'details'>;
}

/** Takes the key, so that a delayed first attempt cannot succeed after its retry was refused. */
async function storeRefusal(
  { db, userId, now, retry }: UserContext,
  { code, details }: Refusal,
): Promise<void> {
  if (!retry) return;
  const reply = JSON.stringify({ refusal: { code, details } } satisfies StoredRefusal);
  await db
    .insertInto('storedReplies')
    .values({ ...retry, userId, reply, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

const queryStoredReply = batchQuery<
  { userId: string; key: string },
  { fingerprint: string; reply: unknown }
>({
  keyColumns: sql`"userId" uuid, key text`,
  buildQuery: () => sql`
    select fingerprint, reply from stored_replies
    where user_id = key."userId" and stored_replies.key = key.key`,
});

/** Called only after a keyed request has failed, so that a success costs no lookup. */
export async function findStoredReply(ctx: UserContext): Promise<unknown> {
  const { userId, retry } = ctx;
  if (!retry) return undefined;
  const [stored] = await queryStoredReply(ctx, { userId, key: retry.key });
  if (!stored) return undefined;
  if (stored.fingerprint !== retry.fingerprint) refuse('idempotency_key_reused');
  const { refusal } = stored.reply as Partial<StoredRefusal>;
  if (refusal) refuse(refusal.code, refusal.details);
  return stored.reply;
}

export async function forgetOldReplies({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('storedReplies')
    .where('createdAt', '<', addHours(now, -KEPT_HOURS))
    .execute();
}
