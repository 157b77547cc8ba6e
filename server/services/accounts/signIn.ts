import { randomInt } from 'node:crypto';
import { refuse } from '@splitstep/shared/api/errors';
import type { Input, Reply } from '@splitstep/shared/api/types';
import { CODE_LENGTH } from '@splitstep/shared/api/values';
import { addMinutes } from '@splitstep/shared/utils/instant';
import { translatorFor } from '../../i18n/translator';
import type { Context, RequestContext } from '../core/context';
import { transact } from '../core/transaction';
import { digest } from './digest';
import { readUser } from './profile';
import { startSession } from './sessions';
import { countAttempt, forgiveAttempts, forgiveUnsentCode } from './signInLimits';

const CODE_MINUTES = 10;
// Mail can be slow, so a resend leaves the codes just before it valid.
const VALID_CODES = 3;

export async function requestCode(
  ctx: RequestContext,
  { email, language = 'en' }: Input<'requestCode'>,
) {
  await countAttempt(ctx, 'request', email);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await ctx.db
    .insertInto('signInCodes')
    .values({
      email,
      codeHash: digest(ctx, 'code', email, code),
      expiresAt: addMinutes(ctx.now, CODE_MINUTES),
    })
    .execute();

  // Sent at once and not as a job, which would store the code.
  const t = translatorFor(language);
  const subject = t('signIn.subject', { code });
  const text = t('signIn.text', { code, minutes: CODE_MINUTES });
  await ctx.mailer.send({ to: email, subject, text }).catch(async (err: unknown) => {
    ctx.log.error({ err }, 'sign-in mail failed');
    await forgiveUnsentCode(ctx, email);
    refuse('unavailable');
  });
  return {};
}

export async function verifyCode(
  ctx: RequestContext,
  { email, code, language }: Input<'verifyCode'>,
): Promise<Reply<'verifyCode'>> {
  await countAttempt(ctx, 'verify', email);
  const reply = await transact(ctx, async (tx) => {
    // Deleting first lets only one of two tries at once win. A refusal rolls it back.
    const codes = await tx.db
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .returning(['seq', 'codeHash', 'expiresAt'])
      .execute();
    const codeHash = digest(tx, 'code', email, code);
    const isValid = codes
      .sort((a, b) => b.seq - a.seq)
      .slice(0, VALID_CODES)
      .some((sent) => sent.codeHash === codeHash && tx.now < sent.expiresAt);
    if (!isValid) refuse('code_not_valid');

    const { id } = await tx.db
      .insertInto('users')
      .values({ email, language, createdAt: tx.now })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();
    return { ...(await startSession(tx, id)), user: await readUser(tx, id) };
  });
  await forgiveAttempts(ctx, email);
  return reply;
}

export async function forgetOldCodes({ db, now }: Context): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<', now).execute();
}
