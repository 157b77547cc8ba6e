import { DatabaseError } from 'pg';

/** The database could not be reached or gave up, which is no fault of the request or the code. */
export class DatabaseOutage extends Error {
  constructor(cause: unknown) {
    super('The database is unavailable', { cause });
  }
}

// A lost connection, no resources, a shutdown, a primary turned standby, a database that is closed.
const OUTAGE_CODES = /^(08|53|57|25006|25P03|55000)/;

/** For what a query threw. pg reports a lost connection or a timeout as a plain `Error`. */
export function markOutage(error: unknown): unknown {
  const isOutage =
    error instanceof DatabaseError
      ? OUTAGE_CODES.test(error.code ?? '')
      : !(error instanceof TypeError || error instanceof RangeError);
  return isOutage ? new DatabaseOutage(error) : error;
}
