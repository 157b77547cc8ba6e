import type { NotNull } from 'kysely';
import type { DeletionEffect, Reply, User } from '@splitstep/shared/api/types';
import { addHours, type Instant } from '@splitstep/shared/utils/instant';
import { formatMoney } from '@splitstep/shared/utils/money';
import { getMe, lockUser } from '../accounts/profile';
import type { Context, ServerContext, UserContext } from '../core/context';
import { enqueue, type Jobs } from '../core/jobs';
import { transact } from '../core/transaction';
import { closeAccount, listDeletionEffects } from './accountClosure';
import { ERASURE_DELAY_HOURS } from './erasure';

type DeletionRequest = Awaited<ReturnType<typeof listDeletionRequests>>[number];

const getErasureTime = (requestedAt: Instant) => addHours(requestedAt, ERASURE_DELAY_HOURS);

function formatBalances({ club, credit, packs, shares }: DeletionEffect): string[] {
  const balances = packs.map(({ name, remaining }) => `${name}, sessions left: ${remaining}`);
  if (credit > 0) balances.unshift(`${formatMoney(credit, club.currency, 'en')} credit`);
  for (const { title, amount } of shares) {
    const share = formatMoney(amount, club.currency, 'en');
    balances.push(`${share} share of ${title}, refunded if another player pays it`);
  }
  return balances.map((balance) => `- ${club.name}: ${balance}`);
}

function formatSupportMail(
  { name, email, erasesAt }: DeletionRequest,
  effects: DeletionEffect[],
): string {
  const balances = effects.flatMap(formatBalances);
  return [
    'A player has asked for their account to be deleted.',
    `Name: ${name}\nE-mail: ${email}`,
    `Their personal data will be erased on ${erasesAt.slice(0, 10)} (UTC), unless they withdraw the request.`,
    balances.length > 0 ? `Left to settle:\n${balances.join('\n')}` : 'Nothing is left to settle.',
  ].join('\n\n');
}

export async function previewDeletion(ctx: UserContext): Promise<Reply<'previewDeletion'>> {
  return { items: await listDeletionEffects(ctx, ctx.userId) };
}

/** Repeating a pending request keeps its erasure date and sends no second mail. */
export function requestDeletion(ctx: UserContext): Promise<Reply<'requestDeletion'>> {
  return transact(ctx, async (tx) => {
    const user = await lockUser(tx, tx.userId);
    await closeAccount(tx, user.id);
    if (user.deletionRequestedAt === null) {
      await enqueue(tx, 'deletionMail', [{ userId: user.id }]);
    }
    return {};
  });
}

/** Restores access. Cancelled bookings and enrollments stay cancelled, and auto-renew stays off. */
export function withdrawDeletion(ctx: UserContext): Promise<User> {
  return transact(ctx, async (tx) => {
    await tx.db
      .updateTable('users')
      .set({ deletionRequestedAt: null })
      .where('id', '=', tx.userId)
      .execute();
    return getMe(tx);
  });
}

/** Lists pending requests, oldest first. */
export async function listDeletionRequests({ db }: Context) {
  const requests = await db
    .selectFrom('users')
    .select(['id as userId', 'name', 'email', 'deletionRequestedAt as requestedAt'])
    .where('deletionRequestedAt', 'is not', null)
    .where('email', 'is not', null)
    .$narrowType<{ email: NotNull; requestedAt: NotNull }>()
    .orderBy('deletionRequestedAt')
    .execute();
  return requests.map((request) => ({ ...request, erasesAt: getErasureTime(request.requestedAt) }));
}

/** The job holds only `userId`, so that erasure leaves no name or address in the queue. */
export async function sendDeletionMail(
  ctx: ServerContext,
  { userId }: Jobs['deletionMail'],
): Promise<void> {
  const pendingRequests = await listDeletionRequests(ctx);
  const request = pendingRequests.find((pending) => pending.userId === userId);
  if (!request) return;
  await ctx.mailer.send({
    to: ctx.supportEmail,
    subject: 'Splitstep account deletion request',
    text: formatSupportMail(request, await listDeletionEffects(ctx, userId)),
  });
}
