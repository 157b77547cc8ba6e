import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { connectionOptions } from '../../server/database/connection';

/** Any database on the server to use; scratch ones are made beside it. */
const serverUrl = process.env.DATABASE_URL ?? 'postgres://localhost/postgres';

async function administer(statement: string): Promise<void> {
  const client = new Client(connectionOptions(serverUrl));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createScratchDatabase() {
  const name = `splitstep_scratch_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    /** While it is down, this one database keeps no connection and takes no new one. */
    setDown: async (isDown: boolean) => {
      await administer(`alter database ${name} allow_connections ${!isDown}`);
      if (!isDown) return;
      await administer(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
      );
    },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
