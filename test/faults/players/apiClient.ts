import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { routes, type RouteName } from '@splitstep/shared/api/routes';
import type { Reply } from '@splitstep/shared/api/types';
import { call } from '../../support/client';
import type { Environment } from '../environment/environment';
import { InjectedFault } from '../environment/faultPoint';

export interface Credentials {
  clubId: string;
  token: () => string;
}

type CallApi = <N extends RouteName>(name: N, request?: object) => Promise<Reply<N>>;

export const getRetryDelayMs = () => randomInt(100, 500);

/** True when the request may or may not have taken effect. */
function isOutage(error: unknown): boolean {
  const isNetworkError = error instanceof TypeError && error.cause !== undefined;
  const { status = 0 } = error as { status?: number };
  return isNetworkError || error instanceof InjectedFault || status >= 500;
}

/** As the app does, repeats a request under one Idempotency-Key until it succeeds or is refused. */
export function createApiClient(
  { cluster, faultPoints }: Environment,
  { clubId, token }: Credentials,
): CallApi {
  function sendRequest<N extends RouteName>(name: N, request: object, key: string | undefined) {
    const url = cluster.pickUrl();
    if (!url) throw new InjectedFault('No server is running');
    return faultPoints.api.runCall(() => call(url, name, request, { token: token(), key }));
  }

  return async (name, fields = {}) => {
    const { access, keyed } = routes[name];
    const request = access === 'member' ? { clubId, ...fields } : fields;
    const key = keyed && randomUUID();
    for (;;) {
      try {
        return await sendRequest(name, request, key);
      } catch (error) {
        if (!isOutage(error)) throw error;
        await delay(getRetryDelayMs());
      }
    }
  };
}
