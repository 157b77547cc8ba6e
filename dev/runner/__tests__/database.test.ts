import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../../server/database/connection';
import { startBackend } from '../../../test/support/backend';
import { createPlayer } from '../../../test/support/player';
import { createScratchDatabase } from '../../../test/support/scratchDatabase';
import { prepareDatabase } from '../database';
import { openStateStore } from '../stateStore';

async function createDatabaseWithAccount() {
  const backend = await startBackend();
  onTestFinished(backend.stop);
  await createPlayer(backend);
  return backend.databaseUrl;
}

test('a missing database is created and migrated', async () => {
  const database = await createScratchDatabase();
  await database.drop();

  await prepareDatabase(database.url);

  onTestFinished(database.drop);
  const { db } = connect(database.url);
  onTestFinished(() => db.destroy());
  expect(await db.selectFrom('clubs').selectAll().execute()).toEqual([]);
});

test('a database with accounts from another server is rejected', async () => {
  const databaseUrl = await createDatabaseWithAccount();

  await expect(prepareDatabase(databaseUrl)).rejects.toThrow('"npm run dev" did not create');
});

test('a dev database with accounts is accepted', async () => {
  const databaseUrl = await createDatabaseWithAccount();
  await (await openStateStore(databaseUrl)).close();

  await expect(prepareDatabase(databaseUrl)).resolves.toBeUndefined();
});
