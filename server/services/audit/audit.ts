import { sql } from 'kysely';
import type { Context } from '../core/context';
import { buildSharedCtes } from './check';
import { ledgerChecks } from './ledgerChecks';
import { playChecks } from './playChecks';
import { saleChecks } from './saleChecks';
import { scheduleChecks } from './scheduleChecks';

interface Finding {
  /** The club's slug. */
  club: string;
  problem: string;
  /** The id of the invalid row: the user id for credit, and the SKU for stock. */
  subject: string;
}

export const auditChecks = [...ledgerChecks, ...saleChecks, ...playChecks, ...scheduleChecks];

/**
 * Returns the violations in every club. Each check is one statement and so reads one snapshot,
 * which makes the audit safe to run while the server handles requests.
 */
export async function auditBooks({ db, now }: Context): Promise<Finding[]> {
  const findings: Finding[][] = [];
  for (const { problem, query } of auditChecks) {
    const { rows } = await sql<Omit<Finding, 'problem'>>`
      with ${buildSharedCtes(now)}
      select distinct slug as club, subject::text
      from (${query}) as violation (club_id, subject) join clubs on clubs.id = club_id
      order by 1, 2`.execute(db);
    findings.push(rows.map((row) => ({ ...row, problem })));
  }
  return findings.flat();
}
