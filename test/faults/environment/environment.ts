import { randomBytes } from 'node:crypto';
import { startBackend } from '../../support/backend';
import { Timeline } from '../timeline';
import { createCluster } from './cluster';
import { startExternalServices } from './externalServices';
import { createFaultPoints } from './faultPoint';

export type Environment = Awaited<ReturnType<typeof startEnvironment>>;

/**
 * `backend` owns the scratch database and serves only the setup and the checks. Players call the
 * server processes of `cluster`, which also run all sweeps and jobs.
 */
export async function startEnvironment() {
  const jwtSecret = randomBytes(32).toString('hex');
  const backend = await startBackend({ jwtSecret, poolSize: 2 });
  const faultPoints = createFaultPoints();
  const services = await startExternalServices(backend.processor.gateway, faultPoints);
  const cluster = createCluster(backend.clock, {
    databaseUrl: backend.databaseUrl,
    jwtSecret,
    servicesUrl: services.url,
    smtpUrl: services.smtpUrl,
  });
  return {
    backend,
    faultPoints,
    services,
    cluster,
    timeline: new Timeline(cluster.advanceClock),
    async stop() {
      await cluster.stop();
      await Promise.all([services.close(), backend.stop()]);
    },
  };
}
