import { createSecretKey } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { addGatewayTimeout } from './adapters/gatewayTimeout';
import { createHttpServer, drain, type Certificate } from './httpServer';
import { limits } from './limits';
import { Hub } from './live/hub';
import { listenForSignals } from './live/listener';
import { serveSockets } from './live/sockets';
import { createThrottle } from './middleware/throttle';
import type { ProxyTrust } from './network';
import { openContext } from './openContext';
import { createApi } from './routes/api';
import type { ServerContext } from './services/core/context';

export interface ServerOptions extends Pick<
  ServerContext,
  'clock' | 'mailer' | 'pushSender' | 'gateway' | 'log' | 'supportEmail'
> {
  databaseUrl: string;
  jwtSecret: string;
  host: string;
  port: number;
  tls?: Certificate;
  trustProxy?: ProxyTrust;
  /** The maximum number of pooled database connections. Defaults to 10. */
  poolSize?: number;
}

export interface RunningServer {
  context: ServerContext;
  port: number;
  /** Answers the requests in hand and waits for `otherWork`, then lets go of the database. */
  close: (otherWork?: Promise<void>) => Promise<void>;
}

/** Serves HTTP and live sockets. Sweeps and jobs are started apart: see `startBackgroundWork`. */
export async function startServer({
  databaseUrl,
  jwtSecret,
  host,
  port,
  tls,
  trustProxy,
  poolSize,
  gateway,
  ...dependencies
}: ServerOptions): Promise<RunningServer> {
  const timeoutMs = limits.waitSeconds * 1000;
  const database = await openContext(databaseUrl, { ...dependencies, poolSize }, timeoutMs);
  const context = {
    ...dependencies,
    ...database.context,
    gateway: gateway && addGatewayTimeout(gateway, timeoutMs),
    secret: createSecretKey(jwtSecret, 'utf8'),
  };

  const hub = new Hub();
  const stopListening = await listenForSignals(databaseUrl, hub, context.log);
  const throttle = createThrottle(trustProxy);
  const server = createHttpServer(createApi(context, throttle), tls);
  const closeSockets = serveSockets(context, server, hub, throttle);

  async function close(otherWork?: Promise<void>): Promise<void> {
    closeSockets();
    await Promise.all([drain(server), stopListening(), otherWork]);
    await database.close();
  }

  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    await close();
    throw error;
  }
  return { context, port: (server.address() as AddressInfo).port, close };
}
