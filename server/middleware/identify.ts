import { hash } from 'node:crypto';
import type { Request } from 'express';
import { refuse } from '@splitstep/shared/api/errors';
import { IDEMPOTENCY_HEADER } from '@splitstep/shared/api/routes';
import { id } from '@splitstep/shared/api/schemas/common';
import { readAccessToken } from '../services/accounts/accessTokens';
import { authorizeDevice, authorizeMember } from '../services/accounts/authorize';
import type {
  MemberContext,
  RequestContext,
  RetryKey,
  UserContext,
} from '../services/core/context';
import type { Throttle } from './throttle';

export async function identify(
  ctx: RequestContext,
  throttle: Throttle,
  request: Request,
  access: 'user' | 'member',
): Promise<UserContext | MemberContext> {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const bearer = readAccessToken(ctx, token ?? '');
  const { userId, sessionId } = bearer;
  await throttle.countPlayer(userId);
  if (access === 'user') {
    await authorizeDevice(ctx, bearer);
    return { ...ctx, userId, sessionId };
  }
  const clubId = id.safeParse(request.params.clubId).data ?? refuse('not_found');
  return { ...ctx, userId, sessionId, club: await authorizeMember(ctx, bearer, clubId) };
}

export function readRetryKey(request: Request, ...asked: unknown[]): RetryKey | undefined {
  const key = request.get(IDEMPOTENCY_HEADER);
  if (key === undefined) return undefined;
  if (!/^[ -~]{1,200}$/.test(key)) {
    refuse('invalid_input', {
      field: IDEMPOTENCY_HEADER,
      problem: 'Use 1 to 200 ASCII characters',
    });
  }
  return { key, fingerprint: hash('sha256', JSON.stringify(asked), 'base64url') };
}
