import { pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';

// An e-mail address, a token, a sign-in code or phone number, and a value that PostgreSQL quotes.
const PRIVATE_TEXT = /[^\s@]*@\S*|[\w.+/=:-]{32,}|\d{6,}|(?<=: )".*"/g;
const MAX_MESSAGE_LENGTH = 500;

/**
 * Only what is listed here is logged: PostgreSQL's errors carry whole rows in their other fields,
 * and a mail server's its recipients.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  return {
    type: error.constructor.name,
    code,
    constraint,
    message: error.message.replace(PRIVATE_TEXT, '[hidden]').slice(0, MAX_MESSAGE_LENGTH),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** JSON lines, on standard output unless a destination is given. */
export const createLog = (destination?: DestinationStream): Logger =>
  pino(
    {
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: describeError },
    },
    destination,
  );
