import { randomUUID } from 'node:crypto';
import type { RouteName } from '@splitstep/shared/api/routes';
import type { Language } from '@splitstep/shared/api/types';
import { readAccessToken, signAccessToken } from '../../server/services/accounts/accessTokens';
import { readUser } from '../../server/services/accounts/profile';
import { startSession } from '../../server/services/accounts/sessions';
import { transact } from '../../server/services/core/transaction';
import type { Backend } from './backend';
import { call, type CallOptions } from './client';

export interface PlayerScenario {
  name?: string;
  email?: string;
  language?: Language;
}

export type Player = Awaited<ReturnType<typeof signInDevice>>;

/** The player on one more device. Its calls carry a fresh token, wherever the clock has gone. */
export async function signInDevice(backend: Backend, userId: string) {
  const tokens = await transact(backend.context(), (tx) => startSession(tx, userId));
  const bearer = readAccessToken(backend.context(), tokens.accessToken);
  const token = () => signAccessToken(backend.context(), bearer);
  return {
    ...(await readUser(backend.context(), userId)),
    tokens,
    token,
    call: <N extends RouteName>(name: N, request?: object, options?: CallOptions) =>
      call(backend.url, name, request, { token: token(), ...options }),
  };
}

/** A signed-in player who has joined no club. */
export async function createPlayer(
  backend: Backend,
  scenario: PlayerScenario = {},
): Promise<Player> {
  const id = randomUUID();
  await backend.db
    .insertInto('users')
    .values({
      id,
      name: 'Maya Chen',
      email: `${id.slice(0, 8)}@players.test`,
      createdAt: backend.clock.now(),
      ...scenario,
    })
    .execute();
  return signInDevice(backend, id);
}
