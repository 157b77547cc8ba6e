import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { connectionOptions } from './connection';

/** Safe to run from several processes at once: the others wait their turn. */
export async function migrate(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl: connectionOptions(databaseUrl),
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
}
