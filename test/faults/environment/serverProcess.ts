// The entry point of a server child process. The parent sends the current time over IPC.
import type { Instant } from '@splitstep/shared/utils/instant';
import { createGorushSender } from '../../../server/adapters/gorushSender';
import { createSmtpMailer } from '../../../server/adapters/smtpMailer';
import { startServer } from '../../../server/app';
import { startBackgroundWork } from '../../../server/jobs/background';
import { createLog } from '../../../server/log';
import type { PaymentGateway } from '../../../server/ports/paymentGateway';
import { createClock } from '../../standIns/clock';
import type { ServerSettings } from './cluster';

const POOL_SIZE = 6;

const { databaseUrl, jwtSecret, servicesUrl, smtpUrl, now }: ServerSettings & { now: Instant } =
  JSON.parse(process.env.SERVER_SETTINGS!);

async function callProcessor<Result>(method: keyof PaymentGateway, argument: unknown) {
  const response = await fetch(`${servicesUrl}/processor/${method}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(argument),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`Processor call ${method} returned ${response.status}`);
  return JSON.parse(body) as Result;
}

const clock = createClock(now);
process.on('message', clock.set);
process.on('disconnect', () => process.exit());

const server = await startServer({
  databaseUrl,
  poolSize: POOL_SIZE,
  jwtSecret,
  host: '127.0.0.1',
  port: 0,
  supportEmail: 'support@splitstep.test',
  clock,
  log: createLog(process.stdout),
  mailer: createSmtpMailer(smtpUrl, 'hello@splitstep.test'),
  pushSender: createGorushSender(servicesUrl),
  gateway: {
    announce: (product) => callProcessor('announce', product),
    verify: (receipt) => callProcessor('verify', receipt),
    refund: (refund) => callProcessor('refund', refund),
    chargeSavedCard: (charge) => callProcessor('chargeSavedCard', charge),
  },
});
startBackgroundWork(server.context);
process.send!(`http://127.0.0.1:${server.port}`);
