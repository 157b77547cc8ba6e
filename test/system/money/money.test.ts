import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { sum } from '@splitstep/shared/utils/money';
import { auditBooks } from '../../../server/services/audit/audit';
import { sellers } from '../../../server/services/settlement/sellers';
import { backendForFile } from '../../support/backendForFile';
import { getStock } from '../../support/catalog';
import { operationArbitrary, restoreReceipts, runOperation } from './operations';
import { createScenario, INITIAL_STOCK } from './scenario';

const SEED = Number(process.env.MONEY_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.MONEY_TEST_RUNS ?? 8);
const TIMEOUT_PER_RUN_MS = 30_000;

const backend = await backendForFile();

/** The operations of one step run concurrently. */
const stepArbitrary = fc.array(operationArbitrary, { minLength: 1, maxLength: 4 });
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 40, maxLength: 50 });

async function getRecordedTotals(clubId) {
  const { rows } = await sql`select
    (select coalesce(sum(amount), 0) from payments
      where club_id = ${clubId} and method = 'card') as charged,
    (select coalesce(sum(amount), 0) from refunds
      where club_id = ${clubId} and destination = 'card') as refunded,
    (select coalesce(sum(qty), 0) from orders, jsonb_to_recordset(lines) as line (qty integer)
      where club_id = ${clubId} and status = 'paid') as sold_count`.execute(backend.db);
  return rows[0];
}

async function checkInvariants(steps) {
  const scenario = await createScenario(backend);
  for (const operations of steps) {
    await Promise.all(operations.map((operation) => runOperation(scenario, operation)));
    expect(await auditBooks(backend.context())).toEqual([]);
  }
  await restoreReceipts(scenario);
  await backend.travel({ minutes: 5 });

  const recorded = await getRecordedTotals(scenario.club.id);
  const { charged, refunded } = backend.processor.books(scenario.club.id);
  expect(await auditBooks(backend.context())).toEqual([]);
  expect(recorded).toEqual({
    charged: sum(charged),
    refunded: sum(refunded),
    soldCount: INITIAL_STOCK - (await getStock(scenario.members[0], 'TEE-M')),
  });
}

async function listPaidKinds() {
  const rows = await backend.db
    .selectFrom('checkouts')
    .select('kind')
    .distinct()
    .where('status', '=', 'paid')
    .execute();
  return rows.map(({ kind }) => kind).sort();
}

test(
  "random operations keep the audit clean and the totals equal to the processor's",
  { timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS },
  async () => {
    await fc.assert(fc.asyncProperty(stepsArbitrary, checkInvariants), {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      // Shrinking needs repeatable failures, and the seed does not fix the order within a step.
      endOnFailure: true,
    });

    // Fails if refusals have left a kind of checkout unexercised.
    expect(await listPaidKinds()).toEqual(Object.keys(sellers).sort());
  },
);
