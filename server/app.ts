import { createSecretKey } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Hub } from './live/hub';
import { listenForSignals } from './live/listener';
import { serveSockets } from './live/sockets';
import { openContext } from './openContext';
import { createApi } from './routes/api';
import type { ServerContext } from './services/core/context';

export interface ServerOptions extends Pick<
  ServerContext,
  'clock' | 'mailer' | 'gateway' | 'log' | 'supportEmail'
> {
  databaseUrl: string;
  jwtSecret: string;
  host: string;
  port: number;
}

export interface RunningServer {
  context: ServerContext;
  port: number;
  /** Answers the requests in hand, then lets go of everything. */
  close: () => Promise<void>;
}

/** Serves HTTP and live sockets. Sweeps and jobs are started apart: see `startBackgroundWork`. */
export async function startServer({
  databaseUrl,
  jwtSecret,
  host,
  port,
  ...handedIn
}: ServerOptions): Promise<RunningServer> {
  const database = await openContext(databaseUrl, handedIn);
  const context = { ...handedIn, ...database.context, secret: createSecretKey(jwtSecret, 'utf8') };

  const hub = new Hub();
  const stopListening = await listenForSignals(databaseUrl, hub, context.log);
  const server = createServer(createApi(context));
  const closeSockets = serveSockets(context, server, hub);

  async function close(): Promise<void> {
    const drained = new Promise((resolve) => server.close(resolve));
    await stopListening();
    closeSockets();
    await drained;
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
