import { DatabaseError } from 'pg';

// SQLSTATE codes, under PostgreSQL's names for them.
export const INVALID_CATALOG_NAME = '3D000';
const INVALID_AUTHORIZATION_CLASS = '28';
const INSUFFICIENT_PRIVILEGE = '42501';

export const isDatabaseUrl = (text: string): boolean =>
  /^postgres(ql)?:\/\//.test(text) && URL.canParse(text);

/** One sentence with the cause and the fix. It never includes the password in `databaseUrl`. */
export function describeConnectionError(error: unknown, databaseUrl: string): string {
  const { host, pathname } = new URL(databaseUrl);
  const server = `PostgreSQL at ${host || 'localhost'}`;
  const loginMessage = `${server} refused the login: put a user and password that it accepts in DATABASE_URL.`;

  if (error instanceof DatabaseError) {
    if (error.code?.startsWith(INVALID_AUTHORIZATION_CLASS)) return loginMessage;
    if (error.code === INVALID_CATALOG_NAME) {
      return `${server} has no database ${pathname.slice(1)}: create it, or correct DATABASE_URL.`;
    }
    if (error.code === INSUFFICIENT_PRIVILEGE) {
      return `${server} reports "${error.message}": grant the privilege, or name another user in DATABASE_URL.`;
    }
    return `${server} reports "${error.message}": fix that, or name another database in DATABASE_URL.`;
  }

  const { code, message } = error as NodeJS.ErrnoException;
  // pg throws a plain SASL error when the server requires a password and the URL has none.
  if (message.startsWith('SASL')) return loginMessage;
  return `${server} cannot be reached (${code ?? message}): start it, or set DATABASE_URL to a running server.`;
}
