// `npm run dev`: the real server and app, with stand-ins injected and the demo seeded.
import { createSmtpMailer } from '../server/adapters/smtpMailer';
import { startServer } from '../server/app';
import { startBackgroundWork } from '../server/jobs/background';
import { createLog } from '../server/log';
import { formatBanner } from './runner/banner';
import { prepareDatabase } from './runner/database';
import { prepareDemo } from './runner/demo';
import { startExpo } from './runner/expo';
import { startPageServer } from './runner/pageServer';
import { readDevSettings } from './runner/settings';
import { SetupError } from './runner/setupError';
import { loadJwtSecret, startStandIns } from './runner/standIns';
import { openStateStore } from './runner/stateStore';

const cleanups: (() => unknown)[] = [];

// Registered before seeding but awaited after it, so that Ctrl-C never leaves a partial demo.
const stopSignal = new Promise((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
});

async function runUntilStopped(): Promise<void> {
  const settings = await readDevSettings(process.argv.slice(2), process.env);
  await prepareDatabase(settings.databaseUrl);
  const stateStore = await openStateStore(settings.databaseUrl);
  cleanups.push(stateStore.close);
  const standIns = await startStandIns(stateStore);
  cleanups.push(standIns.smtp.close);
  const pageServer = await startPageServer(settings, standIns);
  cleanups.push(pageServer.close);

  const server = await startServer({
    databaseUrl: settings.databaseUrl,
    host: settings.host,
    port: settings.api.port,
    jwtSecret: loadJwtSecret(stateStore),
    supportEmail: 'support@splitstep.test',
    log: createLog(),
    clock: standIns.clock,
    gateway: standIns.processor.gateway,
    pushSender: standIns.push.sender,
    mailer: createSmtpMailer(standIns.smtp.url, 'Splitstep <hello@splitstep.test>'),
  });
  cleanups.push(server.close);
  const picturesUrl = `${settings.page.url}/pictures`;
  await prepareDemo(server.context, standIns.processor, stateStore, picturesUrl);
  cleanups.push(startBackgroundWork(server.context));

  const expo = startExpo(settings);
  cleanups.push(expo.stop);
  void expo.waitUntilReady().then(() => {
    console.log(formatBanner(settings, standIns.clock.getOffsetMinutes()));
  });
  await Promise.race([stopSignal, expo.unexpectedExit]);
}

try {
  await runUntilStopped();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
for (const cleanup of cleanups.reverse()) await cleanup();
process.exit();
