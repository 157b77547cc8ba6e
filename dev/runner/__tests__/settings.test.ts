import { expect, test } from 'vitest';
import { serveOnFreePort } from '../../../test/support/serveOnFreePort';
import { readDevSettings } from '../settings';

const occupyPort = () => serveOnFreePort(() => undefined);

async function allocatePorts() {
  const servers = await Promise.all([occupyPort(), occupyPort(), occupyPort()]);
  await Promise.all(servers.map((server) => server.close()));
  const [PORT, DEV_PAGE_PORT, APP_PORT] = servers.map((server) => String(server.port));
  return { PORT, DEV_PAGE_PORT, APP_PORT };
}

test('the defaults are loopback and a dev database on localhost', async () => {
  expect(await readDevSettings([], await allocatePorts())).toMatchObject({
    host: '127.0.0.1',
    databaseUrl: 'postgres://localhost/splitstep_dev',
  });
});

test('a port in use is reported with the variable that changes it', async ({ onTestFinished }) => {
  const { port, close } = await occupyPort();
  onTestFinished(close);

  await expect(readDevSettings([], { PORT: String(port) })).rejects.toThrow(
    `Port ${port} is in use: free it, or set PORT to another port.`,
  );
});

test.each([
  [['--web'], {}, 'Unknown option --web'],
  [[], { DATABASE_URL: 'localhost' }, 'DATABASE_URL must be an address'],
  [[], { PORT: 'abc' }, 'PORT must be an integer'],
])('arguments %j with environment %j are rejected', async (args, env, expectedMessage) => {
  await expect(readDevSettings(args, env)).rejects.toThrow(expectedMessage);
});
