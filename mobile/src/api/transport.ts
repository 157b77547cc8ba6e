import { Refusal } from '@splitstep/shared/api/errors';
import { resolvePath } from '@splitstep/shared/api/resolvePath';
import {
  IDEMPOTENCY_HEADER,
  routes,
  SERVER_TIME_HEADER,
  type RouteName,
} from '@splitstep/shared/api/routes';
import type { ErrorReply, Reply, Request } from '@splitstep/shared/api/types';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig } from 'axios';
import { syncClock } from '../stores/serverClock';
import { Outage } from './failure';

const TIMEOUT_MS = 15_000;

export type Transport = <N extends RouteName>(
  name: N,
  request: Request<N>,
  headers?: { accessToken?: string; idempotencyKey?: string },
) => Promise<Reply<N>>;

function toHttp(name: RouteName, request: object): AxiosRequestConfig {
  const { method } = routes[name];
  const { path: url, fields } = resolvePath(name, request);
  return method === 'GET' ? { method, url, params: fields } : { method, url, data: fields };
}

/** One HTTP exchange, which also tells the app the server's time and whether it is reachable. */
export function createTransport(apiUrl: string): Transport {
  return async <N extends RouteName>(
    name: N,
    request: Request<N>,
    { accessToken, idempotencyKey }: Parameters<Transport>[2] = {},
  ) => {
    const response = await axios<unknown>({
      ...toHttp(name, request),
      baseURL: apiUrl,
      timeout: TIMEOUT_MS,
      validateStatus: () => true,
      headers: {
        Authorization: accessToken && `Bearer ${accessToken}`,
        [IDEMPOTENCY_HEADER]: idempotencyKey,
      },
    }).catch(() => undefined);
    if (response && response.status >= 500) throw new Outage('server');

    // A reply without the server's time is someone else's, such as a Wi-Fi login page.
    const serverTime: unknown = response?.headers[SERVER_TIME_HEADER];
    const isOurs = typeof serverTime === 'string';
    onlineManager.setOnline(isOurs);
    if (!response || !isOurs) throw new Outage('unreachable');

    syncClock(serverTime);
    if (response.status < 400) return response.data as Reply<N>;
    const { error } = response.data as Partial<ErrorReply>;
    throw error ? new Refusal(error.code, error.details) : new Outage('server');
  };
}
