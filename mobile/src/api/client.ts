import { refuse } from '@splitstep/shared/api/errors';
import { routes, type RouteName } from '@splitstep/shared/api/routes';
import type { Reply, Request } from '@splitstep/shared/api/types';
import type { Services } from '../ports/services';
import { createCredentials, type Credentials } from './credentials';
import { isRefusal } from './failure';
import { withIdempotencyKey } from './idempotency';
import { createTransport, type Transport } from './transport';

let connection: { send: Transport; credentials: Credentials };

/** Called once at start-up, before any other function here. */
export function connectApi({ apiUrl, tokenStore }: Pick<Services, 'apiUrl' | 'tokenStore'>) {
  const send = createTransport(apiUrl);
  connection = { send, credentials: createCredentials(send, tokenStore) };
  return connection.credentials.load();
}

export const credentials = () => connection.credentials;

/**
 * Calls a route of the contract: `api('getBooking', { clubId, id })`. Rejects with a `Refusal` or
 * an `Outage`.
 */
export async function api<N extends RouteName>(name: N, request: Request<N>): Promise<Reply<N>> {
  const { send } = connection;
  if (routes[name].access === 'public') return send(name, request);

  const accessToken = credentials().accessToken() ?? refuse('unauthenticated');
  return withIdempotencyKey(name, request, async (idempotencyKey) => {
    try {
      return await send(name, request, { accessToken, idempotencyKey });
    } catch (error) {
      if (!isRefusal(error, 'unauthenticated')) throw error;
      const renewed = await credentials().refresh(accessToken);
      return send(name, request, { accessToken: renewed, idempotencyKey });
    }
  });
}
