import jwt from 'jsonwebtoken';
import { refuse } from '@splitstep/shared/api/errors';
import type { ServerContext } from '../core/context';

const LIFETIME_SECONDS = 15 * 60;

export interface Bearer {
  userId: string;
  sessionId: string;
  generation: number;
}

const secondsOf = (ctx: ServerContext) => Math.floor(Date.parse(ctx.now) / 1000);

export const signAccessToken = (
  ctx: ServerContext,
  { userId, sessionId, generation }: Bearer,
): string =>
  jwt.sign({ userId, sessionId, generation, iat: secondsOf(ctx) }, ctx.secret, {
    expiresIn: LIFETIME_SECONDS,
  });

export function readAccessToken(ctx: ServerContext, token: string): Bearer {
  try {
    return jwt.verify(token, ctx.secret, {
      algorithms: ['HS256'],
      clockTimestamp: secondsOf(ctx),
    }) as Bearer;
  } catch {
    refuse('unauthenticated');
  }
}
