import http, { type RequestListener, type Server } from 'node:http';
import https from 'node:https';
import { limits } from './limits';

export interface Certificate {
  cert: string;
  key: string;
}

const DRAIN_MS = 20_000;
const IDLE_CHECK_MS = 50;

const timeouts = {
  requestTimeout: limits.waitSeconds * 1000,
  // Longer than a proxy's usual minute, so that it never sends on a connection as we close it.
  keepAliveTimeout: 65_000,
};

export const createHttpServer = (api: RequestListener, tls?: Certificate): Server =>
  tls
    ? https.createServer({ ...timeouts, ...tls, handshakeTimeout: DRAIN_MS }, api)
    : http.createServer(timeouts, api);

/** Takes no more connections, and resolves once the requests in hand are answered. */
export async function drain(server: Server): Promise<void> {
  // Closing ends only the connections that are idle at that moment, and keeps the rest alive.
  server.prependListener('request', (_request, response) => {
    response.setHeader('connection', 'close');
  });
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idleCheck);
  clearTimeout(deadline);
}
