import { sql } from 'kysely';
import type { Context } from '../core/context';
import { sales } from './check';
import { ledgerChecks } from './ledgerChecks';
import { playChecks } from './playChecks';
import { saleChecks } from './saleChecks';

interface Finding {
  /** The club's slug. */
  club: string;
  problem: string;
  /** The id of the row at fault: for credit the player's, and for stock the SKU. */
  subject: string;
}

/**
 * What is wrong in every club's books; empty when they are sound. Each check is one statement and
 * so sees one moment, which makes it safe to run beside a busy server.
 */
export async function auditBooks({ db }: Context): Promise<Finding[]> {
  const findings: Finding[][] = [];
  for (const { problem, faults } of [...ledgerChecks, ...saleChecks, ...playChecks]) {
    const { rows } = await sql<Omit<Finding, 'problem'>>`
      with sales as not materialized (${sales})
      select distinct slug as club, subject::text
      from (${faults}) as fault (club_id, subject) join clubs on clubs.id = club_id
      order by 1, 2`.execute(db);
    findings.push(rows.map((row) => ({ ...row, problem })));
  }
  return findings.flat();
}
