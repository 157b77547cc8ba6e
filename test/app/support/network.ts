import { errorStatus, Refusal } from '@splitstep/shared/api/errors';
import {
  IDEMPOTENCY_HEADER,
  routeNames,
  routes,
  SERVER_TIME_HEADER,
  type RouteName,
} from '@splitstep/shared/api/routes';
import type { LiveEvent } from '@splitstep/shared/api/types';
import axios, { type InternalAxiosRequestConfig } from 'axios';

export const API_URL = 'https://api.splitstep.test';

export interface Call {
  name: RouteName;
  /** Path parameters and the query or body, in one object. */
  request: Record<string, unknown>;
  token?: string;
  key?: string;
}

/** Thrown by an answer, it loses the reply as a timeout does. */
export const NO_REPLY = new Error('timeout');

function readCall({ method, url, params, data, headers }: InternalAxiosRequestConfig): Call {
  for (const name of routeNames) {
    const match = new RegExp(`^${routes[name].path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
    if (!match || routes[name].method !== method.toUpperCase()) continue;
    return {
      name,
      request: { ...match.groups, ...params, ...JSON.parse(data ?? '{}') },
      token: headers.Authorization?.replace('Bearer ', ''),
      key: headers[IDEMPOTENCY_HEADER],
    };
  }
  throw new Error(`No route for ${method} ${url}`);
}

/** The app's end of a WebSocket. A test plays the server's end with `accept`, `emit` and `drop`. */
class FakeSocket {
  sent: unknown[] = [];
  isClosed = false;

  constructor(readonly url: string) {}

  send = (text: string) => this.sent.push(JSON.parse(text));
  close = () => (this.isClosed = true);

  accept = () => this.onopen?.();
  emit = (event: LiveEvent) => this.onmessage?.({ data: JSON.stringify(event) });
  drop = (code = 1006) => this.onclose?.({ code });
}

/**
 * Puts `answer` in the server's place. It returns a call's reply, or throws a `Refusal` or
 * `NO_REPLY`.
 */
export function serveCalls(answer: (call: Call) => unknown, now = () => new Date().toISOString()) {
  const calls: Call[] = [];
  const sockets: FakeSocket[] = [];

  axios.defaults.adapter = async (config) => {
    const call = readCall(config);
    calls.push(call);
    const respond = (status: number, data: unknown) => ({
      status,
      data,
      config,
      headers: { [SERVER_TIME_HEADER]: now() },
    });
    try {
      return respond(200, await answer(call));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { code, message, details } = error;
      return respond(errorStatus[code], { error: { code, message, details } });
    }
  };

  globalThis.WebSocket = class extends FakeSocket {
    constructor(url: string) {
      super(url);
      sockets.push(this);
    }
  };

  return { sockets, callsTo: (name: RouteName) => calls.filter((call) => call.name === name) };
}
