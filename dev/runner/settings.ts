import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { isDatabaseUrl } from '../../server/database/connectionErrors';
import { SetupError } from './setupError';

export const DEFAULT_DATABASE_URL = 'postgres://localhost/splitstep_dev';

export type DevSettings = Awaited<ReturnType<typeof readDevSettings>>;

function findLanAddress(): string {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!networkInterface) {
    throw new SetupError('This machine has no LAN address: join a network, or omit --lan.');
  }
  return networkInterface.address;
}

async function isPortFree(port: number, host: string): Promise<boolean> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function readDevSettings(args: string[], env: NodeJS.ProcessEnv) {
  const unknownArgument = args.find((argument) => argument !== '--lan');
  if (unknownArgument) {
    throw new SetupError(
      `Unknown option ${unknownArgument}: the only option is --lan, which also serves phones.`,
    );
  }
  const databaseUrl = env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!isDatabaseUrl(databaseUrl)) {
    throw new SetupError(`DATABASE_URL must be an address such as ${DEFAULT_DATABASE_URL}.`);
  }

  const isLan = args.includes('--lan');
  const host = isLan ? '0.0.0.0' : '127.0.0.1';
  const hostname = isLan ? findLanAddress() : 'localhost';
  const assignedPorts = new Set<number>();

  async function readEndpoint(variableName: string, defaultPort: number) {
    const port = Number(env[variableName] || defaultPort);
    if (!Number.isInteger(port) || port < 1 || port > 65_535) {
      throw new SetupError(`${variableName} must be an integer from 1 to 65535.`);
    }
    if (assignedPorts.has(port) || !(await isPortFree(port, host))) {
      throw new SetupError(
        `Port ${port} is in use: free it, or set ${variableName} to another port.`,
      );
    }
    assignedPorts.add(port);
    return { port, url: `http://${hostname}:${port}` };
  }

  const api = await readEndpoint('PORT', 3000);
  const page = await readEndpoint('DEV_PAGE_PORT', api.port + 1);
  const app = await readEndpoint('APP_PORT', 8081);
  return { isLan, host, databaseUrl, api, page, app };
}
