import { z } from 'zod';
import { EMAIL_PATTERN, MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, PHONE_PATTERN } from '../values';
import { refundQuote } from './checkouts';
import { amount, id, instant, language, line, listOf, nothing } from './common';

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .regex(EMAIL_PATTERN, 'Not an e-mail address');

const user = z.object({
  id,
  /** Empty until a new player has given one. */
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  language,
  createdAt: instant,
  deletionRequestedAt: instant.nullable(),
});

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
const refreshToken = z.object({ refreshToken: line(200) });

/** What a deletion request would do at one club. */
const deletionEffect = z.object({
  club: z.object({ id, name: z.string(), timezone: z.string(), currency: z.string() }),
  bookings: z.array(z.object({ id, title: z.string(), start: instant, refund: refundQuote })),
  /** Paid for other players' bookings, and refunded only if someone else pays that share. */
  shares: z.array(z.object({ id, title: z.string(), start: instant, amount })),
  programs: z.array(z.object({ id, title: z.string(), refund: refundQuote })),
  plans: z.array(z.object({ id, name: z.string() })),
  packs: z.array(z.object({ id, name: z.string(), remaining: z.int() })),
  credit: amount,
});

export const accountEndpoints = {
  requestCode: { input: z.object({ email, language: language.optional() }), output: nothing },
  verifyCode: {
    input: z.object({ email, code: line(20), language: language.optional() }),
    output: tokens.extend({ user }),
  },
  refreshTokens: { input: refreshToken, output: tokens },
  signOut: { input: refreshToken, output: nothing },
  getMe: { input: nothing, output: user },
  updateMe: {
    input: z
      .object({
        name: line(MAX_NAME_LENGTH).min(1),
        phone: z.string().trim().regex(PHONE_PATTERN, 'Not a phone number').nullable(),
        language,
      })
      .partial(),
    output: user,
  },
  previewDeletion: { input: nothing, output: listOf(deletionEffect) },
  requestDeletion: { input: nothing, output: nothing },
  withdrawDeletion: { input: nothing, output: user },
};

export type User = z.infer<typeof user>;
export type Tokens = z.infer<typeof tokens>;
export type DeletionEffect = z.infer<typeof deletionEffect>;
