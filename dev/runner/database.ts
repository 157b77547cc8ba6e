import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { connectionOptions } from '../../server/database/connection';
import {
  describeConnectionError,
  INVALID_CATALOG_NAME,
} from '../../server/database/connectionErrors';
import { migrate } from '../../server/database/migrate';
import { SetupError } from './setupError';

async function runQuery(databaseUrl: string, query: string) {
  const client = new Client(connectionOptions(databaseUrl));
  await client.connect();
  return client.query(query).finally(() => client.end());
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runQuery(databaseUrl, 'select');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === INVALID_CATALOG_NAME)) throw error;
    const url = new URL(databaseUrl);
    const databaseName = decodeURI(url.pathname.slice(1));
    url.pathname = 'postgres';
    await runQuery(url.href, `create database ${escapeIdentifier(databaseName)}`);
  }
}

async function hasNonDevAccounts(databaseUrl: string): Promise<boolean> {
  const query = `select from users where to_regnamespace('dev') is null limit 1`;
  return (await runQuery(databaseUrl, query)).rowCount === 1;
}

/** Creates and migrates the database, or throws a `SetupError`. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
    await migrate(databaseUrl);
  } catch (error) {
    throw new SetupError(describeConnectionError(error, databaseUrl));
  }
  // On a production database, the stand-ins would consume real mail jobs and approve fake cards.
  if (await hasNonDevAccounts(databaseUrl)) {
    throw new SetupError(
      'This database has accounts that "npm run dev" did not create: set DATABASE_URL to a new database.',
    );
  }
}
