import { createGorushSender } from './adapters/gorushSender';
import { createSmtpMailer } from './adapters/smtpMailer';
import { systemClock } from './adapters/systemClock';
import { startServer } from './app';
import { startBackgroundWork } from './jobs/background';
import { createLog } from './log';
import { readSettings, SettingsError } from './settings';

const log = createLog();

// Node's own report would print every field of the error, addresses included.
process.on('uncaughtException', (err) => {
  if (err instanceof SettingsError) console.error(`Splitstep cannot start.\n${err.message}`);
  else log.fatal({ err }, 'server failed');
  process.exit(1);
});

const { smtpUrl, mailFrom, pushGatewayUrl, ...settings } = readSettings(process.env);

const server = await startServer({
  ...settings,
  log,
  clock: systemClock,
  mailer: createSmtpMailer(smtpUrl, mailFrom),
  pushSender: pushGatewayUrl ? createGorushSender(pushGatewayUrl) : undefined,
});
const stopBackgroundWork = startBackgroundWork(server.context);

// Not `once`: npm passes on a signal that the terminal has already sent, and a second would kill.
const askedToStop = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
log.info({ host: settings.host, port: server.port, tls: settings.tls !== undefined }, 'listening');

log.info({ signal: await askedToStop }, 'stopping');
await server.close(stopBackgroundWork());
log.info('stopped');
